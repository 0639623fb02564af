import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asked, daily, pick, pluck, readOwn } from '../test/reading.js';

const fieldsOf = (header, row) => pluck(readOwn(daily(header, row)).columns, 'field').slice(1);

test('columns that are only about a field are not read as it', () => {
    const header =
        'Date of birth,Team name,Planned RPE,sRPE,RPE,Sleep duration,Min HR,Weekly minutes,Duration';
    assert.deepEqual(fieldsOf(header, '2004-05-06,Fjord,7,360,6,8,52,400,60'), [
        null,
        null,
        null,
        null,
        'rpe',
        null,
        null,
        null,
        'minutes',
    ]);
});

test("a header's legend doesn't change what the header is about", () => {
    const header =
        'Athlete mood (1 = tired; 5 = full of energy),Sleep (hours),Sleep (1 = awake a long time),Tiredness,Soreness where 1 = none';
    assert.deepEqual(fieldsOf(header, '3,8,3,3,3'), [
        'mood',
        'hoursSlept',
        'sleep',
        'energy',
        'soreness',
    ]);
});

test('two columns that could be one field raise a question, unless they agree', () => {
    const text = daily('RPE legs,RPE breathing,minutes', '7,4,60');
    assert.deepEqual(asked(readOwn(text)), ['column:rpe']);
    assert.equal(readOwn(text, { 'column:rpe': 'C: RPE breathing' }).logs[0].rpe, 4);
    assert.deepEqual(asked(readOwn(daily('RPE,RPE,minutes', '7,7,60'))), []);
});

test('stress stands in for mood, and "Time" for duration, only after a question', () => {
    assert.ok(
        asked(readOwn(daily('sleep,fatigue,soreness,stress', '3,3,3,3'))).includes('column:mood'),
    );
    assert.deepEqual(asked(readOwn(daily('time,rpe', '1:10:00,5'))), ['column:minutes']);
});

test('check-ins or sessions that lack one column are not dropped silently', () => {
    const [lacking] = readOwn(daily('sleep,energy,soreness,mood,rpe', '3,3,3,3,5')).questions;
    assert.match(lacking.message, /found for duration/);
    const { questions } = readOwn(daily('sleep,energy,mood,rpe,minutes', '3,3,3,5,60'));
    assert.match(questions[0].message, /found for soreness/);
});

test('unknown headers can be matched by hand, once the user says what the file holds', () => {
    const text = 'Päivä;Kesto;Rasitus\n16.3.2026;60;6';
    assert.throws(() => readOwn(text), { code: 'invalid' });
    assert.deepEqual(asked(readOwn(text, { contents: 'Sessions' })), [
        'column:date',
        'column:rpe',
        'column:minutes',
    ]);
    const read = readOwn(text, {
        contents: 'Sessions',
        'column:date': 'A: Päivä',
        'column:rpe': 'C: Rasitus',
        'column:minutes': 'B: Kesto',
    });
    assert.deepEqual([pick(read.logs, 'date', 'load'), asked(read)], [[['2026-03-16', 360]], []]);
});

test('a column can be left out or moved to another field, but not used twice', () => {
    const text = daily('name,rpe,minutes', 'Easy run,3,40', 'Hills,8,50');
    assert.deepEqual(pluck(readOwn(text, { 'column:athlete': 'No column' }).logs, 'athleteId'), [
        'maya',
        'maya',
    ]);
    assert.ok(asked(readOwn(text, { 'column:minutes': 'C: rpe' })).includes('column:rpe'));
    assert.throws(
        () => readOwn(text, { 'column:minutes': 'C: rpe', 'column:rpe': 'C: rpe' }),
        /chosen for RPE and duration/,
    );
});
