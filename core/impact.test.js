import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, historyOf, times } from '../test/support/histories.js';
import { addDays } from './days.js';
import { withPlanned } from './history.js';
import { expectedLoads, impactOf, isOverloading, lightenedSession } from './impact.js';
import { plannedLoadOf } from './load.js';
import { effortSchema } from './schemas/assignments.js';
import { acwrOn } from './workload.js';

const TODAY = { today: DAY, date: DAY };
const STEADY = { sum7: 2100, sum28: 8400 };

const session = (plannedRpe, plannedMinutes) => ({ plannedRpe, plannedMinutes });
const anySession = fc
    .tuple(fc.integer({ min: 1, max: 10 }), fc.integer({ min: 1, max: 600 }))
    .map((pair) => session(...pair));
const anyHistory = fc
    .array(fc.option(fc.integer({ min: 1, max: 900 })), { minLength: 15, maxLength: 40 })
    .map((loads) => historyOf({ loads }));
const holds = (check) =>
    fc.assert(fc.property(anyHistory, anySession, check), { seed: 1, numRuns: 300 });

test('the projection is the ACWR that doing the session would give', () =>
    holds((history, planned) => {
        const impact = impactOf(expectedLoads(history, [], TODAY), planned);
        assert.equal(impact.acwr, acwrOn(history, DAY));
        assert.equal(
            impact.projectedAcwr,
            acwrOn(withPlanned(history, [{ ...planned, date: DAY }]), DAY),
        );
    }));

test('only sessions that are still due by the date count, and other days are rest', () => {
    const assignments = [
        [-1, 'assigned'],
        [0, 'done'],
        [1, 'skipped'],
        [1, 'assigned'],
        [3, 'assigned'],
    ].map(([ahead, status]) => ({ ...session(5, 100), date: addDays(DAY, ahead), status }));
    const history = historyOf({ loads: times(28, 300) });
    assert.deepEqual(expectedLoads(history, assignments, { today: DAY, date: addDays(DAY, 2) }), {
        sum7: 5 * 300 + 500,
        sum28: 26 * 300 + 500,
    });
});

test('a first session after four idle weeks has no ratio before it, and 4 after', () => {
    const loads = expectedLoads(historyOf({ loads: [300, ...times(28, null)] }), [], TODAY);
    assert.deepEqual(impactOf(loads, session(5, 60)), {
        acwr: null,
        zone: null,
        projectedAcwr: 4,
        projectedZone: 'high_risk',
    });
});

test('lightening takes time down to half, then effort, and stops at the optimal zone', () => {
    assert.deepEqual(lightenedSession(STEADY, session(8, 123)), session(8, 115));
    assert.deepEqual(lightenedSession(STEADY, session(10, 240)), session(7, 120));
    assert.deepEqual(lightenedSession({ sum7: 4000, sum28: 8400 }, session(8, 90)), session(2, 20));
    assert.equal(lightenedSession(STEADY, session(2, 20)), null);
});

test('a lightened session is valid, lighter, and out of caution unless nothing is', () =>
    holds((history, planned) => {
        const loads = expectedLoads(history, [], TODAY);
        const lighter = lightenedSession(loads, planned);
        fc.pre(lighter !== null);
        effortSchema.parse(lighter);
        assert.ok(plannedLoadOf(lighter) < plannedLoadOf(planned));
        assert.ok(!isOverloading(impactOf(loads, lighter)) || plannedLoadOf(lighter) <= 40);
    }));
