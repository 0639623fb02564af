import { notFound } from '@plimsoll/core';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { routes } from '../routes/index.js';
import { answerError } from './errors.js';
import { handleRoute } from './handleRoute.js';

// The route's pattern is logged in place of the URL, which can hold an invite code.
const logRequests = (log) => (request, response, next) => {
    const started = performance.now();
    response.on('finish', () =>
        log.info({
            method: request.method,
            route: request.route?.path,
            status: response.statusCode,
            ms: Math.round(performance.now() - started),
        }),
    );
    next();
};

const setCommonHeaders = (clock) => (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    // Clients correct their stamps by this, so it comes from the clock that checks them.
    response.setHeader('Date', new Date(clock()).toUTCString());
    next();
};

export const createApp = (context) => {
    const app = express();
    app.set('etag', false);
    app.set('x-powered-by', false);
    app.set('trust proxy', context.settings.proxyHops);
    app.use(logRequests(context.log), helmet(), setCommonHeaders(context.clock), compression());
    for (const route of routes) app[route.method](route.path, handleRoute(context, route));
    app.use((_request, _response, next) => next(notFound('address')));
    app.use(answerError(context.log));
    return app;
};
