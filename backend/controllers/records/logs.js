import { assignmentStatus, isLive } from '@plimsoll/core';
import { isLogged, storeProgress, unlinkLog } from '../../models/assignments.js';
import { collections } from '../../models/records.js';

const linkOf = (log) => log?.assignmentId ?? null;

const keepsItsLink = ({ stored, record }) => linkOf(stored) === linkOf(record);

const markLogged = (db, assignment, logged) =>
    storeProgress(db, {
        ...assignment,
        logged,
        status: assignmentStatus({ ...assignment, logged }),
    });

const settleFormerLink = async (db, change) => {
    const formerId = linkOf(change.stored);
    if (!formerId || keepsItsLink(change)) return;
    const { stored: former } = await collections.assignments.find(db, change.ownerId, formerId);
    if (isLive(former)) await markLogged(db, former, await isLogged(db, former));
};

export const logConsequences = {
    isAlone: keepsItsLink,

    after: async (db, change) => {
        const { ownerId: athleteId, record } = change;
        const id = linkOf(record);
        await settleFormerLink(db, change);
        if (!id || (await markLogged(db, { athleteId, id }, true))) return record;
        // The session was still done, though the coach has cancelled it meanwhile.
        await unlinkLog(db, record);
        return { ...record, assignmentId: null };
    },
};
