import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
    defaultBetterIs,
    formatMark,
    likelyUnit,
    MARK_UNITS,
    markExamples,
    markText,
    parseMark,
} from './marks.js';
import { recordSchema } from './schemas/records.js';

const UNITS = [...MARK_UNITS, 'W', 'km/h', 'constructor'];

const READINGS = [
    ['s', 10.85, ['10.85', '10,85', '10.85 s', ' 10.85SEC ', '10"85', '10”85', '10s85', '0:10.85']],
    ['s', 10.85, ['10.85 PB', '10.85Q', '10.85w', '10.85 (+1.2)', '10,85 (-0,4 m/s) SB']],
    ['s', 10.853, ['10,853']],
    ['s', 245.32, ['4:05.32', '4:05,32', '04:05.32', '4.05,32', `4'05"32`, "4’05''32", '4m 5.32s']],
    ['s', 245, ['4:05', '4:05 min', '4 min 05', "4'05", '245']],
    ['s', 8781, ['2:26:21', '2h26:21', '2h 26m 21s', `2h26'21"`, '146:21', '2:26:21 h']],
    ['s', 8760, ['2h26', '2:26 h', '2 h 26 min']],
    ['m', 7.45, ['7.45m', '7,45', '7.45 M', '7m45', '7,45 metres', '7.45m (+0.8)']],
    ['m', 3200, ['3200', '3 200', '3,200.0']],
    [
        'in',
        255.5,
        ['21-03.5', `21' 3.5"`, '21’3,5”', '21–3½', `21' 3 1/2"`, '21 ft 3.5 in', '255.5'],
    ],
    ['in', 252, ["21'", '21-0', `21'-0"`]],
    ['points', 7291, ['7291', '7,291', '7 291', '7291 pts']],
    ['points', 14.233, ['14.233']],
    ['points', 9.85, ['9,85']],
    ['lb', 1005, ['1,005 lbs']],
    ['cm', -3, ['-3', '−3 cm']],
    ['kW', 1.2, ['1.2 kW', '1,2kw']],
    ...['kg', 'lb', 'cm', 'reps', 'laps'].map((unit) => [unit, 102.5, ['102,5', `102.5 ${unit}`]]),
];

test('a mark reads the same however an athlete writes it', () => {
    for (const [unit, value, spellings] of READINGS)
        for (const text of spellings) assert.deepEqual(parseMark(text, unit), { value }, text);
});

test("a results sheet's codes are a status in any unit, case and spelling", () => {
    const codes = {
        DNF: 'DNF',
        dns: 'DNS',
        DQ: 'DQ',
        NH: 'NH',
        'd.n.f.': 'DNF',
        dsq: 'DQ',
        x: 'FOUL',
    };
    for (const unit of UNITS)
        for (const [text, status] of Object.entries(codes))
            assert.deepEqual(parseMark(text, unit), { status });
});

test('what is not a mark gets an example that is one', () => {
    const wrong = {
        s: ['0', '0:00', '-10.85', '4:5', '1:60:00', '4.05.32', '7.45 m', '10.8h', '1e3', '10 85'],
        m: ['-7.45', '745 cm', '7 45'],
        in: ['21-13', '21-', "'"],
        kg: ['225 lb', '9999999999'],
    };
    for (const unit of UNITS) {
        const [example] = markExamples(unit);
        assert.ok(parseMark(example, unit).value > 0);
        for (const text of [
            '4:75',
            '1.2.3',
            'fast',
            '',
            ' ',
            'PB',
            ...(MARK_UNITS.includes(unit) ? (wrong[unit] ?? []) : []),
        ])
            assert.ok(parseMark(text, unit).error?.includes(example), `${text} in ${unit}`);
    }
});

test('a comma that could be thousands or decimals is asked about', () => {
    assert.match(parseMark('3,200', 'm').error, /3200 or 3\.2\./);
    assert.deepEqual(parseMark('0,125', 'kg'), { value: 0.125 });
});

test('a mark is shown in its usual form', () => {
    const shown = [
        [10.85, 's', '10.85 s'],
        [11, 's', '11.00 s'],
        [245.3, 's', '4:05.30'],
        [59.9999999, 's', '1:00'],
        [8781, 's', '2:26:21'],
        [7.4, 'm', '7.40 m'],
        [255.5, 'in', `21' 3.5"`],
        [252, 'in', `21' 0"`],
        [102.5, 'kg', '102.5 kg'],
        [7291, 'points', '7291 points'],
    ];
    for (const [value, unit, text] of shown) assert.equal(formatMark({ value, unit }), text);
    assert.equal(formatMark({ value: null, status: 'DNF', unit: 's' }), 'DNF');
});

test('only a time is better when lower, and an event suggests its unit', () => {
    assert.deepEqual(
        [...UNITS, 'Seconds'].filter((unit) => defaultBetterIs(unit) === 'lower'),
        ['s', 'Seconds'],
    );
    assert.deepEqual(
        [
            '100 m',
            'Long jump',
            'Vertical jump',
            'Bench press',
            'Press-ups',
            'Decathlon',
            'Triathlon',
        ].map(likelyUnit),
        ['s', 'm', 'cm', 'kg', 'reps', 'points', 's'],
    );
});

test('any mark that is shown reads back as the same value', () => {
    const thousandths = fc.oneof(fc.integer({ min: 1, max: 200_000 }), fc.integer({ min: 1 }));
    const property = fc.property(fc.constantFrom(...UNITS), thousandths, (unit, count) => {
        const value = count / 1000;
        for (const write of [markText, formatMark])
            assert.deepEqual(parseMark(write({ value, unit }), unit), { value });
    });
    fc.assert(property, { seed: 3, numRuns: 5000 });
});

test('any text is an error, or a mark that the server takes and that saving again keeps', () => {
    const schema = recordSchema('results', Date.parse('2027-01-12'));
    const keys = fc.constantFrom(...`00112345679.,:-'" hms½`, 'dnf', 'pb', 'ft', '9'.repeat(30));
    const typed = fc.oneof(fc.string({ unit: keys, maxLength: 8 }), fc.string({ unit: 'binary' }));
    let marks = 0;
    const property = fc.property(fc.constantFrom(...UNITS), typed, (unit, text) => {
        const mark = parseMark(text, unit);
        assert.equal(Object.keys(mark).length, 1);
        if (mark.error) return;
        marks += 1;
        schema.parse({ date: '2027-01-12', event: 'Test', unit, betterIs: 'lower', ...mark });
        assert.deepEqual(parseMark(markText({ ...mark, unit }), unit), mark);
    });
    fc.assert(property, { seed: 4, numRuns: 20_000 });
    assert.ok(marks > 500);
});
