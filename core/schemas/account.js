import * as z from 'zod';
import { isTimeZone } from '../days.js';
import { fieldsOf, freeText, idField, listOf, oneOf, requiredText } from './fields.js';

export const ROLES = ['athlete', 'coach'];
export const SIGN_IN_PLATFORMS = ['apple', 'google'];
export const CODE_LENGTH = 6;

/** What the server can send to each role. `email` allows mail when no push can be sent. */
export const NOTIFICATION_KINDS = {
    athlete: ['sessions', 'replies', 'coachReminders', 'email'],
    coach: ['alerts', 'painReports', 'email'],
};

const forEveryKind = (value) =>
    Object.fromEntries(
        Object.values(NOTIFICATION_KINDS)
            .flat()
            .map((kind) => [kind, value]),
    );

export const DEFAULT_NOTIFICATIONS = forEveryKind(true);

export const STARTING_PRESETS = [
    { label: 'Short', seconds: 60 },
    { label: 'Medium', seconds: 90 },
    { label: 'Long', seconds: 120 },
];

const EMAIL_EXAMPLE = 'Enter an email address, such as ada@example.com.';
const PHONE_EXAMPLE = 'Enter a number with its country code, such as +47 912 34 567.';
const CODE_EXAMPLE = `Enter the ${CODE_LENGTH} digits of the code.`;
const ZONE_EXAMPLE = 'Give a time zone such as Europe/Oslo.';

export const emailField = z
    .string(EMAIL_EXAMPLE)
    .trim()
    .toLowerCase()
    .max(254, EMAIL_EXAMPLE)
    .pipe(z.email(EMAIL_EXAMPLE));

// A number copied from a contact card brings its own hyphens, and unseen direction marks.
export const phoneField = z
    .string(PHONE_EXAMPLE)
    .max(40, PHONE_EXAMPLE)
    .transform((typed) =>
        typed.replace(/\(0\)|[\s().\u2010-\u2015\u202a-\u202e-]/g, '').replace(/^00/, '+'),
    )
    .pipe(z.e164(PHONE_EXAMPLE));

export const codeRequestSchema = fieldsOf({
    email: emailField.optional(),
    phone: phoneField.optional(),
}).refine(({ email, phone }) => !email !== !phone, {
    path: ['email'],
    error: 'Give either an email address or a phone number.',
});

export const signInSchema = fieldsOf({
    requestId: idField.optional(),
    code: z
        .string(CODE_EXAMPLE)
        .transform((typed) => typed.replace(/[\s-]/g, ''))
        .pipe(z.string().length(CODE_LENGTH, CODE_EXAMPLE).regex(/^\d+$/, CODE_EXAMPLE))
        .optional(),
    platform: oneOf(SIGN_IN_PLATFORMS).optional(),
    idToken: freeText(8192).optional(),
}).refine(
    (body) => Boolean(body.requestId && body.code) !== Boolean(body.platform && body.idToken),
    {
        path: ['code'],
        error: 'Give either requestId and code, or platform and idToken.',
    },
);

export const profileSchema = fieldsOf({
    displayName: requiredText('Enter your name.'),
    sport: requiredText('Enter your sport.'),
    roles: listOf(oneOf(ROLES), ROLES.length, 'roles')
        .min(1, 'Choose a role.')
        .transform((roles) => ROLES.filter((role) => roles.includes(role))),
});

/** A field that is left out keeps its value. */
export const accountSchema = profileSchema
    .extend({
        timeZone: requiredText(ZONE_EXAMPLE).refine(isTimeZone, ZONE_EXAMPLE),
        notifications: fieldsOf(forEveryKind(z.boolean('Give true or false.').optional())),
    })
    .partial();

export const pushTokenSchema = fieldsOf({
    token: freeText(4096).min(1, 'Give the token.'),
    platform: requiredText('Name the platform.'),
});
