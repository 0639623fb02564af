import { daysBetween } from '../days.js';
import { RANGES } from '../limits.js';
import { PLAN_LIMITS } from '../plans.js';
import { dateField, fieldsOf, freeText, idField, listOf, wholeNumber } from './fields.js';

const WEEKS = { min: 1, max: 12 };
const LONGEST_LIST_DAYS = 366;

const perAthlete = (item) => listOf(item, PLAN_LIMITS.elite.athletes, 'athletes');

/** What a coach asks of a session, or of one athlete in it. */
export const effortSchema = fieldsOf({
    plannedRpe: wholeNumber(RANGES.rpe),
    plannedMinutes: wholeNumber(RANGES.minutes),
    note: freeText().nullish(),
});

/** The form's part of an assignment. `weeks` counts the first one too. */
export const sessionDraftSchema = effortSchema.extend({
    templateId: idField,
    date: dateField,
    weeks: wholeNumber(WEEKS).default(1),
});

const batchFields = sessionDraftSchema.extend({
    id: idField,
    teamId: idField.nullish(),
    athleteIds: perAthlete(idField).min(1, 'Choose at least one athlete.').nullish(),
    adjustments: perAthlete(effortSchema.partial().extend({ athleteId: idField })).default([]),
});

const forSomebody = (schema) =>
    schema.refine(({ teamId, athleteIds }) => teamId ?? athleteIds, {
        path: ['athleteIds'],
        error: 'Give a team or a list of athletes.',
    });

export const assignmentSchema = forSomebody(batchFields);

/** A draft has an impact before it has a template. */
export const impactSchema = forSomebody(batchFields.partial({ id: true, templateId: true }));

/** The day that a session moves to, or any day of the week that a copy fills. */
export const targetDaySchema = fieldsOf({ date: dateField });

export const assignmentsQuery = fieldsOf({ from: dateField, to: dateField })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'End on or after the start.' })
    .refine(({ from, to }) => daysBetween(from, to) < LONGEST_LIST_DAYS, {
        path: ['to'],
        error: `Ask for at most ${LONGEST_LIST_DAYS} days.`,
    });
