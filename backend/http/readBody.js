import { promisify } from 'node:util';
import { LIMITS, Refusal } from '@plimsoll/core';
import express from 'express';
import { largeBodiesPerUser } from '../controllers/allowances.js';

const USUAL = {
    bytes: LIMITS.requestBytes,
    refuse: () =>
        new Refusal('too_large', `A request can hold at most ${LIMITS.requestBytes / 2 ** 20} MB.`),
};

const isSurelySmall = (headers) =>
    Number(headers['content-length']) <= USUAL.bytes && !headers['content-encoding'];

/** Makes the function that reads a request's JSON, within a route's limit. */
export const createBodyReader = ({ db }, limit = USUAL) => {
    const readJson = promisify(express.json({ limit: limit.bytes }));

    return async (request, response, user) => {
        // The parser would wait for the whole upload before it refused.
        if (Number(request.headers['content-length']) > limit.bytes) throw limit.refuse();
        if (limit !== USUAL && !isSurelySmall(request.headers))
            await largeBodiesPerUser.spend(db, user.id);
        await readJson(request, response).catch((error) => {
            throw error.status === 413 ? limit.refuse() : error;
        });
        return request.body;
    };
};
