import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asked, daily, pluck, readOwn } from '../test/reading.js';

/** The cells whose sessions are imported, and the keys of the questions. */
const imported = (header, cells, choices) => {
    const read = readOwn(
        daily(`minutes,rpe,${header}`, ...cells.map((cell) => `60,5,${cell}`)),
        choices,
    );
    return [read.logs.map(({ line }) => cells[line - 2]), asked(read)];
};

test('a session that is marked as planned, skipped or cancelled is not imported as done', () => {
    const cells = ['Completed', 'PLANNED', 'skipped', 'Canceled', 'Not done', 'done'];
    for (const header of ['Status', 'workout_status', 'Planned/Actual', 'Type'])
        assert.deepEqual(imported(header, cells), [['Completed', 'done'], []], header);
});

test('a yes or a no is read by what the header asks', () => {
    assert.deepEqual(imported('Completed?', ['yes', 'no', 'TRUE']), [['yes', 'TRUE'], []]);
    assert.deepEqual(imported('Cancelled', ['x', 'no', '']), [['no', ''], []]);
});

test('a status that could mean either is asked about', () => {
    const cells = ['Done', 'Partial', ''];
    assert.deepEqual(imported('Status', cells), [['Done'], ['status:D:partial', 'status:D:']]);
    assert.deepEqual(
        imported('Status', cells, {
            'status:D:partial': 'Yes, import them',
            'status:D:': 'No, skip them',
        }),
        [['Done', 'Partial'], []],
    );
    assert.deepEqual(imported('Planned?', ['yes']), [[], ['status:D:yes']]);
    assert.deepEqual(imported('Status', ['Cancelled (rain)'])[1], ['status:D:cancelled (rain)']);
});

test('a column about something else, or an empty one, is passed over', () => {
    for (const [header, cell] of [
        ['Status', 'Fit'],
        ['State', 'Ohio'],
        ['Planned', '75'],
        ['Status', ''],
    ])
        assert.deepEqual(imported(header, [cell]), [[cell], []]);
});

test("a skipped session keeps its row's check-in, and says nothing of the file's units", () => {
    const read = readOwn(
        daily(
            'sleep,energy,soreness (5 = none),mood,duration,rpe,status',
            '4,4,4,4,1.5,5,Planned',
            '4,4,4,4,60,5,Done',
            '4,4,4,4,,,',
        ),
    );
    assert.deepEqual([read.checkIns.length, pluck(read.logs, 'line'), asked(read)], [3, [3], []]);
    assert.deepEqual(read.skipped, [
        { line: 2, reason: 'Session: It wasn\'t done: "status" is "Planned".' },
    ]);
});

test('a cancellation far down the column is found', () => {
    const rows = [...Array(80).fill('OK'), 'Cancelled'].map((cell) => `2026-03-10,60,5,${cell}`);
    const read = readOwn(['date,minutes,rpe,status', ...rows].join('\n'), {
        'status:D:ok': 'Yes, import them',
    });
    assert.deepEqual([read.logs.length, pluck(read.skipped, 'line')], [80, [82]]);
});
