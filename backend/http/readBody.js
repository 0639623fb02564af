import { promisify } from 'node:util';
import { LIMITS, Refusal } from '@plimsoll/core';
import express from 'express';
import { largeBodiesPerUser } from '../controllers/allowances.js';

const [QUOTE, BACKSLASH] = Buffer.from('"\\');
const MOST_BYTES_OUTSIDE_STRINGS = 200_000;

const USUAL = {
    bytes: LIMITS.requestBytes,
    refuse: () =>
        new Refusal('too_large', `A request can hold at most ${LIMITS.requestBytes / 2 ** 20} MB.`),
};

const isSurelySmall = (headers) =>
    Number(headers['content-length']) <= USUAL.bytes && !headers['content-encoding'];

const bytesOutsideStrings = (json) => {
    let [count, isInString] = [0, false];
    for (let at = 0; at < json.length; at += 1) {
        if (json[at] === QUOTE) isInString = !isInString;
        else if (!isInString) count += 1;
        else if (json[at] === BACKSLASH) at += 1;
    }
    return count;
};

// A long text parses at once. As many bytes of `[{},{},…` would hold every request up for seconds.
const verify = (_request, _response, json, charset) => {
    if (json.length <= USUAL.bytes) return;
    if (charset !== 'utf-8' || bytesOutsideStrings(json) > MOST_BYTES_OUTSIDE_STRINGS)
        throw new Refusal(
            'invalid',
            "Only a file's text, in UTF-8, can make a request this large.",
        );
};

/** Makes the function that reads a request's JSON, within a route's limit. */
export const createBodyReader = ({ db }, limit = USUAL) => {
    const readJson = promisify(express.json({ limit: limit.bytes, verify }));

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
