import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dailyCheckInId } from '@plimsoll/core';
import { assertRefused } from '../support/assertRefused.js';
import { SAMPLES } from '../support/samples.js';
import { TODAY } from '../support/testServer.js';

export const recordContract = ({ signUp, stampAt }) => {
    const send = ({ call }, collection, { id = randomUUID(), at = 0, ...fields } = {}) =>
        call('put', `/${collection}/${id}`, {
            ...SAMPLES[collection],
            ...fields,
            updatedAt: stampAt(at),
        });
    const put = async (...write) => (await send(...write)).body;

    for (const [collection, fields] of Object.entries(SAMPLES)) {
        test(`${collection} are written, listed by cursor for their owner alone, and deleted`, async () => {
            const [owner, other] = [await signUp('coach'), await signUp('coach')];
            const since = async ({ cursor }) =>
                (await owner.call('get', `/${collection}?cursor=${cursor}`)).body;
            const start = (await owner.call('get', '/cursor')).body;
            const record = await put(owner, collection);
            assert.deepEqual(record, { ...record, ...fields, updatedAt: stampAt(0) });

            const page = await since(start);
            const { cursor, changed } = (await owner.call('get', `/cursor?cursor=${start.cursor}`))
                .body;
            assert.deepEqual(page, { items: [record], more: false, cursor });
            assert.deepEqual(changed, [collection]);
            const others = (await other.call('get', `/${collection}`)).body.items;
            assert.ok(others.every(({ id }) => id !== record.id));

            const tombstone = { id: record.id, deleted: true, updatedAt: stampAt(2) };
            assert.deepEqual(
                (await owner.call('delete', `/${collection}/${record.id}?updatedAt=${stampAt(2)}`))
                    .body,
                tombstone,
            );
            assert.deepEqual(await put(owner, collection, { id: record.id, at: 1 }), tombstone);
            assert.deepEqual((await since(page)).items, [tombstone]);
        });
    }

    test('the later stamp wins, and the stored record wins a tie', async () => {
        const athlete = await signUp();
        const { id } = await put(athlete, 'logs', { at: 5 });
        const loads = [];
        for (const at of [4, 5, 6])
            loads.push((await put(athlete, 'logs', { id: id.toUpperCase(), at, rpe: 9 })).load);
        assert.deepEqual(loads, [300, 300, 540]);
    });

    test('a second daily check-in edits the first, and keeps its note', async () => {
        const athlete = await signUp();
        await put(athlete, 'check-ins', { kind: 'daily', notes: 'Late bus' });
        await put(athlete, 'check-ins', { kind: 'daily', sleep: 1, at: 1 });
        const { items } = (await athlete.call('get', '/check-ins')).body;
        assert.deepEqual(
            items.map(({ id, readiness, notes }) => [id, readiness, notes]),
            [[dailyCheckInId(athlete.id, TODAY), 56, 'Late bus']],
        );
    });

    test('a better result takes the PR', async () => {
        const athlete = await signUp();
        assert.equal((await put(athlete, 'results')).isPr, true);
        await put(athlete, 'results', { event: '100 M', value: 11 });
        const { items } = (await athlete.call('get', '/results')).body;
        assert.deepEqual(
            items.filter(({ isPr }) => isPr).map(({ value }) => value),
            [11],
        );
    });

    test('a bad value and a stamp from the future are refused, and nothing is stored', async () => {
        const athlete = await signUp();
        await assertRefused(send(athlete, 'logs', { rpe: 11 }), 'invalid', 'rpe');
        await assertRefused(send(athlete, 'logs', { at: 7200 }), 'clock_ahead');
        assert.deepEqual((await athlete.call('get', '/logs')).body.items, []);
    });

    test("an unknown assignment can't be skipped, and its log is accepted unlinked", async () => {
        const athlete = await signUp();
        await assertRefused(send(athlete, 'assignments', { status: 'skipped' }), 'not_found');
        assert.equal(
            (await put(athlete, 'logs', { assignmentId: randomUUID() })).assignmentId,
            null,
        );
    });

    test('rest presets start as 60, 90 and 120 seconds', async () => {
        const { items } = (await (await signUp()).call('get', '/timer-presets')).body;
        assert.deepEqual(
            items.map(({ seconds }) => seconds),
            [60, 90, 120],
        );
    });
};
