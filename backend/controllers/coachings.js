import { dayInZone, groupBy, notFound } from '@plimsoll/core';
import { withdrawAssignmentsFrom } from '../models/assignments.js';
import { endLapsedCoachings, findCoachedAthlete } from '../models/coachings.js';

export const requireAthlete = async (db, coach, athleteId) => {
    const athlete = await findCoachedAthlete(db, coach.id, athleteId);
    if (!athlete) throw notFound('athlete');
    return athlete;
};

export const withdrawComingSessions = async (db, coachId, athletes, now) => {
    for (const [date, group] of groupBy(athletes, ({ timeZone }) => dayInZone(now, timeZone))) {
        await withdrawAssignmentsFrom(db, { coachId, athleteIds: group.map(({ id }) => id), date });
    }
};

/** After these locked athletes left a team: for those on no other, all that the coach had ends. */
export const settleDepartures = async (db, coachId, athletes, now) => {
    const ended = await endLapsedCoachings(
        db,
        coachId,
        athletes.map(({ id }) => id),
    );
    await withdrawComingSessions(
        db,
        coachId,
        athletes.filter(({ id }) => ended.has(id)),
        now,
    );
};
