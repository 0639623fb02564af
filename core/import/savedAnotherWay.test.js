import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import moment from 'moment';
import { addDays } from '../days.js';
import { asked, pick, readTeam, SEEDED, TEAM } from './test/reading.js';

const HEADERS = [
    'Athlete name',
    'Session date',
    'Sleep quality',
    'Energy',
    'Muscle soreness (5 = none)',
    'Mood',
    'Hours of sleep',
    'Notes',
    'Session RPE',
    'Duration (min)',
];

const wordsIn = (header) => header.toLowerCase().match(/\w+/g);
const clock = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
const between = (min, max) => fc.integer({ min, max });

const entries = fc.uniqueArray(
    fc.record({
        athlete: fc.constantFrom(...TEAM),
        date: between(0, 700).map((days) => addDays('2025-01-01', days)),
        ratings: fc.tuple(between(1, 5), between(1, 5), between(1, 5), between(1, 5)),
        hoursSlept: between(12, 48).map((quarters) => quarters / 4),
        notes: fc.constantFrom(null, 'fine', 'tight; sore, "ok"', 'two\nlines'),
        rpe: between(1, 10),
        minutes: between(5, 600),
    }),
    { minLength: 1, maxLength: 8, selector: ({ athlete, date }) => athlete.id + date },
);

const styles = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
    bom: fc.boolean(),
    quoted: fc.boolean(),
    title: fc.constantFrom(
        [],
        [['Wellness, RPE and minutes'], []],
        [[], ['Exported', '2026-12-01']],
    ),
    order: fc.shuffledSubarray([...HEADERS.keys()], { minLength: HEADERS.length }),
    header: fc.constantFrom(
        (text) => text,
        (text) => ` ${text.toUpperCase()} `,
        (text) => wordsIn(text).join('_'),
        (text) =>
            wordsIn(text)
                .join(' ')
                .replace(/ (.)/g, (_, letter) => letter.toUpperCase()),
    ),
    name: fc.constantFrom(
        (text) => text,
        (text) => `  ${text.toUpperCase().normalize('NFD')}`,
        (text) => text.split(' ').reverse().join(', '),
    ),
    date: fc.constantFrom(
        'YYYY-MM-DD',
        'D/M/YYYY',
        'M/D/YYYY h:mm A',
        'DD.MM.YY',
        'MM-DD-YY',
        'D-MMM-YY',
        'dddd, MMMM Do YYYY',
    ),
    hours: fc.constantFrom(
        String,
        (hours) => hours.toFixed(2).replace('.', ','),
        (hours) => clock(hours * 60),
    ),
    minutes: fc.constantFrom(
        String,
        (count) => `${clock(count)}:00`,
        (count) => `${clock(count).replace(':', 'h ')}m`,
    ),
});

const save = (rows, { title, order, header, name, date, hours, minutes, ...options }) => {
    const cells = rows.map((row) => [
        name(row.athlete.displayName),
        moment.utc(row.date).format(date),
        ...row.ratings,
        hours(row.hoursSlept),
        row.notes,
        row.rpe,
        minutes(row.minutes),
    ]);
    const table = [HEADERS.map(header), ...cells].map((row) => order.map((index) => row[index]));
    return stringify([...title, ...table], { ...options, quote_record_delimiter: true });
};

test('a file saved another ordinary way gives the same rows, at most after a question on dates', () => {
    const property = fc.property(entries, styles, (rows, style) => {
        const text = save(rows, style);
        const dateQuestions = asked(readTeam(text)).filter((key) => key.startsWith('dateOrder'));
        const truth = style.date.startsWith('D') ? 'Day first' : 'Month first';
        const read = readTeam(text, Object.fromEntries(dateQuestions.map((key) => [key, truth])));

        assert.deepEqual([read.questions, read.skipped], [[], []]);
        assert.deepEqual(
            pick(
                read.checkIns,
                'athleteId',
                'date',
                'sleep',
                'energy',
                'soreness',
                'mood',
                'hoursSlept',
                'notes',
            ),
            rows.map((row) => [
                row.athlete.id,
                row.date,
                ...row.ratings,
                row.hoursSlept,
                row.notes,
            ]),
        );
        assert.deepEqual(
            pick(read.logs, 'date', 'rpe', 'minutes'),
            pick(rows, 'date', 'rpe', 'minutes'),
        );
    });
    fc.assert(property, SEEDED);
});
