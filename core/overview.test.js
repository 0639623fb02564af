import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, historyOf, times } from '../test/support/histories.js';
import { daysWithData, latestOfTrends, overviewOn, weeklyMeans } from './overview.js';

test('a day without a check-in is a gap, and a day without a log is zero load', () => {
    const history = historyOf({ readiness: [75, null, null, 81], loads: [300, null] });
    const { trends } = overviewOn(history, DAY, { dayCount: 4 });
    assert.deepEqual(trends.readiness, [75, null, null, 81]);
    assert.deepEqual(trends.load, [0, 0, 300, 0]);
});

test('a weekly mean reaches three days either way, and fills no gap', () => {
    assert.deepEqual(weeklyMeans([75, null, null, 81, 90]), [78, null, null, 82, 85.5]);
});

test('a short range is the end of the long one', () => {
    const history = historyOf({ loads: Array.from({ length: 60 }, (_, day) => 10 + day) });
    const trendsOver = (dayCount) =>
        overviewOn(history, DAY, { dayCount, withWorkload: true }).trends;
    assert.deepEqual(latestOfTrends(trendsOver(365), 7), trendsOver(7));
});

test('the usual range appears with 14 earlier check-ins', () => {
    const usualAfter = (count) =>
        overviewOn(historyOf({ readiness: times(count + 1, 75) }), DAY, { dayCount: 1 }).usual;
    assert.deepEqual([usualAfter(13), usualAfter(14)], [null, { low: 68.75, high: 81.25 }]);
});

test('a day with both a check-in and a log counts once as a day with data', () => {
    assert.equal(
        daysWithData(historyOf({ readiness: [75, null, 75], loads: [1, null, null, 1] })),
        3,
    );
});
