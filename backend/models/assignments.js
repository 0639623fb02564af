import { and, between, eq, gte, not, sql } from 'drizzle-orm';
import { given, isAnyOf, prepared } from '../database/prepared.js';
import { assignments } from '../database/schema/planning.js';
import { logs } from '../database/schema/records.js';
import { collections } from './records.js';

export const isLogged = async (db, { athleteId, id }) =>
    (await db.$count(logs, and(eq(logs.ownerId, athleteId), eq(logs.assignmentId, id)))) > 0;

const updateProgress = prepared('store progress', (db) =>
    collections.assignments.amend(
        db,
        and(eq(assignments.ownerId, given('athleteId')), eq(assignments.id, given('id'))),
        { logged: given('logged'), status: given('status') },
    ),
);

/** Stores `logged` and `status`, and answers false if the assignment is gone. */
export const storeProgress = async (db, assignment) =>
    (await updateProgress(db, assignment)).rowCount === 1;

/** What an athlete has already done stays theirs. */
export const withdrawAssignmentsFrom = (db, { coachId, athleteIds, date }) =>
    collections.assignments.bury(
        db,
        and(
            eq(assignments.coachId, coachId),
            isAnyOf(assignments.ownerId, athleteIds),
            gte(assignments.date, date),
            not(assignments.logged),
        ),
    );

/**
 * A Map from each athlete's id to what all of their coaches still expect of them between two dates,
 * as `{ date, plannedRpe, plannedMinutes, status }`. It holds nothing of a session's content.
 */
export const readPlannedLoads = async (db, athleteIds, from, to) => {
    const { ownerId, date, plannedRpe, plannedMinutes, status } = assignments;
    const rows = await db
        .select({
            ownerId,
            planned: sql`json_agg(json_build_object('date', ${date}, 'plannedRpe', ${plannedRpe},
                'plannedMinutes', ${plannedMinutes}, 'status', ${status}) order by ${date})`,
        })
        .from(assignments)
        .where(and(isAnyOf(ownerId, athleteIds), between(date, from, to), eq(status, 'assigned')))
        .groupBy(ownerId);
    return new Map([
        ...athleteIds.map((id) => [id, []]),
        ...rows.map((row) => [row.ownerId, row.planned]),
    ]);
};

/** One coach's assignments to these athletes. `actualLoad` is that of the logs that point at one. */
export const listAssignmentsBy = (db, coachId, athleteIds, { from, to }) => {
    const actualLoad = db
        .select({ load: sql`sum(${logs.load})::int` })
        .from(logs)
        .where(and(eq(logs.assignmentId, assignments.id), eq(logs.ownerId, assignments.ownerId)));
    return db
        .select({
            id: assignments.id,
            batchId: assignments.batchId,
            templateId: assignments.templateId,
            athleteId: assignments.ownerId,
            name: assignments.name,
            date: assignments.date,
            plannedRpe: assignments.plannedRpe,
            plannedMinutes: assignments.plannedMinutes,
            note: assignments.note,
            status: assignments.status,
            actualLoad: sql`case when ${assignments.logged} then ${actualLoad} end`,
        })
        .from(assignments)
        .where(
            and(
                eq(assignments.coachId, coachId),
                isAnyOf(assignments.ownerId, athleteIds),
                between(assignments.date, from, to),
            ),
        )
        .orderBy(assignments.date, assignments.createdAt, assignments.batchId);
};
