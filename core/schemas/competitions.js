import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { parseMark, standardUnit } from '../marks.js';
import { PLAN_LIMITS } from '../plans.js';
import {
    dateField,
    fieldsOf,
    idField,
    listOf,
    oneOf,
    requiredText,
    shortText,
    timeField,
    wholeNumber,
} from './fields.js';
import { recordSchema } from './records.js';

export const COMPETITION_LIMITS = { events: 100, entries: 1500 };

const optionalText = shortText()
    .nullable()
    .transform((text) => text || null)
    .optional();

const measured = {
    event: requiredText('Name the event.'),
    unit: requiredText('Name the unit.').overwrite(standardUnit),
    betterIs: oneOf(['higher', 'lower']),
};

/** The athlete's form, whose typed `mark` becomes a value or a status. */
export const resultFormSchema = (now) => {
    const { date, entryId } = recordSchema('results', now).shape;
    return fieldsOf({ ...measured, date, entryId, mark: z.string() })
        .superRefine(({ mark, unit }, context) => {
            const { error } = parseMark(mark, unit);
            if (error) context.addIssue({ code: 'custom', path: ['mark'], message: error });
        })
        .transform(({ mark, ...fields }) => ({ ...fields, ...parseMark(mark, fields.unit) }));
};

export const competitionSchema = fieldsOf({
    teamId: idField,
    name: requiredText('Name the competition.'),
    date: dateField,
    location: optionalText,
});

export const competitionsQuery = fieldsOf({
    teamId: idField.optional(),
    from: dateField.optional(),
    to: dateField.optional(),
    limit: z
        .string()
        .transform(Number)
        .pipe(wholeNumber({ min: 1, max: LIMITS.pageSize }))
        .optional(),
});

export const entriesQuery = fieldsOf({ from: dateField.optional() });

export const eventParams = fieldsOf({ id: idField, eventId: idField });

export const eventSchema = fieldsOf({
    ...measured,
    round: optionalText,
    athleteIds: listOf(idField, PLAN_LIMITS.elite.athletes, 'athletes'),
});

/** `unit` is the one that the mark was typed in. */
export const entryResultSchema = (now) => {
    const { value, status, unit } = recordSchema('results', now).shape;
    return fieldsOf({ value, status, unit: unit.optional(), updatedAt: timeField }).refine(
        (mark) => (mark.value == null) !== (mark.status == null),
        { path: ['value'], error: 'Give either a mark or a status such as DNF.' },
    );
};
