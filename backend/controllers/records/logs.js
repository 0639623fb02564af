import { assignmentStatus, dayInZone, isLive } from '@plimsoll/core';
import { findBatch } from '../../models/assignmentBatches.js';
import {
    isLogged,
    storeProgress,
    unlinkLog,
    withdrawAssignment,
} from '../../models/assignments.js';
import { findCoachedAthlete } from '../../models/coachings.js';
import { collections } from '../../models/records.js';
import { findUser } from '../../models/users.js';

const linkOf = (log) => log?.assignmentId ?? null;

const keepsItsLink = ({ stored, record }) => linkOf(stored) === linkOf(record);

const markLogged = (db, assignment, logged) =>
    storeProgress(db, {
        ...assignment,
        logged,
        status: assignmentStatus({ ...assignment, logged }),
    });

/** Whether only its log has kept it, through a cancellation or a parting from the coach. */
const isCalledOff = async (db, { athleteId, coachId, batchId, date }, now) => {
    if ((await findBatch(db, { coachId, id: batchId }))?.cancelled) return true;
    if (await findCoachedAthlete(db, coachId, athleteId)) return false;
    return date >= dayInZone(now, (await findUser(db, athleteId)).timeZone);
};

const settleFormerLink = async (db, change) => {
    const formerId = linkOf(change.stored);
    if (!formerId || keepsItsLink(change)) return;
    const { stored: former } = await collections.assignments.find(db, change.ownerId, formerId);
    if (!isLive(former) || (await isLogged(db, former))) return;
    if (await isCalledOff(db, former, change.now)) await withdrawAssignment(db, former);
    else await markLogged(db, former, false);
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
