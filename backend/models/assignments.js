import { dayRange } from '@plimsoll/core';
import { and, between, eq, gte, not, sql } from 'drizzle-orm';
import { given, isAnyOf, prepared } from '../database/prepared.js';
import { assignments } from '../database/schema/planning.js';
import { logs } from '../database/schema/records.js';
import { collections } from './records.js';
import { eachAthlete, windowOf } from './windows.js';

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

export const withdrawAssignment = (db, { athleteId, id }) =>
    collections.assignments.bury(
        db,
        and(eq(assignments.ownerId, athleteId), eq(assignments.id, id)),
    );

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

const selectPlanned = prepared('read planned loads', (db) => {
    const { date, plannedRpe, plannedMinutes, status } = assignments;
    const sessions = sql`to_json(array(
        select array[${date} - ${given('from')}::date, ${plannedRpe}, ${plannedMinutes}]
        from ${windowOf(assignments)} and ${status} = 'assigned' order by ${date}))`;
    return db.select({ id: sql`athlete.id`, sessions }).from(eachAthlete);
});

/**
 * A Map from each athlete's id to what all of their coaches still expect of them between two dates,
 * as `{ date, plannedRpe, plannedMinutes, status }`. It holds nothing of a session's content.
 */
export const readPlannedLoads = async (db, ids, from, to) => {
    const dates = dayRange(from, to);
    const toSession = ([offset, plannedRpe, plannedMinutes]) => ({
        date: dates[offset],
        plannedRpe,
        plannedMinutes,
        status: 'assigned',
    });
    const rows = await selectPlanned(db, { ids, from, to });
    return new Map(rows.map(({ id, sessions }) => [id, sessions.map(toSession)]));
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

export const unlinkLog = (db, { athleteId, id }) =>
    collections.logs.amend(db, and(eq(logs.ownerId, athleteId), eq(logs.id, id)), {
        assignmentId: null,
    });
