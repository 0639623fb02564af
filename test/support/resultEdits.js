import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { lastDays } from '@plimsoll/core';
import fc from 'fast-check';
import { TODAY } from './testServer.js';

const SPELLINGS = [
    ['100m', '100 M'],
    ['Plank hold', 'plankhold'],
];

const fields = fc
    .record({
        event: fc.constantFrom(...SPELLINGS.flat()),
        date: fc.constantFrom(...lastDays(TODAY, 3)),
        betterIs: fc.constantFrom('higher', 'lower'),
        value: fc.option(fc.integer({ min: 1, max: 3 })),
    })
    .map((result) => ({ ...result, unit: 's', status: result.value ? null : 'DNF' }));

/** `{ id, fields }`: an add or an edit of one of five results, or without fields its deletion. */
export const resultEdits = fc.record({
    id: fc.constantFrom(...Array.from({ length: 5 }, () => randomUUID())),
    fields: fc.option(fields, { freq: 4 }),
});

/** Each event has one direction, and one PR if it has a mark: the earliest of its best. */
export const assertRightRecords = (results) => {
    for (const names of SPELLINGS) {
        const group = results.filter(({ event }) => names.includes(event));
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
};
