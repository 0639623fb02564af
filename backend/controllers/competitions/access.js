import { notFound } from '@plimsoll/core';
import { findCompetition } from '../../models/competitions.js';
import { listEntrants } from '../../models/entries.js';
import { lockCoachWith } from '../../models/users.js';

export const requireCompetition = async (db, coach, id) => {
    const competition = await findCompetition(db, coach.id, id);
    if (!competition) throw notFound('competition');
    return competition;
};

/** Locks the coach, and everyone whose results a change to their competition could reach. */
export const lockEntrants = (db, coach, competitionId, newcomerIds = []) =>
    lockCoachWith(db, coach.id, async () => {
        const [entered] = await listEntrants(db, [competitionId]);
        return [...newcomerIds, ...(entered?.athleteIds ?? [])];
    });
