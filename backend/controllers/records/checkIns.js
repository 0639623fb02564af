import { isFreshReport } from '@plimsoll/core';
import { listMembershipsOf } from '../../models/memberships.js';
import { queueNotices } from '../notices.js';

export const checkInConsequences = {
    isAlone: ({ stored, record, now }) => !isFreshReport(stored, record, now),

    after: async (db, { ownerId: athleteId, stored, record, now }) => {
        if (!isFreshReport(stored, record, now)) return;
        const coachIds = new Set(
            (await listMembershipsOf(db, athleteId)).map(({ coachId }) => coachId),
        );
        await queueNotices(
            db,
            [...coachIds].map((coachId) => ({ type: 'painReport', coachId, athleteId })),
        );
    },
};
