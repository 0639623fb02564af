// Changes to a session that is assigned. None of them touches an athlete who has done it.
import { notFound } from '@plimsoll/core';
import {
    amendShare,
    findBatch,
    listAllHolders,
    listCoachedAmong,
    listUndone,
    markCancelled,
    moveBatch,
    withdrawBatch,
} from '../../models/assignmentBatches.js';
import { lockCoachWith } from '../../models/users.js';
import { requireAthlete } from '../coachings.js';
import { requireRoom } from '../planLimits.js';
import { idsOf, sharesOf, tellAthletes } from './recipients.js';

const holderIds = (holders) => holders.map(({ athleteId }) => athleteId);

/** For all who hold it, or for one. An athlete who has left the coach keeps their past as it was. */
const lockBatch = async (db, coach, { id, athleteId }) => {
    const key = { coachId: coach.id, id };
    if (athleteId) await requireAthlete(db, coach, athleteId);
    const idsFrom = async (list) => (athleteId ? [athleteId] : holderIds(await list(db, key)));
    // Those who have done it too, since one may be deleting their log.
    await lockCoachWith(db, coach.id, () => idsFrom(listAllHolders));
    const batch = await findBatch(db, key);
    if (!batch) throw notFound('session');
    return { batch, athletes: await listCoachedAmong(db, coach.id, await idsFrom(listUndone)) };
};

const requireEditable = async (db, { coachId, teamId, cancelled }, athleteIds, now) => {
    if (cancelled) throw notFound('session');
    if (teamId) await requireRoom(db, coachId, 'teams', [teamId], now);
    await requireRoom(db, coachId, 'athletes', athleteIds, now);
};

export const moveSession = ({ transaction, clock }, { user, params, body: { date } }) =>
    transaction(async (db) => {
        const now = clock();
        const { batch, athletes } = await lockBatch(db, user, params);
        await requireEditable(db, batch, idsOf(athletes), now);
        const moved = await moveBatch(db, batch, idsOf(athletes), date);
        const changes = moved.map((held) => ({ ...held, date, formerDate: held.date }));
        await tellAthletes(db, 'sessionMoved', { coachId: user.id, athletes, changes, now });
        return { ...batch, date };
    });

export const adjustSession = ({ transaction, clock }, { user, params, body }) =>
    transaction(async (db) => {
        const { athleteId } = params;
        const { batch, athletes } = await lockBatch(db, user, params);
        await requireEditable(db, batch, idsOf(athletes), clock());
        const [share] = sharesOf(batch, idsOf(athletes), [{ ...body, athleteId }]);
        if (!share || !(await amendShare(db, batch, share))) throw notFound('session');
        return share;
    });

export const cancelSession = ({ transaction, clock }, { user, params }) =>
    transaction(async (db) => {
        const now = clock();
        const { batch, athletes } = await lockBatch(db, user, params);
        const withdrawn = await withdrawBatch(db, batch, idsOf(athletes));
        if (!params.athleteId) await markCancelled(db, batch);
        const changes = withdrawn.filter(({ skipped }) => !skipped);
        await tellAthletes(db, 'sessionCancelled', { coachId: user.id, athletes, changes, now });
    });
