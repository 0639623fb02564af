import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, historyOf } from '../test/support/histories.js';
import {
    buildHistory,
    dailyLoads,
    dailyValues,
    loadOn,
    readinessOn,
    withPlanned,
} from './history.js';

test('a day without a check-in is a gap, and a day without a log is zero', () => {
    const history = historyOf({ readiness: [75, null, 0, 81], loads: [300, null, null, 200] });
    assert.deepEqual(dailyValues(history, DAY, 4, 'readiness'), [75, null, 0, 81]);
    assert.deepEqual(dailyLoads(history, DAY, 4), [300, 0, 0, 200]);
});

test("a day's logs add up, and its readiness is the daily check-in's alone", () => {
    const history = buildHistory({
        logs: [300, 300].map((load) => ({ date: DAY, load })),
        checkIns: [
            { date: DAY, kind: 'daily', readiness: 75 },
            { date: DAY, kind: 'post', readiness: 25 },
        ],
    });
    assert.deepEqual([loadOn(history, DAY), readinessOn(history, DAY)], [600, 75]);
});

test('planning a session leaves the real history alone', () => {
    const history = historyOf({ loads: [300] });
    const planned = withPlanned(history, [{ date: DAY, plannedRpe: 7, plannedMinutes: 60 }]);
    assert.deepEqual([loadOn(planned, DAY), loadOn(history, DAY)], [720, 300]);
});
