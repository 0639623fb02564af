import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, historyOf, loadsAt } from '../test/support/histories.js';
import { riskOn } from './risk.js';

const riskOf = (days) => riskOn(historyOf(days), DAY);
const byReadiness = (...readiness) => riskOf({ readiness }).risk;

test('ACWR is moderate above 1.3 and high above 1.5', () => {
    assert.deepEqual(
        [500, 1300, 1301, 1500, 1501].map((acwr) => riskOf({ loads: loadsAt(acwr) }).risk),
        ['low', 'low', 'moderate', 'moderate', 'high'],
    );
});

test('a mean under 50, over the check-ins that the 3 days have, is high', () => {
    assert.equal(byReadiness(25, null, 75), 'low');
    assert.equal(byReadiness(24, null, 75), 'high');
    assert.equal(byReadiness(0, null, null, 75), 'low');
});

test('the latest readiness of the 3 days is moderate under 65', () => {
    assert.equal(byReadiness(100, 64, null), 'moderate');
    assert.equal(byReadiness(50, 65, null), 'low');
});

test('three days without a check-in is silent, and keeps the level that load gives', () => {
    assert.equal(riskOf({ readiness: [75, null, null] }).silent, false);
    assert.deepEqual(riskOf({ readiness: [0, null, null, null], loads: loadsAt(1600) }), {
        risk: 'high',
        riskReasons: [{ code: 'acwr_high', value: 1.6 }],
        silent: true,
    });
});
