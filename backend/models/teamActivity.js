import { and, countDistinct, eq, sql } from 'drizzle-orm';
import { firstRow } from '../database/prepared.js';
import { assignmentBatches, assignments } from '../database/schema/planning.js';
import { memberships, teams } from '../database/schema/teams.js';

/** A function from a team's id to its `athleteIds`, and the coach's sessions for them on `date`. */
export const readTeamActivity = async (db, coachId, date) => {
    const rows = await db
        .select({
            id: teams.id,
            athleteIds: sql`json_agg(distinct ${memberships.athleteId})`,
            sessionsToday: countDistinct(assignments.batchId),
        })
        .from(teams)
        .innerJoin(
            memberships,
            and(eq(memberships.teamId, teams.id), eq(memberships.status, 'active')),
        )
        .leftJoin(
            assignments,
            and(
                eq(assignments.ownerId, memberships.athleteId),
                eq(assignments.coachId, coachId),
                eq(assignments.date, date),
            ),
        )
        .where(eq(teams.coachId, coachId))
        .groupBy(teams.id);
    return (teamId) => rows.find(({ id }) => id === teamId) ?? { athleteIds: [], sessionsToday: 0 };
};

export const hasAssignedAny = async (db, coachId) => {
    const batches = db.select({ id: assignmentBatches.id }).from(assignmentBatches);
    return Boolean(await firstRow(batches.where(eq(assignmentBatches.coachId, coachId)).limit(1)));
};
