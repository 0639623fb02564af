import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, endingOn, loadsAt, times } from '@plimsoll/test/support/histories.js';
import { personalReading, repliesToShow, reportWarnings, warningsOn } from './advice.js';
import { addDays } from './days.js';
import { buildHistory } from './history.js';
import { readinessOf } from './readiness.js';

const answered = (fields) => {
    const checkIn = { kind: 'daily', sleep: 4, energy: 4, soreness: 3, mood: 4, ...fields };
    return { ...checkIn, readiness: readinessOf(checkIn) };
};

const historyWith = (today, { earlier = 0, loads = [] } = {}) =>
    buildHistory({
        checkIns: endingOn(DAY, [...times(earlier, {}), today], answered),
        logs: endingOn(DAY, loads, (load) => ({ load })),
    });

test('the reading names the usual, and the item that fell', () => {
    assert.deepEqual(personalReading(historyWith({ sleep: 2 }, { earlier: 14 }), DAY), {
        usual: 69,
        standing: 'below',
        checkInsToGo: 0,
        drop: { item: 'sleep', value: 2, usual: 4 },
        lowestItem: 'sleep',
    });
});

test('before there is a usual, the reading counts down to it and compares nothing', () => {
    const readings = [0, 13].map((earlier) =>
        personalReading(historyWith({ sleep: 3 }, { earlier }), DAY),
    );
    const nothing = { usual: null, standing: null, drop: null, lowestItem: null };
    assert.deepEqual(readings, [
        { ...nothing, checkInsToGo: 14 },
        { ...nothing, checkInsToGo: 1 },
    ]);
});

test('an answer of 1 and a high ACWR each speak up at a readiness of 75', () => {
    const today = { sleep: 5, energy: 5, soreness: 1, mood: 5 };
    assert.deepEqual(
        warningsOn(historyWith(today, { loads: loadsAt(1501) }), DAY).map(({ code }) => code),
        ['lowest_answer', 'high_load'],
    );
    assert.deepEqual(warningsOn(historyWith({}, { loads: loadsAt(1500) }), DAY), []);
});

test("each of a day's pains speaks up once, and a later check-in without it doesn't undo it", () => {
    const day = [
        { painArea: 'knee', painSide: 'left', ill: true },
        { painArea: 'knee', painSide: 'both', ill: true },
        { painArea: 'head', painSide: null },
        { painArea: null, ill: null },
    ];
    assert.deepEqual(reportWarnings(day), [
        { code: 'pain', painArea: 'knee', painSide: 'both', isUrgent: false },
        { code: 'pain', painArea: 'head', painSide: null, isUrgent: true },
        { code: 'illness' },
    ]);
});

test('pain in the head, neck or chest is not one to train around', () => {
    const isUrgent = (painArea) => reportWarnings([{ painArea }])[0].isUrgent;
    assert.deepEqual(['head', 'neck', 'chest', 'calf'].map(isUrgent), [true, true, true, false]);
});

test('an ACWR that was above 1.5 last night still speaks up before training', () => {
    const loads = [...times(21, 300), 3000, ...times(6, 300), null];
    assert.deepEqual(warningsOn(historyWith({}, { loads }), DAY), [
        { code: 'high_load', lastNight: true },
    ]);
});

test('a reply waits for the athlete, and leaves the day after it was first shown', () => {
    const reply = { reply: 'Go easy.', repliedAt: '2027-01-09T18:00:00.000Z' };
    const responses = [reply, { reply: null, repliedAt: null }];
    const shown = { [reply.repliedAt]: DAY };
    assert.deepEqual(repliesToShow(responses, {}, DAY), [reply]);
    assert.deepEqual(repliesToShow(responses, shown, DAY), [reply]);
    assert.deepEqual(repliesToShow(responses, shown, addDays(DAY, 1)), []);
});
