import { notFound } from '@plimsoll/core';
import { findCompetition } from '../../models/competitions.js';
import { listEntrants } from '../../models/entries.js';
import { lockUsers } from '../../models/users.js';

export const requireCompetition = async (db, coach, id) => {
    const competition = await findCompetition(db, coach.id, id);
    if (!competition) throw notFound('competition');
    return competition;
};

/** Locks the coach, and everyone whose results a change to their competition could reach. */
export const lockEntrants = async (db, coach, competitionId, newcomerIds = []) => {
    const lock = async () => {
        const [entered] = await listEntrants(db, [competitionId]);
        await lockUsers(db, [coach.id, ...newcomerIds, ...(entered?.athleteIds ?? [])]);
    };
    await lock();
    // Again, for anyone who was entered while this waited for the coach's lock.
    await lock();
};
