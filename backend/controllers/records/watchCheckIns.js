import { PHONE_ONLY_FIELDS } from '@plimsoll/core';
import { putRecord } from './write.js';

const put = putRecord('check-ins');

/** A watch token writes as the watch, and never reads what only the phone asks for. */
export const putCheckIn = async (context, request) => {
    if (!request.session.isWatch) return put(context, request);
    const stored = await put(context, { ...request, body: { ...request.body, source: 'watch' } });
    return Object.fromEntries(
        Object.entries(stored).filter(([field]) => !PHONE_ONLY_FIELDS.includes(field)),
    );
};
