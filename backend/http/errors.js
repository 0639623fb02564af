import { Refusal } from '@plimsoll/core';
import { isDatabaseOutage } from '../database/connect.js';

// Express and its body parser mark the caller's mistakes with a status.
const callersMistake = (error) => {
    if (error instanceof Refusal) return error;
    const isUnreadable = error.status >= 400 && error.status < 500;
    return isUnreadable
        ? new Refusal('invalid', "The request's address or JSON can't be read.")
        : null;
};

export const answerError = (log) => (error, _request, response, _next) => {
    let refusal = callersMistake(error);
    if (!refusal) log.error({ failure: error }, 'a request failed');
    // A download that breaks off must not look complete.
    if (response.headersSent) return response.destroy();

    if (isDatabaseOutage(error))
        refusal = new Refusal('unavailable', 'Plimsoll is briefly unavailable. Try again shortly.');
    if (!refusal)
        return response
            .status(500)
            .json({ code: 'internal', message: 'Something went wrong on our side.' });
    if (refusal.status === 401) response.set('WWW-Authenticate', 'Bearer realm="Plimsoll"');
    return response.status(refusal.status).json(refusal);
};
