// Ask under the coach's lock, or racing requests will each find the last seat free.
import { hasRoom, overLimit } from '@plimsoll/core';
import { listCountedIds, listPlans } from '../models/plans.js';
import { bestTierAt } from './bestPlan.js';

/** A test of whether an id, old or new, is among the oldest that the plan has room for. */
export const roomIn = async (db, coachId, limit, now) => {
    const tier = bestTierAt(await listPlans(db, coachId), now);
    const ids = await listCountedIds(db, coachId, limit);
    const positions = new Map(ids.map((id, position) => [id, position]));
    return { tier, fits: (id) => hasRoom(tier, limit, positions.get(id) ?? ids.length) };
};

export const requireRoom = async (db, coachId, limit, ids, now) => {
    const { tier, fits } = await roomIn(db, coachId, limit, now);
    if (!ids.every(fits)) throw overLimit(tier, limit);
};
