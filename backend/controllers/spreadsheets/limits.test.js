import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { LIMITS } from '@plimsoll/core';
import { assertRefused } from '@plimsoll/test/support/assertRefused.js';
import { atOnce } from '@plimsoll/test/support/samples.js';
import { serverForTests } from '@plimsoll/test/support/testServer.js';
import { largeBodiesPerUser } from '../allowances.js';
import { inUsersTurn } from './turns.js';

const server = await serverForTests();
const athlete = await server.newAthlete();

const HEADER = 'date,minutes,rpe,other\n';
const preview = (text, person = athlete) =>
    person.call('post', '/imports/preview?rows=0', { text });

const fileOfQuotes = (bytes) => {
    const row = `2027-01-04,60,5,"${'""'.repeat(5000)}"\n`;
    return (HEADER + row.repeat(Math.floor(bytes / row.length))).padEnd(bytes, '\n');
};

test('10 MB is read even where JSON doubles it, and one byte more is refused by name', async () => {
    assert.equal((await preview(fileOfQuotes(LIMITS.importBytes))).body.totals.logs, 1046);
    const { message } = await assertRefused(
        preview(fileOfQuotes(LIMITS.importBytes + 1)),
        'too_large',
    );
    assert.match(message, /10 MB/);
});

test('one row past the limit is refused by name', async () => {
    const text = HEADER + '2027-01-04,60,5\n'.repeat(LIMITS.importRows + 1);
    assert.match((await assertRefused(preview(text), 'too_large')).message, /100,000 rows/);
});

test("a body that is far too large, or a stranger's, is answered before it is sent", async () => {
    const answerTo = async (token) => {
        const headers = {
            authorization: `Bearer ${token}`,
            'content-type': 'application/json',
            'content-length': 25e6,
        };
        const upload = request(`${server.url}/v1/imports/preview`, { method: 'POST', headers });
        upload.flushHeaders();
        const [response] = await once(upload, 'response');
        return json(response).finally(() => upload.destroy());
    };

    assert.match((await answerTo(athlete.token)).message, /10 MB/);
    assert.equal((await answerTo('nobody')).code, 'signed_out');
});

test('a user who has used up their large files can still send a small one', async () => {
    const person = await server.newAthlete();
    await atOnce(200, () => largeBodiesPerUser.spend(server.context.db, person.id));

    await assertRefused(preview(fileOfQuotes(LIMITS.requestBytes), person), 'slow_down');
    assert.equal((await preview(`${HEADER}2027-01-04,60,5`, person)).status, 200);
});

test("one user's files wait for each other, up to a point, and for nobody else's", async () => {
    const text = ' '.repeat(LIMITS.importBytes);
    const started = [];
    let fail;
    const first = inUsersTurn('ada', text, () => new Promise((_, reject) => (fail = reject)));
    const waiting = atOnce(2, (place) => inUsersTurn('ada', text, () => started.push(place)));

    await assert.rejects(inUsersTurn('ada', text, assert.fail), { code: 'slow_down' });
    await inUsersTurn('tom', text, () => started.push('tom'));
    fail(new Error('unreadable'));
    await Promise.all([assert.rejects(first), waiting]);
    assert.deepEqual(started, ['tom', 0, 1]);
});
