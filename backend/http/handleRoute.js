/**
 * Turns a route into an Express handler. A route is:
 *   method, path, summary
 *   access       'public', 'user', 'watch' (a user, also with a watch token) or 'coach'
 *   feature      a paid feature that the coach's plan must have
 *   params, query, body   zod schemas; `body` may be a function of the time
 *   bodyBytes    the largest body, where it is not the usual one
 *   handle(context, { user, session, params, query, body, network })
 * `handle` returns the JSON to send, nothing for 204, or `{ fileName, stream }` for a download.
 */
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { hasFeature, LIMITS, needsUpgrade, parseOrRefuse, Refusal } from '@plimsoll/core';
import express from 'express';
import { identifyCaller } from '../controllers/sessions.js';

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

export const bodySchemaOf = ({ body }, now) => (typeof body === 'function' ? body(now) : body);

export const handleRoute = (context, route) => {
    const readJson = promisify(express.json({ limit: route.bodyBytes ?? LIMITS.requestBytes }));

    return async (request, response) => {
        const input = route.access === 'public' ? {} : await admitCaller(context, route, request);
        input.network = () => request.ip;
        if (route.params) input.params = parseOrRefuse(route.params, request.params);
        if (route.query) input.query = parseOrRefuse(route.query, request.query);
        if (route.body) {
            // Only now, so that a stranger can't make the server read a large body.
            await readJson(request, response);
            input.body = parseOrRefuse(bodySchemaOf(route, context.clock()), request.body);
        }

        const answer = await route.handle(context, input);
        if (answer === undefined) response.status(204).end();
        else if (answer.stream) await pipeline(answer.stream, response.attachment(answer.fileName));
        else response.json(answer);
    };
};
