import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, endingOn, historyOf, times } from '../test/support/histories.js';
import { nextDayCorrelations, outlookOf, pearson, strengthOf, teamTrend } from './analytics.js';
import { addDays } from './days.js';
import { buildHistory } from './history.js';

const repeated = (count, values) => times(count, values).flat();

test("Pearson's r of 1 to 5 against 2, 4, 5, 4, 5 is 0.775", () => {
    const r = pearson(repeated(3, [1, 2, 3, 4, 5]), repeated(3, [2, 4, 5, 4, 5]));
    assert.equal(r.toFixed(3), '0.775');
});

test('there is no r under 14 pairs, or when either side never varies', () => {
    const [answers, loads] = [repeated(7, [1, 5]), repeated(7, [600, 0])];
    assert.equal(pearson(answers, loads), -1);
    assert.equal(pearson(answers.slice(1), loads.slice(1)), null);
    assert.equal(pearson(times(14, 3), loads), null);
    assert.equal(pearson(answers, times(14, 333)), null);
});

test('r lies between -1 and 1, and turns over with the scale', () => {
    const pair = fc.tuple(fc.integer({ min: 1, max: 5 }), fc.nat(6000));
    const holds = (pairs) => {
        const [answers, loads] = [0, 1].map((side) => pairs.map((one) => one[side]));
        const r = pearson(answers, loads);
        const turned = pearson(
            answers.map((answer) => 6 - answer),
            loads,
        );
        return Math.abs(r) <= 1 && Math.abs(r + turned) < 1e-9;
    };
    fc.assert(fc.property(fc.array(pair, { minLength: 14 }), holds), { seed: 5 });
});

test('a link is weak from 0.1, moderate from 0.3 and strong from 0.5, either way', () => {
    assert.deepEqual([0, 0.094, -0.096, 0.3, -0.5].map(strengthOf), [
        'none',
        'none',
        'weak',
        'moderate',
        'strong',
    ]);
});

test("an answer pairs with the next day's load, from the first log until yesterday", () => {
    const sleep = repeated(4, [1, 4, 2, 5, 3]);
    // Each load follows the night before it, except today's, which is not finished.
    const loads = [...sleep.slice(2, -2).map((answer) => answer * 100), 6000];
    const history = buildHistory({
        checkIns: endingOn(DAY, sleep, (answer) => ({ kind: 'daily', sleep: answer, energy: 3 })),
        logs: endingOn(DAY, loads, (load) => ({ load })),
    });
    const [ofSleep, ofEnergy] = nextDayCorrelations([{ history, date: DAY }], addDays(DAY, -27));
    assert.deepEqual([ofSleep.r.toFixed(9), ofSleep.n], ['1.000000000', 16]);
    assert.deepEqual(ofEnergy, { item: 'energy', r: null, n: 16 });
});

test("a team's day averages those who checked in, and those whose logs have begun", () => {
    const athletes = [
        { history: historyOf({ loads: [300, null, 500], readiness: [50, null, 100] }), date: DAY },
        {
            history: historyOf({ loads: [400, null], readiness: [75, null, null] }),
            date: addDays(DAY, -1),
        },
        { history: historyOf({}), date: DAY },
    ];
    assert.deepEqual(teamTrend(athletes, DAY, 4), {
        readiness: [null, 62.5, null, 100],
        load: [null, 300, 200, 500],
    });
});

test('an outlook gives the change, and the first highest day counting today', () => {
    assert.deepEqual(outlookOf(10, [12, 15, 15, 9]), { change: -1, daysToPeak: 2 });
    assert.deepEqual(outlookOf(10, [9, 8]), { change: -2, daysToPeak: 0 });
});
