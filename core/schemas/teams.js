import { fieldsOf, idField, oneOf, requiredText } from './fields.js';

/** Without 0, O, 1, I and L, nor the pairs 2 and Z, 5 and S, 8 and B, U and V. */
export const INVITE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const INVITE_CODE_LENGTH = 8;

export const AVAILABILITIES = ['available', 'modified', 'out'];

export const formatInviteCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

export const inviteSchema = fieldsOf({
    code: requiredText('Enter the invite code.')
        .transform((typed) => typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
        .refine((code) => /^[A-Z\d]+$/.test(code), 'A code has only letters and digits.'),
});

export const teamSchema = fieldsOf({ name: requiredText('Name the team.') });

export const memberParams = fieldsOf({ id: idField, athleteId: idField });

export const memberChangeSchema = fieldsOf({
    status: oneOf(['removed']).optional(),
    availability: oneOf(AVAILABILITIES).optional(),
}).refine(({ status, availability }) => status ?? availability, {
    path: ['status'],
    error: 'Give a status or an availability.',
});
