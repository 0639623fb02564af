import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
    groupResults,
    progressionOf,
    settlePersonalRecords,
    settlesAgainstRecords,
    takesRecord,
} from './personalRecords.js';

const SPRINT = { event: '100m', unit: 's', betterIs: 'lower', date: '2027-01-10', isPr: false };

const settled = (...marks) => {
    const results = marks.map((fields, id) => ({
        ...SPRINT,
        id,
        createdAt: id,
        updatedAt: id,
        ...fields,
    }));
    const changed = settlePersonalRecords(results);
    return results.map((result) => changed.find(({ id }) => id === result.id) ?? result);
};

const prsOf = (...marks) =>
    settled(...marks)
        .filter(({ isPr }) => isPr)
        .map(({ id }) => id);

test('an event is the same in any case and spacing, and another unit is another group', () => {
    assert.deepEqual(
        prsOf({ value: 11.2 }, { value: 11, event: '100 M' }, { value: 900, unit: 'points' }),
        [1, 2],
    );
});

test('the earlier date keeps a tied PR', () => {
    assert.deepEqual(prsOf({ value: 11 }, { value: 11, date: '2026-06-01' }), [1]);
});

test('a result without a mark is never the PR, and a mark of zero can be', () => {
    assert.deepEqual(prsOf({ value: null, isPr: true }), []);
    assert.deepEqual(prsOf({ value: null }, { value: 0 }, { value: 1 }), [1]);
});

test("the last edit's direction becomes the group's", () => {
    const group = settled({ value: 9 }, { value: 7, betterIs: 'higher' });
    assert.deepEqual(
        group.map(({ betterIs, isPr }) => [betterIs, isPr]),
        [
            ['higher', true],
            ['higher', false],
        ],
    );
});

test('settling is the same in any order, and a second time changes nothing', () => {
    const mark = fc.record({
        value: fc.option(fc.nat(3)),
        event: fc.constantFrom('100m', '100 M', '200m'),
        betterIs: fc.constantFrom('higher', 'lower'),
        isPr: fc.boolean(),
        createdAt: fc.nat(2),
        updatedAt: fc.nat(2),
    });
    fc.assert(
        fc.property(fc.array(mark), (marks) => {
            assert.deepEqual(settlePersonalRecords(settled(...marks).reverse()), []);
        }),
        { seed: 5 },
    );
});

test('events are grouped most recent first, each with the marks that were a PR in their day', () => {
    const [sprint, jump] = groupResults(
        settled(
            { value: 6.1, date: '2026-07-01', event: 'Long jump', unit: 'm', betterIs: 'higher' },
            { value: 11, date: '2026-08-01' },
            { value: 11.2, date: '2026-05-01' },
            { value: 11.4, date: '2026-06-01' },
            { value: 11, date: '2026-09-01' },
            { value: null, date: '2026-10-01', event: '100 M' },
        ),
    );
    assert.deepEqual(
        [sprint.event, sprint.results.length, sprint.best.id, jump.best.id],
        ['100 M', 5, 1, 0],
    );
    assert.deepEqual(
        progressionOf(sprint.marks).map(({ id }) => id),
        [2, 1],
    );
});

test('a mark is foretold to take the PR exactly when it does', () => {
    const mark = fc.record({
        value: fc.option(fc.nat(2)),
        date: fc.constantFrom('2026-05-01', '2026-06-01'),
    });
    const property = fc.property(
        fc.array(mark, { minLength: 1 }),
        fc.constantFrom('higher', 'lower'),
        (marks, betterIs) => {
            const all = marks.map((fields) => ({ ...fields, betterIs }));
            const record = settled(...all.slice(0, -1)).find(({ isPr }) => isPr);
            assert.equal(takesRecord(all.at(-1), record), settled(...all).at(-1).isPr);
        },
    );
    fc.assert(property, { seed: 7, numRuns: 500 });
});

test('a change that is settled against the PRs alone ends as it does against every result', () => {
    const mark = fc.record({
        value: fc.option(fc.nat(2)),
        date: fc.constantFrom('2026-05-01', '2026-06-01'),
        event: fc.constantFrom('100m', '200m'),
        betterIs: fc.constantFrom('higher', 'lower'),
    });
    const property = fc.property(
        fc.array(mark, { minLength: 1 }),
        fc.option(mark),
        (marks, edit) => {
            const [before, ...others] = settled(...marks);
            const after = edit ? { ...before, ...edit, updatedAt: 99 } : { deleted: true };
            const records = others.filter(({ isPr }) => isPr);
            fc.pre(settlesAgainstRecords(records, before, after));
            const outcomeAmong = (rivals) =>
                new Set(settlePersonalRecords(edit ? [...rivals, after] : rivals));
            assert.deepEqual(outcomeAmong(records), outcomeAmong(others));
        },
    );
    fc.assert(property, { seed: 7, numRuns: 500 });
});
