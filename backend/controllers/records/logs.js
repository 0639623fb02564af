import { assignmentStatus, isLive } from '@plimsoll/core';
import { isLogged, storeProgress } from '../../models/assignments.js';
import { collections } from '../../models/records.js';

const linkOf = (log) => log?.assignmentId ?? null;

const keepsItsLink = ({ stored, record }) => linkOf(stored) === linkOf(record);

const markLogged = (db, assignment, logged) =>
    storeProgress(db, {
        ...assignment,
        logged,
        status: assignmentStatus({ ...assignment, logged }),
    });

export const logConsequences = {
    isAlone: keepsItsLink,

    // The session was still done, though the coach may have cancelled it meanwhile.
    before: async (db, { ownerId: athleteId, record }) => {
        const id = linkOf(record);
        const isGone = id && !(await markLogged(db, { athleteId, id }, true));
        return isGone ? { ...record, assignmentId: null } : record;
    },

    after: async (db, change) => {
        const formerId = linkOf(change.stored);
        if (!formerId || keepsItsLink(change)) return;
        const { stored: former } = await collections.assignments.find(db, change.ownerId, formerId);
        if (isLive(former)) await markLogged(db, former, await isLogged(db, former));
    },
};
