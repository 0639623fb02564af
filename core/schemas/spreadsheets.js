import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { dateField, fieldsOf, freeText, idField, oneOf, wholeNumber } from './fields.js';

const LONGEST_FILE_NAME = 255;
const MOST_CHOICES = 10_000;

export const EXPORT_KINDS = ['wellness', 'results', 'load'];

export const exportQuery = fieldsOf({
    kind: oneOf(EXPORT_KINDS),
    from: dateField.default(LIMITS.earliestDate),
    to: dateField.optional(),
}).refine(({ from, to }) => !to || from <= to, {
    path: ['to'],
    error: "The end can't be before the start.",
});

// Counted before they are checked: a large body has room for millions, which would take seconds.
const refuseTooMany = (choices, context) => {
    if (typeof choices === 'object' && Object.keys(choices).length > MOST_CHOICES)
        context.addIssue({ code: 'custom', message: 'Give at most 10,000 answers.' });
    return choices;
};

export const importSchema = fieldsOf({
    text: z.string("Give the file's text."),
    teamId: idField.nullish(),
    fileName: freeText(LONGEST_FILE_NAME).nullish(),
    choices: z
        .preprocess(
            refuseTooMany,
            z.record(z.string(), z.string("Answer with one of the question's options.")),
        )
        .nullish(),
});

/** `rows` cuts the preview's three long lists short. */
export const previewQuery = fieldsOf({
    rows: z.coerce
        .number('Give a number of rows.')
        .pipe(wholeNumber({ min: 0, max: LIMITS.importRows }))
        .optional(),
});
