import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asked, daily, pluck, readOwn } from '../test/reading.js';

const durations = (header, cells, choices) => {
    const read = readOwn(daily(`${header},rpe`, ...cells.map((cell) => `${cell},5`)), choices);
    return [pluck(read.logs, 'minutes'), asked(read)];
};

const efforts = (header, cells, choices) => {
    const read = readOwn(daily(`${header},minutes`, ...cells.map((cell) => `${cell},60`)), choices);
    return [pluck(read.logs, 'rpe'), asked(read)];
};

test("a bare number takes the header's unit, and is minutes if it looks like them", () => {
    assert.deepEqual(durations('Duration (h)', [1.5, '45m']), [[90, 45], []]);
    assert.deepEqual(durations('duration_s', [2700]), [[45], []]);
    assert.deepEqual(durations('Minutes', [3]), [[3], []]);
    assert.deepEqual(durations('Duration', [45, 90]), [[45, 90], []]);
});

test('numbers that look like another unit raise a question', () => {
    assert.deepEqual(durations('Duration', [1.5, 2]), [[90, 120], ['unit:B']]);
    assert.deepEqual(durations('Duration', [3600]), [[60], ['unit:B']]);
    assert.deepEqual(durations('Duration', [0.0625]), [[90], ['unit:B']]);
    assert.deepEqual(durations('Hours', ['1.30', '0.45'])[1], ['unit:B']);
    assert.deepEqual(
        durations('Hours', ['1.30', '0.45'], {
            'unit:B': 'Hours and minutes (1.30 is 90 minutes)',
        }),
        [[90, 45], []],
    );
});

test('hours among minutes are never read as a minute or two', () => {
    assert.deepEqual(durations('Duration', [60, 2, 75]), [[60, 120, 75], ['unit:B']]);
    assert.deepEqual(durations('Minutes', [60, 1.5, 75]), [[60, 75], []]);
});

test('hours and minutes in two columns are added, after a question', () => {
    assert.deepEqual(durations('Hours,Minutes', ['1,30', '2,', ',45']), [
        [90, 120, 45],
        ['column:wholeHours'],
    ]);
});

test('an RPE in arbitrary units is still an RPE', () => {
    assert.deepEqual(efforts('Session RPE (AU)', [6]), [[6], []]);
});

test('a two-part time is settled only when one reading makes sense', () => {
    assert.deepEqual(durations('Duration', ['1:15', '0:45']), [[75, 45], []]);
    assert.deepEqual(durations('Duration', ['45:20', '1:02:00']), [[45, 62], []]);
    assert.deepEqual(durations('Duration (h:mm)', ['6:30']), [[390], []]);
    assert.deepEqual(durations('Duration (mm:ss)', ['4:10']), [[4], []]);
    assert.deepEqual(durations('Duration (min)', ['1:15']), [[75], ['clock:B']]);
    assert.deepEqual(durations('Duration', ['1:15', '45:00']), [[75, 45], ['clock:B']]);
    assert.deepEqual(durations('Duration', ['8:00'])[1], ['clock:B']);
    assert.deepEqual(durations('Duration', ['8:00'], { 'clock:B': 'Hours and minutes' }), [
        [480],
        [],
    ]);
});

test('RPE on 0–10 is kept as it is, and 0 is a rest day', () => {
    assert.deepEqual(efforts('RPE (0-10)', [0, 1, '7 - Very hard']), [[1, 7], []]);
});

test('RPE on another scale is converted, after a question unless the header states it', () => {
    assert.deepEqual(efforts('RPE (6-20)', [6, 9]), [[1, 3], []]);
    assert.deepEqual(efforts('RPE', [9, 13, 20]), [[3, 6, 10], ['scale:rpe:B']]);
    assert.deepEqual(efforts('RPE', [30, 72]), [[3, 7], ['scale:rpe:B']]);
    assert.deepEqual(efforts('Effort', [2, 5]), [[2, 5], ['scale:rpe:B']]);
    assert.deepEqual(efforts('Effort', [1, 5], { 'scale:rpe:B': '1–5' }), [[1, 10], []]);
});

test('a half-point RPE is rounded only with consent', () => {
    assert.deepEqual(efforts('RPE', [6.5, 4]), [[7, 4], ['fractions:B']]);
    assert.deepEqual(efforts('RPE', [6.5, 4], { 'fractions:B': 'Skip those lines' }), [[4], []]);
});

test('a type that only mentions a contest is asked about', () => {
    const read = readOwn(
        daily('type,rpe,minutes', 'Away match,8,90', 'Gym,5,60', ',5,60', 'Race pace,7,40'),
    );
    assert.deepEqual(pluck(read.logs, 'type'), ['competition', 'training', 'training', 'training']);
    assert.deepEqual(asked(read), ['type:race pace']);
});

test("a morning form's question about yesterday dates the session the day before", () => {
    const text = daily(
        "sleep,energy,soreness (5 = none),mood,Yesterday's RPE,Minutes",
        '3,3,3,3,6,60',
    );
    const read = readOwn(text);
    assert.deepEqual(
        [read.checkIns[0].date, read.logs[0].date, asked(read)],
        ['2026-03-10', '2026-03-09', ['sessionDay']],
    );
    assert.equal(readOwn(text, { sessionDay: "On the row's date" }).logs[0].date, '2026-03-10');
});
