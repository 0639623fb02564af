// SPOILS sets how often each part of each request is spoiled, and SEED the seed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@plimsoll/core';
import fc from 'fast-check';
import { sendRequest } from '../support/apiClient.js';
import { changedRows } from './support/database.js';
import { REQUESTS } from './support/requests.js';
import { partsOf, spoilersOf } from './support/spoil.js';
import { stageForTests } from './support/stage.js';

const SPOILS = Number(process.env.SPOILS ?? 3);
const SEED = Number(process.env.SEED ?? 1);
// A wrong guess is meant to be counted.
const COUNTS_OF_TRIES = /^. (rate_limits|sign_in_codes) /;

const { server, rows, fill, remember, tokenOf } = await stageForTests();
const { before, undo } = await remember();
const withBodies = REQUESTS.filter(({ body }) => body);

const send = (request, sent = fill(request)) => sendRequest(server.url, tokenOf(request), sent);

/** Insists on a success, or a refusal that says why and changes nothing. Answers the status. */
const sendSpoiled = async (request, sent) => {
    const { status, text } = await send(request, sent);
    const changed = changedRows(before, await undo()).filter((row) => !COUNTS_OF_TRIES.test(row));
    assert.ok(status < 500, `${request.line} answered ${status}`);
    if (status >= 400) {
        assert.ok(JSON.parse(text).message);
        assert.deepEqual(changed, [], `${request.line} was refused, but changed ${changed}`);
    }
    return status;
};

test('a request with one part spoiled never gets a 5xx, and a refusal changes no row', async (t) => {
    const statuses = [];
    for (const [index, request] of REQUESTS.entries()) {
        const valid = fill(request);
        for (const [part, spoiler] of spoilersOf(valid).entries()) {
            const property = fc.asyncProperty(spoiler, async (change) => {
                statuses.push(await sendSpoiled(request, { ...valid, ...change }));
            });
            const seed = SEED * 100_000 + index * 100 + part;
            await fc.assert(property, { seed, numRuns: SPOILS, unbiased: true });
        }
    }
    const accepted = statuses.filter((status) => status < 400).length;
    assert.ok(accepted > statuses.length / 20);
    t.diagnostic(`${statuses.length} requests, ${accepted} accepted`);
});

test('ids in upper case, and ids repeated in a list, do what plain ones do', async () => {
    const shout = (text) => text.replace(/(?<!-)\b[\da-f-]{36}\b/g, (id) => id.toUpperCase());
    const repeat = (key, value) =>
        ['athleteIds', 'adjustments', 'checkIns'].includes(key) ? [...value, ...value] : value;
    const effectOf = async (request, sent) => {
        const { status } = await send(request, sent);
        const tables = changedRows(before, await undo()).map((row) => row.split(' {')[0]);
        return { line: request.line, status, tables };
    };

    for (const request of REQUESTS) {
        const plain = fill(request);
        const odd = shout(JSON.stringify(plain, repeat));
        if (odd !== JSON.stringify(plain))
            assert.deepEqual(
                await effectOf(request, JSON.parse(odd)),
                await effectOf(request, plain),
            );
    }
});

test('a huge body, a deeply nested one and a very long list are refused', async () => {
    const nested = '{"content":['.repeat(20_000) + ']}'.repeat(20_000);
    const padding = ['\\"', ...Array(400_000).fill({})];
    const longList = Array(400_000).fill(0);

    for (const request of withBodies) {
        const valid = fill(request);
        const refuses = async (status, change) =>
            assert.equal(await sendSpoiled(request, { ...valid, ...change }), status, request.line);
        const isImport = 'text' in valid.body;
        const text = 'x'.repeat(1 + (isImport ? LIMITS.importBytes : LIMITS.requestBytes));

        await refuses(413, { body: { ...valid.body, text } });
        await refuses(400, { bytes: `[${nested}]` });
        if (isImport) await refuses(400, { body: { ...valid.body, padding } });
        for (const { value, replace } of partsOf(valid.body)) {
            if (!Array.isArray(value)) continue;
            await refuses(400, { body: replace(longList) });
            await refuses(400, { bytes: JSON.stringify(replace(['<>'])).replace('"<>"', nested) });
        }
    }
});

test('text that is stored, however odd, breaks no view and no job', async () => {
    const NAMES =
        /^(displayName|sport|name|event|unit|round|location|label|notes?|reply|fileName)$/;
    const writes = withBodies.filter(({ caller, body }) => caller !== 'nobody' && !body.status);

    for (const text of ['__proto__', 'constructor', `'"\\{,}%$1`]) {
        for (const request of writes) {
            const json = JSON.stringify(fill(request), (key, value) =>
                NAMES.test(key) ? text : value,
            );
            assert.ok((await send(request, JSON.parse(json))).status < 500, request.line);
        }
        const stored = (await rows.read()).filter((row) => row.includes(JSON.stringify(text)));
        assert.ok(stored.length > 10);
        for (const request of REQUESTS.filter(({ line }) => line.startsWith('get')))
            assert.equal((await send(request)).status, 200, request.line);
        await server.runTask('judgeFinishedDays');
        await server.settle();
        await undo();
    }
});
