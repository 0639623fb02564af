import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, historyOf, loadsAt, times } from '@plimsoll/test/support/histories.js';
import { attentionReasons, mostPressingFirst } from './attention.js';
import { addDays } from './days.js';

const FINE = { sleep: 4, energy: 4, soreness: 4, mood: 4, readiness: 75 };
const KNEE = { ill: false, painArea: 'knee', painSide: 'left' };

const reasonsFor = ({ loads, ...morning }) =>
    attentionReasons({
        date: DAY,
        checkIn: null,
        usual: null,
        reports: [],
        history: historyOf({ loads }),
        ...morning,
    });

const codesFor = (morning) => reasonsFor(morning).map(({ code }) => code);

test('a score that is low but usual for the athlete is no reason', () => {
    const checkIn = { sleep: 2, energy: 2, soreness: 3, mood: 3, readiness: 38 };
    assert.deepEqual(codesFor({ checkIn, usual: { mean: 44, deviation: 6.25 } }), []);
    assert.deepEqual(codesFor({ checkIn, usual: { mean: 50, deviation: 8 } }), ['below_usual']);
    assert.deepEqual(codesFor({ checkIn }), []);
});

test('each answer of 1 is a reason, also before there is a usual', () => {
    assert.deepEqual(reasonsFor({ checkIn: { ...FINE, sleep: 1, mood: 1 } }), [
        { code: 'lowest_answer', item: 'sleep', value: 1, usual: null },
        { code: 'lowest_answer', item: 'mood', value: 1, usual: null },
    ]);
});

test('a spike counts on the morning after ACWR passes 1.5, and on no other', () => {
    const spiked = [...times(28, 300), 3000];
    const mornings = [0, 1, 2].map((daysLater) =>
        codesFor({ loads: [...spiked, ...times(daysLater, 300)] }),
    );
    assert.deepEqual(mornings, [[], ['load_spike'], []]);
    assert.deepEqual(codesFor({ loads: [...loadsAt(1500), null] }), []);
    assert.deepEqual(codesFor({ loads: [...loadsAt(1501), null] }), ['load_spike']);
});

test('a first ACWR above 1.5 is a spike', () => {
    assert.deepEqual(codesFor({ loads: [...times(15, 100), ...times(7, 900), null] }), [
        'load_spike',
    ]);
});

test('the same pain on several days is one reason, and an earlier one counts only while unseen', () => {
    const report = (daysAgo, fields) => ({ date: addDays(DAY, -daysAgo), seen: false, ...fields });
    const reports = [
        report(0, { ...KNEE, seen: true }),
        report(1, KNEE),
        report(2, { ill: true }),
        report(3, { painArea: 'foot', seen: true }),
    ];
    assert.deepEqual(reasonsFor({ reports }), [
        { code: 'pain', date: DAY, ...KNEE },
        { code: 'pain', date: addDays(DAY, -2), ill: true, painArea: null, painSide: null },
    ]);
});

test('athletes sort by their first reason, and then by how many they have', () => {
    const ordered = [
        ['pain'],
        ['lowest_answer', 'below_usual', 'load_spike'],
        ['lowest_answer'],
        ['below_usual'],
        ['load_spike'],
    ].map((codes) => ({ reasons: codes.map((code) => ({ code })) }));
    assert.deepEqual(ordered.toReversed().sort(mostPressingFirst), ordered);
});
