import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lastDays } from '@plimsoll/core';
import { assertRefused } from '../../../test/support/assertRefused.js';
import { atOnce, SAMPLES } from '../../../test/support/samples.js';
import { serverForTests, TODAY } from '../../../test/support/testServer.js';

const server = await serverForTests();

const follow = (athlete, collection) => {
    const seen = new Map();
    let cursor = '';
    const nextPage = async () => {
        const page = await athlete.get(`/${collection}?cursor=${cursor}`);
        for (const item of page.items) seen.set(item.id, item);
        ({ cursor } = page);
        return [page.items.length, page.more];
    };
    return { seen, nextPage };
};

test('a page holds 1,000, even of one change, and an edit between pages is not missed', async () => {
    const athlete = await server.newAthlete();
    await server.query(
        `insert into logs (owner_id, id, change_number, updated_at, date, type, minutes, rpe, load)
         select $1, gen_random_uuid(), 1, 'epoch', $2, 'training', 60, 5, 300
         from generate_series(1, 1999)`,
        [athlete.id, TODAY],
    );
    const { seen, nextPage } = follow(athlete, 'logs');
    assert.deepEqual(await nextPage(), [1000, true]);
    const [id] = seen.keys();
    await athlete.log({ id, rpe: 9 });
    assert.deepEqual(
        [await nextPage(), await nextPage()],
        [
            [1000, false],
            [0, false],
        ],
    );
    assert.deepEqual([seen.size, seen.get(id).rpe], [1999, 9]);
});

for (const collection of ['rest-days', 'results']) {
    test(`a cursor skips none of the ${collection} of racing writers whose commits are slow`, async () => {
        await server.query(`
            create or replace function dawdle() returns trigger language plpgsql as
            'begin perform pg_sleep(new.change_number % 3 * 0.01); return null; end';
            create constraint trigger dawdle after insert on ${collection.replace('-', '_')}
            initially deferred for each row execute function dawdle()`);
        const athlete = await server.newAthlete();
        const { seen, nextPage } = follow(athlete, collection);
        const dates = lastDays(TODAY, 60);
        const writing = atOnce(6, async () => {
            while (dates.length > 0)
                await athlete.write(collection, { ...SAMPLES[collection], date: dates.pop() });
        });
        const keepListing = async () => {
            while (dates.length > 0) await nextPage();
        };
        await Promise.all([writing, keepListing()]);
        await nextPage();

        const afresh = follow(athlete, collection);
        assert.deepEqual(await afresh.nextPage(), [60, false]);
        assert.deepEqual(seen, afresh.seen);
    });
}

test('a made-up cursor is 400, and one that is ahead of the database is told to resync', async () => {
    const athlete = await server.newAthlete();
    await assertRefused(athlete.call('get', '/logs?cursor=yesterday'), 'invalid', 'cursor');
    const { cursor } = await athlete.get('/cursor');
    await server.query('update users set change_number = 0 where id = $1', [athlete.id]);
    await assertRefused(athlete.call('get', `/logs?cursor=${cursor}`), 'resync');
});
