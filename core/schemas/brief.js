import * as z from 'zod';
import { BODY_AREAS, BODY_SIDES } from '../pain.js';
import { dateField, fieldsOf, freeText, idField, listOf, oneOf } from './fields.js';

const REPLY_LENGTH = 280;

const MOST_SEEN_AT_ONCE = 5000;

// The pain or illness that the coach had on screen.
const report = fieldsOf({
    ill: z.boolean('Give true or false.').nullish(),
    painArea: oneOf(BODY_AREAS).nullish(),
    painSide: oneOf(BODY_SIDES).nullish(),
}).nullish();

const reply = z
    .string('Write a reply.')
    .trim()
    .pipe(freeText(REPLY_LENGTH).min(1, 'Write a reply.'));

export const replySchema = fieldsOf({ reply });

/** A reply that is left out stays as it is, and null withdraws it. */
export const responseSchema = fieldsOf({ report, reply: reply.nullish() });

export const responseParams = fieldsOf({ id: idField, checkInId: idField });

export const responsesQuery = fieldsOf({ month: dateField.optional() });

export const seenSchema = fieldsOf({
    checkIns: listOf(
        fieldsOf({ athleteId: idField, checkInId: idField, report }),
        MOST_SEEN_AT_ONCE,
        'check-ins',
    ),
});
