import * as z from 'zod';
import { dayInUtc, MS_PER_DAY } from '../days.js';
import { LIMITS, RANGES } from '../limits.js';
import { SESSION_TYPES } from '../load.js';
import { NO_MARK_STATUSES } from '../personalRecords.js';
import { LARGEST_MARK } from '../marks.js';
import { BODY_AREAS, BODY_SIDES } from '../pain.js';
import { CHECK_IN_KINDS } from '../readiness.js';
import {
    dateField,
    decimalNumber,
    fieldsOf,
    freeText,
    idField,
    listOf,
    oneOf,
    requiredText,
    shortText,
    timeField,
    wholeNumber,
} from './fields.js';
import { journalBody } from './journalBody.js';

export const exerciseSchema = fieldsOf({
    name: requiredText('Name the exercise.'),
    sets: wholeNumber(RANGES.sets).nullish(),
    reps: shortText().nullish(),
    load: shortText().nullish(),
    restSec: wholeNumber(RANGES.restSeconds).nullish(),
    notes: freeText().nullish(),
});

const exercises = listOf(exerciseSchema, LIMITS.exercises, 'exercises');
const wellnessItem = wholeNumber(RANGES.wellnessItem);

const schemasWith = (date) => ({
    'check-ins': fieldsOf({
        date,
        kind: oneOf(CHECK_IN_KINDS),
        sleep: wellnessItem,
        energy: wellnessItem,
        soreness: wellnessItem,
        mood: wellnessItem,
        hoursSlept: decimalNumber(RANGES.hoursSlept).nullish(),
        notes: freeText().nullish(),
        ill: z.boolean('Give true or false.').nullish(),
        painArea: oneOf(BODY_AREAS).nullish(),
        painSide: oneOf(BODY_SIDES).nullish(),
        source: oneOf(['phone', 'watch']).nullish(),
    }),
    logs: fieldsOf({
        date,
        type: oneOf(SESSION_TYPES),
        minutes: wholeNumber(RANGES.minutes),
        rpe: wholeNumber(RANGES.rpe),
        assignmentId: idField.nullish(),
        exercises: exercises.nullish(),
    }),
    results: fieldsOf({
        date,
        event: requiredText('Name the event.'),
        unit: requiredText('Choose a unit.'),
        betterIs: oneOf(['higher', 'lower']),
        value: decimalNumber({ min: -LARGEST_MARK, max: LARGEST_MARK }).nullish(),
        status: oneOf(NO_MARK_STATUSES).nullish(),
        entryId: idField.nullish(),
    }).refine(({ value, status }) => (value == null) !== (status == null), {
        path: ['value'],
        error: 'Give either a mark or a status such as DNF.',
    }),
    'journal-entries': fieldsOf({
        date,
        body: journalBody,
        tags: listOf(requiredText('A tag needs a name.'), LIMITS.tags, 'tags'),
    }),
    'timer-presets': fieldsOf({
        label: requiredText('Name the preset.'),
        seconds: wholeNumber(RANGES.timerSeconds),
    }),
    'rest-days': fieldsOf({ date }),
    templates: fieldsOf({ name: requiredText('Name the session.'), exercises }),
    assignments: fieldsOf({ status: oneOf(['assigned', 'skipped']) }),
});

/** Tomorrow in UTC is already today in the zones furthest east. */
export const latestRecordDate = (now) => dayInUtc(now + MS_PER_DAY);

let built = {};

// The latest allowed date moves once a day, and so the schemas are built once a day.
const schemasAt = (now) => {
    const latest = latestRecordDate(now);
    if (built.latest !== latest) {
        const date = dateField.refine((day) => day <= latest, "That date hasn't come yet.");
        const fields = schemasWith(date);
        const writes = Object.entries(fields).map(([collection, schema]) => [
            collection,
            schema.safeExtend({ updatedAt: timeField }),
        ]);
        built = { latest, fields, writes: Object.fromEntries(writes) };
    }
    return built;
};

/** A record's own fields, as a form collects them. */
export const recordSchema = (collection, now) => schemasAt(now).fields[collection];

/** The fields and `updatedAt`, as the API takes them. */
export const writeSchema = (collection, now) => schemasAt(now).writes[collection];

export const deleteQuery = fieldsOf({ updatedAt: timeField });

export const listQuery = fieldsOf({ cursor: shortText().optional() });
