import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { settlePersonalRecords } from './personalRecords.js';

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
