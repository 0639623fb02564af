import { and, eq, gte, not } from 'drizzle-orm';
import { isAnyOf } from '../database/prepared.js';
import { assignments } from '../database/schema/planning.js';
import { logs } from '../database/schema/records.js';
import { collections } from './records.js';

export const isLogged = async (db, { athleteId, id }) =>
    (await db.$count(logs, and(eq(logs.ownerId, athleteId), eq(logs.assignmentId, id)))) > 0;

export const amendAssignment = (db, { athleteId, id }, fields) =>
    collections.assignments.amend(
        db,
        and(eq(assignments.ownerId, athleteId), eq(assignments.id, id)),
        fields,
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
