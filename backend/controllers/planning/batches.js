import { notFound } from '@plimsoll/core';
import {
    cancelBatch,
    findBatch,
    listBatches,
    listCoachedAmong,
    listUndone,
    moveBatch,
} from '../../models/assignmentBatches.js';
import { listAssignmentsBy } from '../../models/assignments.js';
import { lockUsers } from '../../models/users.js';
import { requireRoom } from '../planLimits.js';
import { idsOf, requireRecipients, tellAthletes } from './recipients.js';

const holderIds = (holders) => holders.map(({ athleteId }) => athleteId);

// An athlete who has left the coach keeps their past as it was.
const lockBatch = async (db, coachId, id) => {
    const holders = await listUndone(db, { coachId, id });
    const locked = await lockUsers(db, [coachId, ...holderIds(holders)]);
    const batch = await findBatch(db, { coachId, id });
    if (!batch) throw notFound('session');
    return { batch, athletes: await listCoachedAmong(db, coachId, idsOf(locked)) };
};

export const listTeamAssignments = async ({ db }, { user, params, query }) => {
    const members = await requireRecipients(db, user, { teamId: params.id });
    const items = await listAssignmentsBy(db, user.id, idsOf(members), query);
    const batchIds = [...new Set(items.map(({ batchId }) => batchId))];
    return {
        items,
        batches: await listBatches(db, user.id, batchIds),
        athletes: members.map(({ id, displayName, availability }) => ({
            id,
            displayName,
            availability,
        })),
    };
};

export const moveSession = ({ transaction, clock }, { user, params, body: { date } }) =>
    transaction(async (db) => {
        const [coachId, now] = [user.id, clock()];
        const { batch, athletes } = await lockBatch(db, coachId, params.id);
        if (batch.cancelled) throw notFound('session');
        if (batch.teamId) await requireRoom(db, coachId, 'teams', [batch.teamId], now);
        const moved = await moveBatch(db, batch, idsOf(athletes), date);
        await requireRoom(db, coachId, 'athletes', holderIds(moved), now);
        const changes = moved.map((held) => ({ ...held, date, formerDate: held.date }));
        await tellAthletes(db, 'sessionMoved', { coachId, athletes, changes, now });
        return { ...batch, date };
    });

export const cancelSession = ({ transaction, clock }, { user: { id: coachId }, params }) =>
    transaction(async (db) => {
        const { batch, athletes } = await lockBatch(db, coachId, params.id);
        const withdrawn = await cancelBatch(db, batch, idsOf(athletes));
        const changes = withdrawn.filter(({ skipped }) => !skipped);
        await tellAthletes(db, 'sessionCancelled', { coachId, athletes, changes, now: clock() });
    });
