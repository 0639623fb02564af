import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asked, pluck, readOwn, readTeam, TEAM } from '../test/reading.js';

const sessionsOn = (dates) =>
    ['date,rpe,minutes', ...dates.map((date) => `${date},5,60`)].join('\n');

const days = (dates, choices, self) => {
    const read = readOwn(sessionsOn(dates), choices, self);
    return [pluck(read.logs, 'date'), asked(read)];
};

test('one date that reads only one way settles the order of all', () => {
    assert.deepEqual(days(['02/03/2026', '13/03/2026']), [['2026-03-02', '2026-03-13'], []]);
    assert.deepEqual(days(['02/03/26', '02/13/26']), [['2026-02-03', '2026-02-13'], []]);
    assert.deepEqual(days(['05/05/2026', '2026-03-02']), [['2026-05-05', '2026-03-02'], []]);
});

test('an order that is only likelier is shown, and still asked about', () => {
    assert.deepEqual(days(['06/01/2026', '06/02/2026']), [
        ['2026-06-01', '2026-06-02'],
        ['dateOrder:A'],
    ]);
});

test('a file that mixes orders is asked about, and the other order is skipped', () => {
    const mixed = ['13/03/2026', '03/14/2026'];
    assert.deepEqual(days(mixed)[1], ['dateOrder:A']);
    assert.deepEqual(days(mixed, { 'dateOrder:A': 'Month first' }), [['2026-03-14'], []]);
});

test('a two-digit year that may come first is asked about', () => {
    assert.deepEqual(days(['26/03/14', '26/03/15']), [
        ['2026-03-14', '2026-03-15'],
        ['dateOrder:A'],
    ]);
});

test("a zoned timestamp falls on each athlete's own day, and an unzoned one stays as written", () => {
    const { logs } = readTeam(
        'name,date,rpe,minutes\nMaya Okafor,2026-03-16T23:30Z,5,60\n' +
            'Tom Berg,2026-03-16T23:30Z,5,60\nMaya Okafor,2026-03-16 23:30,5,60',
    );
    assert.deepEqual(pluck(logs, 'date'), ['2026-03-17', '2026-03-16', '2026-03-16']);
});

test('dates saved as midnight UTC move to the day before only if the user says so', () => {
    const [inOslo, inLosAngeles] = TEAM;
    const midnight = ['2026-03-16T00:00:00.000Z'];
    assert.deepEqual(days(midnight, {}, inOslo), [['2026-03-16'], []]);
    assert.deepEqual(days(midnight, {}, inLosAngeles), [['2026-03-16'], ['midnight:A']]);
    assert.deepEqual(
        days(midnight, { 'midnight:A': "The date in the athlete's time zone" }, inLosAngeles),
        [['2026-03-15'], []],
    );
});

test('dates run from 1950 to tomorrow', () => {
    const { logs, skipped } = readOwn(
        sessionsOn(['1949-12-31', '1950-01-01', '2026-12-21', '2026-12-22']),
    );
    assert.deepEqual(pluck(logs, 'line'), [3, 4]);
    assert.deepEqual(pluck(skipped, 'reason'), [
        'Date "1949-12-31" is before 1950-01-01.',
        'Date "2026-12-22" is in the future.',
    ]);
});
