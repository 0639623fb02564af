import { and, eq, notExists } from 'drizzle-orm';
import { firstRow, isAnyOf } from '../database/prepared.js';
import { users } from '../database/schema/accounts.js';
import { coachings, memberships, teams } from '../database/schema/teams.js';

/** The athlete, if they are on one of this coach's teams. */
export const findCoachedAthlete = (db, coachId, athleteId) =>
    firstRow(
        db
            .select({
                id: users.id,
                displayName: users.displayName,
                sport: users.sport,
                timeZone: users.timeZone,
            })
            .from(coachings)
            .innerJoin(users, eq(users.id, coachings.athleteId))
            .where(and(eq(coachings.coachId, coachId), eq(coachings.athleteId, athleteId))),
    );

export const startCoaching = (db, { coachId, athleteId }) =>
    db.insert(coachings).values({ coachId, athleteId }).onConflictDoNothing();

/** Ends the coachings of those athletes who are on none of the coach's teams, and names them. */
export const endLapsedCoachings = async (db, coachId, athleteIds) => {
    const remaining = db
        .select()
        .from(memberships)
        .innerJoin(teams, eq(teams.id, memberships.teamId))
        .where(
            and(
                eq(teams.coachId, coachId),
                eq(memberships.athleteId, coachings.athleteId),
                eq(memberships.status, 'active'),
            ),
        );
    const ended = await db
        .delete(coachings)
        .where(
            and(
                eq(coachings.coachId, coachId),
                isAnyOf(coachings.athleteId, athleteIds),
                notExists(remaining),
            ),
        )
        .returning({ athleteId: coachings.athleteId });
    return new Set(ended.map(({ athleteId }) => athleteId));
};
