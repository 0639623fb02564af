import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, historyOf, loadsAt, times } from '../test/support/histories.js';
import {
    ALERT_TYPES,
    ALERT_WINDOW_DAYS,
    alertValueOn,
    episodeIsOver,
    episodeReaches,
} from './alerts.js';
import { addDays, lastDays } from './days.js';

const valueOf = (type, days) => alertValueOn(type, historyOf(days), DAY);
const heldAgo = (days) => ({ type: 'overtraining', lastHeldOn: addDays(DAY, -days) });
const STEADY = times(40, 300);

test('overtraining holds above 1.5, and not at it', () => {
    assert.equal(valueOf('overtraining', { loads: loadsAt(1500) }), null);
    assert.equal(valueOf('overtraining', { loads: loadsAt(1501) }), 1.501);
});

test('undertraining needs seven days in a row under 0.8', () => {
    // The first day off leaves 0.89, and the second 0.77.
    assert.equal(valueOf('undertraining', { loads: [...STEADY, ...times(7, null)] }), null);
    assert.equal(valueOf('undertraining', { loads: [...STEADY, ...times(8, null)] }), 0);
});

test('days on which ACWR is not shown yet are not undertraining', () => {
    assert.equal(valueOf('undertraining', { loads: [300, ...times(26, null)] }), null);
    assert.equal(valueOf('undertraining', { loads: [300, ...times(27, null)] }), 0);
});

test('wellness declines at exactly 15 points under the 28-day mean', () => {
    assert.equal(valueOf('wellness_decline', { readiness: [80, 80, 81, 50, 50, 51] }), 15);
    assert.equal(valueOf('wellness_decline', { readiness: [80, 80, 80, 50, 50, 51] }), null);
});

test('a decline needs a check-in in the 3 days, and looks back 28', () => {
    assert.equal(valueOf('wellness_decline', { readiness: [100, 0, null, null, null] }), null);
    assert.equal(valueOf('wellness_decline', { readiness: [100, ...times(26, null), 0] }), 50);
    assert.equal(valueOf('wellness_decline', { readiness: [100, ...times(27, null), 0] }), null);
});

test('an episode is over after three later days in a row without its condition', () => {
    assert.equal(episodeIsOver(heldAgo(2), historyOf({ loads: STEADY }), DAY), false);
    assert.equal(episodeIsOver(heldAgo(3), historyOf({ loads: STEADY }), DAY), true);
    assert.equal(episodeIsOver(heldAgo(9), historyOf({ loads: loadsAt(1600) }), DAY), false);
});

test("an episode doesn't reach past three quiet days, or past weeks that nobody judged", () => {
    const spikeToday = historyOf({ loads: [...STEADY, 6000] });
    const spikeYesterday = historyOf({ loads: [...STEADY, 6000, 300] });
    assert.equal(episodeReaches(heldAgo(3), spikeToday, DAY), true);
    assert.equal(episodeReaches(heldAgo(4), spikeToday, DAY), false);
    assert.equal(episodeReaches(heldAgo(4), spikeYesterday, DAY), true);
    assert.equal(episodeReaches(heldAgo(90), spikeYesterday, DAY), false);
});

test('the window is all that a day and the three before it need', () => {
    const days = (max) =>
        fc.array(fc.option(fc.integer({ min: 1, max })), { minLength: 60, maxLength: 60 });
    fc.assert(
        fc.property(days(900), days(100), (loads, readiness) => {
            const whole = historyOf({ loads, readiness });
            const window = historyOf({
                loads: loads.slice(-ALERT_WINDOW_DAYS),
                readiness: readiness.slice(-ALERT_WINDOW_DAYS),
            });
            const values = (history) =>
                lastDays(DAY, 4).map((date) =>
                    ALERT_TYPES.map((type) => alertValueOn(type, history, date)),
                );
            assert.deepEqual(values({ ...window, firstLogDay: whole.firstLogDay }), values(whole));
        }),
        { seed: 4 },
    );
});
