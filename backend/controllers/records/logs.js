import { assignmentStatus, isLive } from '@plimsoll/core';
import { amendAssignment, isLogged } from '../../models/assignments.js';
import { collections } from '../../models/records.js';

const linkedIds = ({ stored, record }) =>
    new Set([stored?.assignmentId, record.assignmentId].filter(Boolean));

const findAssignment = async (db, ownerId, id) => {
    const { stored } = await collections.assignments.find(db, ownerId, id);
    return isLive(stored) ? stored : null;
};

export const logConsequences = {
    isAlone: (change) => linkedIds(change).size === 0,

    // The session was still done, though the coach may have cancelled it meanwhile.
    before: async (db, { ownerId, record }) =>
        record.assignmentId && !(await findAssignment(db, ownerId, record.assignmentId))
            ? { ...record, assignmentId: null }
            : record,

    after: async (db, change) => {
        for (const id of linkedIds(change)) {
            const assignment = await findAssignment(db, change.ownerId, id);
            if (!assignment) continue;
            const logged = await isLogged(db, assignment);
            await amendAssignment(db, assignment, {
                logged,
                status: assignmentStatus({ ...assignment, logged }),
            });
        }
    },
};
