import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment';
import {
    addDays,
    addMonths,
    dayFromNumber,
    dayInZone,
    dayOnDevice,
    daysBetween,
    isDay,
    isoTime,
    isTimeZone,
    lastDays,
    startOfMonth,
    startOfWeek,
    timeOnDevice,
} from './days.js';

// West of UTC and with clock changes, where a date read as local time goes wrong.
process.env.TZ = 'America/Los_Angeles';

test('adding days agrees with the calendar, and counting them undoes it', () => {
    const dates = fc.integer({ min: -7305, max: 47_000 }).map(dayFromNumber);
    fc.assert(
        fc.property(dates, fc.integer({ min: -800, max: 800 }), (date, count) => {
            const later = addDays(date, count);
            assert.equal(later, moment.utc(date).add(count, 'days').format('YYYY-MM-DD'));
            assert.equal(daysBetween(date, later), count);
        }),
        { seed: 1 },
    );
});

test('only a real day in ISO form is a day', () => {
    assert.ok(isDay('2028-02-29'));
    assert.deepEqual(
        ['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-2', '2027-01-02T00:00', ''].filter(
            isDay,
        ),
        [],
    );
});

test('a run of days ends on its date, oldest first', () => {
    assert.deepEqual(lastDays('2028-03-01', 3), ['2028-02-28', '2028-02-29', '2028-03-01']);
});

test('weeks start on Monday, and a shorter month keeps its last day', () => {
    assert.deepEqual(['2027-01-03', '2027-01-04'].map(startOfWeek), ['2026-12-28', '2027-01-04']);
    assert.equal(startOfMonth('2027-03-31'), '2027-03-01');
    assert.equal(addMonths('2027-01-31', 1), '2027-02-28');
});

test('00:30 on 1 January in Paris is still the old year in UTC and New York', () => {
    const time = Date.parse('2027-01-01T00:30:00+01:00');
    assert.deepEqual(
        ['Europe/Paris', 'UTC', 'America/New_York'].map((zone) => dayInZone(time, zone)),
        ['2027-01-01', '2026-12-31', '2026-12-31'],
    );
});

test("the device's day and 07:00 follow its zone across a clock change", () => {
    assert.equal(dayOnDevice(Date.parse('2027-06-13T03:00:00Z')), '2027-06-12');
    assert.equal(isoTime(timeOnDevice('2027-03-13', '07:00')), '2027-03-13T15:00:00.000Z');
    assert.equal(isoTime(timeOnDevice('2027-03-14', '07:00')), '2027-03-14T14:00:00.000Z');
});

test('a time zone is an IANA name, never an offset', () => {
    assert.deepEqual(['Europe/Oslo', 'UTC', '+01:00', 'Mars/Olympus', ''].filter(isTimeZone), [
        'Europe/Oslo',
        'UTC',
    ]);
});

test('a look-alike of a zone that is in use is no zone', () => {
    const real = ['Asia/Kolkata', 'Etc/GMT+5', 'America/Port-au-Prince', 'America/New_York'];
    assert.deepEqual([...real, 'Asia/\u212Aolkata'].filter(isTimeZone), real);
});
