import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, endingOn, historyOf, times } from '../test/support/histories.js';
import { buildHistory } from './history.js';
import {
    againstUsual,
    isWellBelowUsual,
    itemMostBelowUsual,
    usualRange,
    usualReadiness,
} from './usual.js';

const usualOf = (readiness) => usualReadiness(historyOf({ readiness }), DAY);

test('the usual needs 14 check-ins in the 28 days before the day', () => {
    assert.equal(usualOf(times(14, 75)), null);
    assert.equal(usualOf([...times(14, 75), ...times(14, null), 0]).mean, 75);
    assert.equal(usualOf([...times(14, 75), ...times(15, null), 0]), null);
});

test("its deviation is the sample's, and at least 6.25", () => {
    assert.equal(usualOf([...times(7, 50), ...times(7, 75), null]).deviation.toFixed(3), '12.972');
    assert.equal(usualOf(times(15, 75)).deviation, 6.25);
});

test('the usual range is one deviation either side, and well below starts at 1.5', () => {
    const usual = { mean: 70, deviation: 10 };
    assert.deepEqual(
        [59, 60, 80, 81].map((score) => againstUsual(score, usual)),
        ['below', 'within', 'within', 'above'],
    );
    assert.deepEqual([isWellBelowUsual(55, usual), isWellBelowUsual(56, usual)], [true, false]);
    assert.deepEqual(usualRange({ mean: 95, deviation: 10 }), { low: 85, high: 100 });
});

test('the item named is the furthest under its own usual, not the lowest', () => {
    const habit = { kind: 'daily', sleep: 5, energy: 4, soreness: 2, mood: 3 };
    const history = buildHistory({ checkIns: endingOn(DAY, times(15, habit), (fields) => fields) });
    assert.deepEqual(itemMostBelowUsual(history, DAY, { ...habit, sleep: 3, soreness: 1 }), {
        item: 'sleep',
        value: 3,
        usual: 5,
    });
    assert.equal(itemMostBelowUsual(history, DAY, habit), null);
});
