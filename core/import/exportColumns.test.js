import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { addDays } from '../days.js';
import { loadOf, SESSION_TYPES } from '../load.js';
import { BODY_AREAS, BODY_SIDES } from '../pain.js';
import { CHECK_IN_KINDS, readinessOf } from '../readiness.js';
import { memberLabels } from '../memberLabels.js';
import { EXPORT_CSV_OPTIONS, LOAD_EXPORT_COLUMNS, WELLNESS_EXPORT_COLUMNS } from './index.js';
import { member, readTeam, SEEDED } from './test/reading.js';

const NAMES = [
    'Zoë Müller',
    'Zoe Muller',
    '=1+1',
    "'=1+1",
    'Sam Lee',
    'Sam Lee',
    'Lee, Sam',
    '-',
    'N/A',
    '🏃',
    'Date',
    'Al "Ace" Ray',
];
const members = NAMES.map((name, index) => member(`athlete-${index}`, name));
const labels = memberLabels(members);

const between = (min, max) => fc.integer({ min, max });
const optional = (values) => fc.constantFrom(null, ...values);
const shared = {
    athleteId: fc.constantFrom(...labels.keys()),
    date: between(0, 28000).map((days) => addDays('1950-01-01', days)),
};

const checkIns = fc.uniqueArray(
    fc
        .record({
            ...shared,
            kind: fc.constantFrom(...CHECK_IN_KINDS),
            sleep: between(1, 5),
            energy: between(1, 5),
            soreness: between(1, 5),
            mood: between(1, 5),
            hoursSlept: fc.option(
                fc.oneof(
                    between(0, 1400).map((it) => it / 100),
                    fc.constantFrom(7.15, 7.45, 47 / 6),
                ),
            ),
            ill: optional([true, false]),
            painArea: optional(BODY_AREAS),
            painSide: optional(BODY_SIDES),
            notes: fc.option(
                fc.string({
                    unit: fc.constantFrom(...'\'"=+-@＝,;|\t\r\n .aé1🏃', 'n/a'),
                    minLength: 1,
                }),
            ),
        })
        .map((checkIn) => ({ ...checkIn, readiness: readinessOf(checkIn) })),
    { minLength: 1, selector: ({ athleteId, date, kind }) => athleteId + date + kind },
);

const logs = fc.array(
    fc
        .record({
            ...shared,
            type: fc.constantFrom(...SESSION_TYPES),
            minutes: between(1, 600),
            rpe: between(1, 10),
        })
        .map((log) => ({ ...log, load: loadOf(log) })),
    { minLength: 1 },
);

const comesBack = (columns) => (records) => {
    const named = records.map((record) => ({ ...record, athlete: labels.get(record.athleteId) }));
    const read = readTeam(stringify(named, { ...EXPORT_CSV_OPTIONS, columns }), {}, members);
    assert.deepEqual([read.questions, read.skipped], [[], []]);
    assert.deepEqual(
        [...read.checkIns, ...read.logs].map(({ line, athlete, ...record }) => record),
        records,
    );
};

test('our wellness export comes back unchanged, with no question', () => {
    fc.assert(fc.property(checkIns, comesBack(WELLNESS_EXPORT_COLUMNS)), SEEDED);
});

test('our load export comes back unchanged, with no question', () => {
    fc.assert(fc.property(logs, comesBack(LOAD_EXPORT_COLUMNS)), SEEDED);
});
