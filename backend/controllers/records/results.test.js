import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { lastDays } from '@plimsoll/core';
import fc from 'fast-check';
import { SAMPLES } from '../../../test/support/samples.js';
import { serverForTests, TODAY } from '../../../test/support/testServer.js';

const server = await serverForTests();

const mark = (athlete, fields) => athlete.write('results', { ...SAMPLES.results, ...fields });

test('deleting a mistyped 1.09 gives the PR back to 11.0, on a device that lists by cursor too', async () => {
    const athlete = await server.newAthlete();
    await mark(athlete, { value: 11.2 });
    const best = await mark(athlete, { value: 11 });
    const typo = await mark(athlete, { value: 1.09 });
    const { cursor } = await athlete.get('/results');
    const tombstone = await athlete.erase('results', typo.id);
    const { items } = await athlete.get(`/results?cursor=${cursor}`);
    assert.deepEqual(new Set(items), new Set([{ ...best, isPr: true }, tombstone]));
});

test('a value and a status clear each other', async () => {
    const athlete = await server.newAthlete();
    const { id } = await mark(athlete);
    const standing = ({ value, status, isPr }) => [value, status, isPr];
    assert.deepEqual(
        standing(await mark(athlete, { id, value: undefined, status: 'DQ', isPr: true })),
        [null, 'DQ', false],
    );
    assert.deepEqual(standing(await mark(athlete, { id })), [11.2, null, true]);
});

test('after any adds, edits and deletes each event has exactly one PR: the earliest of its best', async () => {
    const EVENTS = [
        ['100m', '100 M'],
        ['Long jump', 'longjump'],
    ];
    const fields = fc.record({
        event: fc.constantFrom(...EVENTS.flat()),
        date: fc.constantFrom(...lastDays(TODAY, 3)),
        betterIs: fc.constantFrom('higher', 'lower'),
        value: fc.option(fc.integer({ min: 1, max: 3 })),
    });
    const step = fc.tuple(
        fc.constantFrom(...Array.from({ length: 5 }, () => randomUUID())),
        fc.option(fields, { freq: 4 }),
    );

    const property = fc.asyncProperty(fc.array(step, { minLength: 6 }), async (steps) => {
        const athlete = await server.newAthlete();
        for (const [id, edit] of steps) {
            if (edit)
                assert.equal(
                    (await mark(athlete, { id, ...edit, status: edit.value ? null : 'DNF' }))
                        .betterIs,
                    edit.betterIs,
                );
            else await athlete.erase('results', id);
        }
        const { items } = await athlete.get('/results');
        for (const names of EVENTS) {
            const group = items.filter(({ event }) => names.includes(event));
            assert.ok(group.every(({ betterIs }) => betterIs === group[0].betterIs));
            const values = group.map(({ value }) => value).filter(Boolean);
            const best = group[0]?.betterIs === 'lower' ? Math.min(...values) : Math.max(...values);
            const [earliest] = group
                .filter(({ value }) => value === best)
                .map(({ date }) => date)
                .sort();
            assert.deepEqual(
                group.filter(({ isPr }) => isPr).map(({ value, date }) => [value, date]),
                earliest ? [[best, earliest]] : [],
            );
        }
    });
    await fc.assert(property, { seed: 8, numRuns: 25 });
});
