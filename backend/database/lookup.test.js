import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '@plimsoll/test/support/testServer.js';
import { sql } from 'drizzle-orm';
import { lookup } from './lookup.js';

const { context } = await serverForTests();

const divideSixty = lookup('divide sixty', {
    key: sql`divisor int`,
    fields: { share: sql`share`, transaction: sql`txid_current()` },
    join: (_db, query) =>
        query.crossJoinLateral(sql`(select 60 / divisor share where 60 % divisor = 0) evenly`),
});

const askFor = (divisor, db = context.db) => divideSixty(db, { divisor });

test('callers who ask together share one query, and each gets their own row or none', async () => {
    const rows = await Promise.all([7, 2, 11, 30, 2].map((divisor) => askFor(divisor)));
    assert.deepEqual(
        rows.map((row) => row?.share),
        [undefined, 30, undefined, 2, 30],
    );
    assert.equal(rows[1].transaction, rows[3].transaction);
    assert.notEqual((await askFor(2)).transaction, rows[1].transaction);
});

test('a lookup in a transaction is never shared with one outside it', async () => {
    const [inside, outside] = await context.transaction((db) =>
        Promise.all([askFor(2, db), askFor(2)]),
    );
    assert.notEqual(inside.transaction, outside.transaction);
});

test('a failed query fails all who shared it, and nobody after them', async () => {
    await Promise.all([0, 2].map((divisor) => assert.rejects(askFor(divisor))));
    assert.equal((await askFor(2)).share, 30);
});
