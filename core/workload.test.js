import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, historyOf, loadsAt, times } from '../test/support/histories.js';
import { addDays } from './days.js';
import { buildHistory } from './history.js';
import { sum } from './statistics.js';
import {
    acwrOn,
    knownDays,
    lastNightsWorkload,
    percentFromAverage,
    workloadOn,
} from './workload.js';

const workloadOf = (loads) => workloadOn(historyOf({ loads }), DAY);

test('28 days at 300 and then one at 900 give 2700 / 2250 = 1.20, optimal', () => {
    assert.deepEqual(workloadOf([...times(28, 300), 900]), {
        acwr: 1.2,
        zone: 'optimal',
        provisional: false,
    });
});

test('0.8 and 1.3 are optimal, and 1.5 is caution; the zone is picked before rounding', () => {
    assert.deepEqual(
        [799, 800, 1300, 1301, 1500, 1501].map((acwr) => workloadOf(loadsAt(acwr)).zone),
        ['undertraining', 'optimal', 'optimal', 'caution', 'caution', 'high_risk'],
    );
});

test('it shows 21 days after the first log, and is provisional up to 26', () => {
    const [day20, day21, day26, day27] = [20, 21, 26, 27].map((days) =>
        workloadOf(times(days + 1, 300)),
    );
    assert.deepEqual([day20.acwr, day21.acwr], [null, 28 / 22]);
    assert.deepEqual(
        [day21.provisional, day26.provisional, day27.provisional],
        [true, true, false],
    );
});

test('there is none without load in the 28 days, and a week off is zero', () => {
    assert.deepEqual(workloadOf([]), { acwr: null, zone: null, provisional: false });
    assert.equal(workloadOf([300, ...times(28, null)]).acwr, null);
    assert.equal(workloadOf([300, ...times(27, null)]).acwr, 0);
});

test('any logs, in any order, give four times the 7-day sum over the 28-day sum', () => {
    const log = fc.record({
        age: fc.integer({ min: -5, max: 40 }),
        load: fc.integer({ min: 1, max: 6000 }),
    });
    fc.assert(
        fc.property(fc.array(log, { size: 'medium' }), (logs) => {
            const within = (days) =>
                sum(logs.filter(({ age }) => age >= 0 && age < days).map(({ load }) => load));
            const shows = logs.some(({ age }) => age >= 21) && within(28) > 0;
            const history = buildHistory({
                logs: logs.map(({ age, load }) => ({ date: addDays(DAY, -age), load })),
            });
            assert.equal(acwrOn(history, DAY), shows ? within(7) / (within(28) / 4) : null);
        }),
        { seed: 2 },
    );
});

test("last night's value shows until today has a log, and only while its zone differs", () => {
    const lastNight = (loads) => lastNightsWorkload(historyOf({ loads }), DAY);
    const spike = [...times(21, 200), ...times(7, 400)];
    assert.deepEqual(lastNight([...spike, null]), { acwr: 1.6, zone: 'high_risk' });
    assert.equal(lastNight([...spike, 1]), null);
    assert.equal(lastNight([...times(28, 300), null]), null);
});

test('1.52 is 52% above the average, and 0.75 is 25% below', () => {
    assert.deepEqual([1.52, 0.75].map(percentFromAverage), [52, -25]);
});

test('a day is known by a log or a stated rest, once, within the 28 days', () => {
    const restDays = [0, -27, -28].map((offset) => ({ date: addDays(DAY, offset) }));
    assert.equal(knownDays(buildHistory({ logs: [{ date: DAY, load: 300 }], restDays }), DAY), 2);
});
