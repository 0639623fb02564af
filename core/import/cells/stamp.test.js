import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment';
import { isDay } from '../../days.js';
import { SEEDED } from '../test/reading.js';
import { createStampParser, instantOf } from './stamp.js';

const parseStamp = createStampParser();

test('the usual spellings of a date all read as that date', () => {
    const spellings = [
        '2026-03-16',
        '2026/3/16',
        '20260316',
        '16.03.2026',
        '16. 3. 2026.',
        '16.03.26',
        '16-Mar-26',
        '16MAR2026',
        'March 16th, 2026',
        'Mon 16/03/2026',
        '16. März 2026',
        'lundi 16 mars 2026',
        '16 de marzo de 2026',
        '2026年3月16日',
        '２０２６-０３-１６',
        '46097',
        '46097,75',
        "'2026-03-16",
        '="2026-03-16"',
        '16.03.2026 07.05.11',
        '16.03.2026 kl. 07.05',
        'Mar 16, 2026 at 7:05\u202fPM',
        '16/03/2026, 12:00 a.m.',
        '20260316T070511',
    ];
    for (const text of spellings) assert.equal(parseStamp(text)?.days.dayFirst, '2026-03-16', text);
});

test('the usual spellings of a zone all give the same instant', () => {
    const spellings = [
        '2026-03-16T19:05:00.120Z',
        '2026-03-16 20:05:00+01',
        '2026/03/17 12:35:00 AM GMT+5:30',
        '2026/03/16 3:05:00 PM EDT',
        'Mon Mar 16 2026 12:05:00 GMT-0700 (Pacific Daylight Time)',
        'Mon, 16 Mar 2026 19:05:00 GMT',
        '1773687900',
        '1773687900000',
    ];
    for (const text of spellings) {
        const stamp = parseStamp(text);
        assert.notEqual(stamp.offset, null, text);
        assert.equal(instantOf(stamp.days.dayFirst, stamp), Date.UTC(2026, 2, 16, 19, 5), text);
    }
});

test('what is not a whole, real date is not read as one', () => {
    const wrong = [
        '',
        '16 March',
        '16/03',
        'March 2026',
        '2026-02-30',
        '2026-16-03',
        'Oct 7:15',
        '1:15:00',
        '2026-03-16 25:00',
        'week 3 4 26',
        '16/03/202',
        '420',
        '16/03 07.05',
    ];
    for (const text of wrong) assert.equal(parseStamp(text), null, text);
});

test('any instant, written at any offset, reads back as that instant', () => {
    const formats = fc.constantFrom(
        'YYYY-MM-DDTHH:mm:ssZ',
        'D/M/YYYY h:mm:ss a ZZ',
        'ddd, D MMM YYYY H:mm:ss [GMT]Z',
    );
    const property = fc.property(
        fc.nat(2e9),
        fc.integer({ min: -24, max: 28 }),
        formats,
        (seconds, halves, format) => {
            const stamp = parseStamp(
                moment
                    .unix(seconds)
                    .utcOffset(halves * 30)
                    .format(format),
            );
            assert.equal(instantOf(stamp.days.dayFirst, stamp), seconds * 1000);
        },
    );
    fc.assert(property, SEEDED);
});

test('any jumble of date parts gives real days or nothing', () => {
    const number = fc.oneof(
        fc.nat(35),
        fc.nat(9999),
        fc.constantFrom('02', '00', 'mar', 'pm', 'Z', ''),
    );
    const parts = fc.array(fc.tuple(number, fc.constantFrom(...'/.-: T+,', '')), { maxLength: 7 });
    const property = fc.property(parts, (pieces) => {
        const days = Object.values(parseStamp(pieces.flat().join(''))?.days ?? {});
        assert.ok(days.every((day) => day === null || isDay(day)));
    });
    fc.assert(property, { ...SEEDED, numRuns: 3000 });
});
