import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Refusal } from '../refusal.js';
import { recordSchema } from '../schemas/records.js';
import { FILES } from './test/files.js';
import { asked, daily, NOW, pick, pluck, readOwn, readTeam, SEEDED } from './test/reading.js';

test("a form's responses become check-ins, and the later of a day's answers counts", () => {
    const { checkIns, skipped, questions } = readTeam(FILES['google-form']);
    assert.deepEqual(
        pick(checkIns, 'line', 'athlete', 'date', 'readiness', 'hoursSlept', 'notes'),
        [
            [2, 'Maya Okafor', '2026-03-16', 81, 8.25, null],
            [3, 'Tom Berg', '2026-03-16', 31, 5.5, 'Exam week,\nso "short" nights'],
            [6, 'Maya Okafor', '2026-03-17', 50, 7, 'wrong buttons'],
        ],
    );
    assert.deepEqual(skipped, [
        { line: 5, reason: 'Check-in replaced by a later answer, on line 6.' },
        { line: 7, reason: 'Mood is missing.' },
    ]);
    assert.deepEqual(questions, []);
});

test('an anonymous Microsoft form with worded answers gives check-ins and sessions', () => {
    const { checkIns, logs, skipped, questions } = readTeam(FILES['microsoft-form']);
    assert.deepEqual(pick(checkIns, 'athleteId', 'sleep', 'energy', 'soreness', 'mood'), [
        ['maya', 5, 4, 5, 5],
        ['tom', 1, 1, 1, 3],
    ]);
    assert.deepEqual(pick(logs, 'athleteId', 'date', 'load'), [['maya', '2026-03-16', 560]]);
    assert.deepEqual([skipped, questions], [[], []]);
});

test("a European spreadsheet keeps a double day, and its total isn't taken for a session", () => {
    const { logs, skipped, questions } = readTeam(FILES['european-excel']);
    assert.deepEqual(pick(logs, 'line', 'athleteId', 'date', 'type', 'load'), [
        [5, 'ase', '2026-03-16', 'training', 300],
        [6, 'ase', '2026-03-16', 'training', 300],
        [8, 'ase', '2026-03-21', 'competition', 720],
    ]);
    assert.deepEqual(pluck(skipped, 'line'), [9, 10]);
    assert.equal(skipped[0].reason, 'RPE "12" is out of range (1–10).');
    assert.deepEqual(questions, []);
});

test('a TrainingPeaks workout takes its actual time, and one never done is skipped', () => {
    const { logs, skipped, questions, columns } = readOwn(FILES['trainingpeaks']);
    assert.deepEqual(logs, [
        {
            line: 2,
            athlete: 'Maya Okafor',
            athleteId: 'maya',
            date: '2026-03-16',
            type: 'training',
            minutes: 75,
            rpe: 7,
            load: 525,
        },
    ]);
    assert.deepEqual([pluck(skipped, 'line'), questions], [[3], []]);
    assert.deepEqual(
        pick(
            columns.filter(({ field }) => field),
            'header',
            'sample',
            'field',
        ),
        [
            ['WorkoutType', 'Bike', 'type'],
            ['WorkoutDay', '2026-03-16', 'date'],
            ['TimeTotalInHours', '1.2489', 'minutes'],
            ['Rpe', '7', 'rpe'],
        ],
    );
});

test("PMSys files are dated in the athlete's zone, and their own readiness is ignored", () => {
    const wellness = readOwn(FILES['pmsys-wellness']);
    assert.deepEqual(asked(wellness), ['best:B', 'best:G']);
    assert.deepEqual(pick(wellness.checkIns, 'date', 'readiness', 'hoursSlept'), [
        ['2026-03-17', 44, 6],
    ]);
    const sessions = readOwn(FILES['pmsys-srpe']);
    assert.deepEqual([pluck(sessions.logs, 'load'), asked(sessions)], [[510], []]);
});

test('the later answer counts in a file sorted newest first, by its timestamp column', () => {
    const { checkIns } = readOwn(
        'Timestamp,Date,Sleep,Energy,Soreness,Mood\n' +
            '3/4/2026 9:00,2026-04-02,5,5,5,5\n2/4/2026 21:00,2026-04-02,1,1,1,1',
    );
    assert.deepEqual(pick(checkIns, 'date', 'readiness'), [['2026-04-02', 100]]);
});

test("a row's check-in is kept when only its session is wrong", () => {
    const { checkIns, skipped } = readOwn(
        daily('sleep,energy,soreness,mood,rpe,minutes', '3,3,3,3,6,'),
    );
    assert.equal(checkIns.length, 1);
    assert.deepEqual(skipped, [{ line: 2, reason: 'Session: Duration is missing.' }]);
});

test('a file with nothing usable is refused with what it lacks', () => {
    const refuses = (text, message) =>
        assert.throws(() => readTeam(text), { code: 'invalid', message });
    refuses(
        daily('Maya Okafor,Tom Berg', '380,0'),
        /RPE and duration.*sleep, energy, soreness and mood/,
    );
    refuses('name,rpe,minutes\nTom Berg,5,60', /found for date\.$/);
    refuses(daily('name,rpe,minutes', 'Tom Berg,5,900'), /Line 2: Duration "900" is out of range/);
    refuses('date,rpe,minutes\n', /rows under it/);
    refuses(' \n\n', /empty/);
});

test('an answer can be changed, and one that is not offered is refused', () => {
    const text = 'date,rpe,minutes\n02/03/2026,5,60';
    const { decisions, choices, questions, logs } = readOwn(text, {
        'dateOrder:A': 'Month first',
        'best:Z': 'Lowest is best',
    });
    assert.deepEqual(
        [logs[0].date, questions, choices],
        ['2026-02-03', [], { 'dateOrder:A': 'Month first' }],
    );
    const { value, state, options } = decisions.find(({ key }) => key === 'dateOrder:A');
    assert.deepEqual([value, state], ['Month first', 'answered']);
    assert.equal(readOwn(text, { 'dateOrder:A': options[0] }).logs[0].date, '2026-03-02');
    assert.throws(
        () => readOwn(text, { 'dateOrder:A': 'dmy' }),
        /one of "Day first", "Month first"/,
    );
    assert.throws(() => readOwn(text, { order: 'Day first' }), /no question with the key "order"/);
});

test('a damaged file, under any offered answers, gives valid records or a refusal', () => {
    const files = Object.keys(FILES);
    const scrap = fc.oneof(
        fc.constantFrom(...'",;\n\r\0:-/.0179', '\ud800', ''),
        fc.string({ maxLength: 4 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(700), fc.nat(6), scrap), { maxLength: 5 });
    const answers = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 5 });
    let recordsSeen = 0;
    const check = (read) => {
        for (const row of read.checkIns) recordSchema('check-ins', NOW).parse(row);
        for (const row of read.logs) recordSchema('logs', NOW).parse(row);
        for (const { options, value } of read.decisions)
            assert.ok(value === null || options.includes(value));
        recordsSeen += read.checkIns.length + read.logs.length;
        return read;
    };
    const property = fc.property(fc.constantFrom(...files), edits, answers, (name, cuts, picks) => {
        const text = cuts.reduce(
            (it, [at, length, added]) => it.slice(0, at) + added + it.slice(at + length),
            FILES[name],
        );
        try {
            let read = check(readTeam(text));
            for (const [which, option] of picks) {
                const { key, options } = read.decisions[which % read.decisions.length];
                read = check(
                    readTeam(text, { ...read.choices, [key]: options[option % options.length] }),
                );
            }
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
        }
    });
    fc.assert(property, SEEDED);
    assert.ok(recordsSeen > SEEDED.numRuns);
});
