import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../test/reading.js';
import { parseDuration } from './duration.js';

test('a length that names its units reads as minutes', () => {
    const spellings = [
        '1:30:00',
        '01.30.00',
        '1h 30m',
        '1h30',
        '1 hr, 30 mins',
        '1 hour and 30 minutes',
        '1,5 h',
        '1½ hours',
        "90'",
        '90 min.',
        '5400s',
        'PT1H30M',
        '1:30 h',
        '90:00 min',
        '1 t 30 min',
    ];
    for (const text of spellings) assert.deepEqual(parseDuration(text), { minutes: 90 }, text);
});

test('a bare number or a two-part time is left for its column to explain', () => {
    assert.deepEqual(parseDuration('1,25'), { number: 1.25 });
    assert.deepEqual(parseDuration('1:15'), { clock: 1.25 });
});

test('ranges, distances and times of day are not lengths', () => {
    for (const text of [
        '',
        'h',
        '60-75',
        '1:75',
        '5 km',
        '2x45',
        '7:30 PM',
        'about 60',
        '1.2.3',
        '1 ½ h',
    ]) {
        assert.equal(parseDuration(text), null, text);
    }
});

test('any length reads back from each of its spellings', () => {
    const property = fc.property(fc.nat(12), fc.nat(59), fc.nat(59), (h, m, s) => {
        const [mm, ss] = [m, s].map((part) => String(part).padStart(2, '0'));
        for (const text of [
            `${h}:${mm}:${ss}`,
            `${h}h${m}m${s}s`,
            `${h} Hours ${m} Min ${s} Sec`,
            `PT${h}H${m}M${s}S`,
        ]) {
            assert.equal(Math.round(parseDuration(text).minutes * 60), h * 3600 + m * 60 + s, text);
        }
    });
    fc.assert(property, SEEDED);
});

test('any jumble of digits and units gives one finite figure or nothing', () => {
    const unit = fc.constantFrom(..."0159:., hms-e'", 'min', 'pt', '30');
    const property = fc.property(fc.string({ unit, maxLength: 8 }), (text) => {
        const figures = Object.values(parseDuration(text) ?? {});
        assert.ok(figures.length <= 1 && figures.every(Number.isFinite));
    });
    fc.assert(property, { ...SEEDED, numRuns: 3000 });
});
