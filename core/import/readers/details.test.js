import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asked, daily, pluck, readOwn } from '../test/reading.js';

const withColumn = (header, cells, choices) =>
    readOwn(
        daily(
            `sleep quality,energy,soreness (5 = none),mood,${header}`,
            ...cells.map((cell) => `3,3,3,3,${cell}`),
        ),
        choices,
    );

test('hours slept read as decimals, clock times or minutes', () => {
    const hours = (...column) => pluck(withColumn(...column).checkIns, 'hoursSlept');
    assert.deepEqual(hours('Hours slept', ['7:30', '7h 45m', '7.83333', '', 'n/a', 0]), [
        7.5,
        7.75,
        7.83333,
        null,
        null,
        0,
    ]);
    assert.deepEqual(hours('Minutes asleep', [450]), [7.5]);
});

test('an unreadable optional value skips its line, unless the user keeps the rest', () => {
    const slip = withColumn('Hours slept', [8, 80]);
    assert.deepEqual(
        [slip.skipped, asked(slip)],
        [[{ line: 3, reason: 'Hours slept "80" is out of range (0–14).' }], []],
    );

    assert.deepEqual(asked(withColumn('Hours slept', ['7-8', '8+'])), ['unreadable:F']);
    const kept = withColumn('Hours slept', ['7-8', 8], {
        'unreadable:F': 'Import them without it',
    });
    assert.deepEqual(pluck(kept.checkIns, 'hoursSlept'), [null, 8]);
});

test("a note that can't be stored is never cut short", () => {
    const { checkIns, skipped } = withColumn('Notes', ['a'.repeat(2000), 'a'.repeat(2001), 'a\0b']);
    assert.deepEqual([pluck(checkIns, 'line'), pluck(skipped, 'line')], [[2], [3, 4]]);
});

test("staff notes stay out of the athlete's check-in", () => {
    assert.equal(withColumn('Coach notes', ['bench him']).checkIns[0].notes, null);
});

test('"none" for a pain area is no pain', () => {
    assert.deepEqual(pluck(withColumn('Pain area', ['None', 'Calves']).checkIns, 'painArea'), [
        null,
        'calf',
    ]);
});
