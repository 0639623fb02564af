/**
 * Turns a route into an Express handler. A route is:
 *   method, path, summary
 *   access       'public', 'user', 'watch' (a user, also with a watch token) or 'coach'
 *   feature      a paid feature that the coach's plan must have
 *   params, query, body   zod schemas; `body` may be a function of the time
 *   bodyLimit    `{ bytes, refuse() }`, where a body may be larger than usual
 *   handle(context, { user, session, params, query, body, network })
 * `handle` returns the JSON to send (a value, or its bytes in a Buffer), nothing for 204, or
 * `{ fileName, stream }` for a download.
 */
import { pipeline } from 'node:stream/promises';
import { hasFeature, needsUpgrade, parseOrRefuse, Refusal } from '@plimsoll/core';
import { identifyCaller } from '../controllers/sessions.js';
import { isBrokenConstraint } from '../database/connect.js';
import { networkOf } from './network.js';
import { createBodyReader } from './readBody.js';

const admitCaller = async (context, { access, feature }, request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = await identifyCaller(context, token);
    if (caller.session.isWatch && access !== 'watch')
        throw new Refusal('forbidden', "A watch can't do that.");
    if (access === 'coach' && !caller.user.isCoach)
        throw new Refusal('forbidden', 'This needs the coach role.');
    if (feature && !hasFeature(caller.user.tier, feature)) throw needsUpgrade(feature);
    return caller;
};

const runController = async (context, route, input) => {
    try {
        return await route.handle(context, input);
    } catch (error) {
        // A row can't refer to a session or an account that ended during the request. That is a 401.
        if (input.session && isBrokenConstraint(error))
            await identifyCaller(context, input.session.token);
        throw error;
    }
};

const sendDownload = ({ stream, fileName }, response) =>
    pipeline(stream, response.attachment(fileName)).catch((error) => {
        // A phone that gives up on a download is no failure of ours.
        if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });

const withoutBlanks = (query) =>
    Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export const bodySchemaOf = ({ body }, now) => (typeof body === 'function' ? body(now) : body);

export const handleRoute = (context, route) => {
    const readBody = createBodyReader(context, route.bodyLimit);

    return async (request, response) => {
        const input = route.access === 'public' ? {} : await admitCaller(context, route, request);
        input.network = () => networkOf(request.ip);
        if (route.params) input.params = parseOrRefuse(route.params, request.params);
        if (route.query) input.query = parseOrRefuse(route.query, withoutBlanks(request.query));
        if (route.body) {
            // Only now, so that a stranger can't make the server read a large body.
            const body = await readBody(request, response, input.user);
            input.body = parseOrRefuse(bodySchemaOf(route, context.clock()), body);
        }

        const answer = await runController(context, route, input);
        if (answer === undefined) response.status(204).end();
        else if (answer.stream) await sendDownload(answer, response);
        else if (Buffer.isBuffer(answer)) response.type('json').send(answer);
        else response.json(answer);
    };
};
