import { isLive, isoTime } from '@plimsoll/core';
import { requireRoom } from '../planLimits.js';

export const templateConsequences = {
    isAlone: ({ record }) => !isLive(record),

    before: async (db, { ownerId, stored, record, now }) => {
        if (!isLive(record)) return record;
        await requireRoom(db, ownerId, 'templates', [record.id], now);
        // Age decides which templates a downgrade keeps, so the server's clock sets it.
        return isLive(stored) ? record : { ...record, createdAt: isoTime(now) };
    },
};
