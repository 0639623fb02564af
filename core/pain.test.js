import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFreshReport } from './pain.js';

const NOW = Date.parse('2027-01-12T09:00:00Z');
const KNEE = { date: '2027-01-12', painArea: 'knee', painSide: 'left' };

test('a first report, another side and a new illness are each fresh', () => {
    assert.ok(isFreshReport(undefined, KNEE, NOW));
    assert.ok(isFreshReport(KNEE, { ...KNEE, painSide: 'both' }, NOW));
    assert.ok(isFreshReport(KNEE, { ...KNEE, ill: true }, NOW));
});

test('the same report again, a withdrawn one and one over a week old are not', () => {
    assert.ok(!isFreshReport(KNEE, { ...KNEE, mood: 1 }, NOW));
    assert.ok(!isFreshReport(KNEE, { ...KNEE, painArea: null }, NOW));
    assert.ok(!isFreshReport(undefined, { ...KNEE, date: '2027-01-04' }, NOW));
});
