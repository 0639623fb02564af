import { isFreshReport } from '@plimsoll/core';
import { listMembershipsOf } from '../../models/memberships.js';
import { eraseResponsesTo } from '../../models/responses.js';
import { queueNotices } from '../notices.js';

export const checkInConsequences = {
    isAlone: ({ stored, record, now }) => !record.deleted && !isFreshReport(stored, record, now),

    after: async (db, { ownerId: athleteId, stored, record, now }) => {
        if (record.deleted) await eraseResponsesTo(db, athleteId, record.id);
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
