import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, dayFromNumber, dayRange } from './days.js';
import { exerciseLogsBefore, logOfWorkout, monthDiary, monthGrid } from './diary.js';

test("any month's grid has each of its days once, under its weekday", () => {
    fc.assert(
        fc.property(fc.integer({ min: -7305, max: 47_481 }).map(dayFromNumber), (date) => {
            const weeks = monthGrid(date);
            const days = weeks.flat().filter(Boolean);
            assert.deepEqual(days, dayRange(`${date.slice(0, 8)}01`, days.at(-1)));
            assert.ok(days.length <= 31 && addDays(days.at(-1), 1).endsWith('-01'));
            for (const week of weeks) {
                assert.ok(week.length === 7 && week.some(Boolean));
                for (const [column, day] of week.entries())
                    if (day) assert.equal(new Date(day).getUTCDay(), (column + 1) % 7);
            }
        }),
        { seed: 1 },
    );
});

test('a month counts its own logs, and a done workout only on the day that it was done', () => {
    const logs = [
        { date: '2026-12-31', load: 999 },
        { date: '2027-01-18', load: 300 },
        { date: '2027-01-18', load: 120 },
    ];
    const assignments = [
        { date: '2027-01-16', status: 'done' },
        { date: '2027-01-20', status: 'assigned' },
        { date: '2027-01-20', status: 'skipped' },
    ];
    const { weeks, ...totals } = monthDiary({ logs, assignments }, '2027-01-12');
    assert.deepEqual(totals, { sessions: 2, load: 420 });
    assert.deepEqual(
        weeks.flat().filter((day) => day && day.logged + day.planned + day.skipped > 0),
        [
            { date: '2027-01-18', logged: 2, planned: 0, skipped: 0 },
            { date: '2027-01-20', logged: 0, planned: 1, skipped: 1 },
        ],
    );
});

test("a workout's log starts on its own day, or today when that day hasn't come", () => {
    const workout = {
        id: 'w',
        date: '2027-01-16',
        plannedMinutes: 60,
        plannedRpe: 7,
        exercises: [],
    };
    assert.deepEqual(logOfWorkout(workout, '2027-01-18'), {
        assignmentId: 'w',
        type: 'training',
        date: '2027-01-16',
        minutes: 60,
        rpe: 7,
        exercises: null,
    });
    assert.equal(logOfWorkout(workout, '2027-01-14').date, '2027-01-14');
});

test('last time is never the log itself, nor one that came after it', () => {
    const logAt = (id, createdAt, exercises = [{ name: 'Back squat' }]) => ({
        id,
        createdAt,
        date: createdAt.slice(0, 10),
        exercises,
    });
    const noon = logAt('noon', '2027-01-12T12:00');
    const logs = [
        logAt('monday', '2027-01-11T08:00'),
        logAt('wednesday', '2027-01-13T08:00'),
        logAt('evening', '2027-01-12T18:00'),
        logAt('run', '2027-01-12T10:00', null),
        logAt('morning', '2027-01-12T08:00'),
        noon,
    ];
    const idsBefore = (log) => exerciseLogsBefore(logs, log).map(({ id }) => id);
    assert.deepEqual(idsBefore(noon), ['morning', 'monday']);
    assert.deepEqual(idsBefore({ date: '2027-01-12' }), ['evening', 'noon', 'morning', 'monday']);
    assert.deepEqual(idsBefore({ ...noon, date: '2027-01-14' }), [
        'wednesday',
        'evening',
        'morning',
        'monday',
    ]);
});
