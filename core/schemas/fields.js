// Each input's rule and message, shared by the forms and the server.
import * as z from 'zod';
import { isDay, isoTime } from '../days.js';
import { LIMITS } from '../limits.js';
import { isStorableText } from '../text.js';

const LATEST_DATE = '2099-12-31';
const DATE_EXAMPLE = 'Enter a real date, such as 2027-01-31.';
const TIME_EXAMPLE = 'Give a time such as 2027-01-31T07:30:00Z.';

const boundedText = (string, max) =>
    string
        .max(max, { error: `Use at most ${max.toLocaleString('en')} characters.`, abort: true })
        .refine(isStorableText, 'Remove the characters that are not text.');

export const freeText = (max = LIMITS.notes) => boundedText(z.string('Enter text.'), max);

export const shortText = (missing = 'Enter text.') =>
    boundedText(z.string(missing).trim(), LIMITS.name).regex(
        /^[^\r\n]*$/,
        'Keep this to one line.',
    );

export const requiredText = (missing) => shortText(missing).min(1, missing);

export const wholeNumber = ({ min, max }) => {
    const message = `Enter a whole number from ${min} to ${max}.`;
    return z.int(message).min(min, message).max(max, message);
};

export const decimalNumber = ({ min, max }) => {
    const message = `Enter a number from ${min} to ${max}.`;
    return z.number(message).min(min, message).max(max, message);
};

export const oneOf = (options) => z.enum(options, `Choose one of: ${options.join(', ')}.`);

export const listOf = (item, max, noun) =>
    z.array(item, `Give a list of ${noun}.`).max(max, `Use at most ${max} ${noun}.`);

export const fieldsOf = (shape) => z.object(shape, 'Send a JSON object.');

export const idField = z.guid('Give a UUID.').toLowerCase();

export const dateField = z
    .string(DATE_EXAMPLE)
    .refine(isDay, { error: DATE_EXAMPLE, abort: true })
    .refine(
        (date) => date >= LIMITS.earliestDate && date <= LATEST_DATE,
        'Enter a date from 1950 to 2099.',
    )
    .meta({ format: 'date' });

export const timeField = z.iso
    .datetime({ offset: true, error: TIME_EXAMPLE })
    .refine((time) => Date.parse(time) >= 0 && time < '9999', TIME_EXAMPLE)
    .transform(isoTime);

export const idParams = fieldsOf({ id: idField });

export const dateQuery = fieldsOf({ date: dateField.optional() });
