// What the brief reads. Each takes `{ coachId, ids, date }`: athletes who are all on that day.
import { REPORT_DAYS, USUAL_DAYS } from '@plimsoll/core';
import { and, between, desc, eq, isNull, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { prepared } from '../database/prepared.js';
import { responses } from '../database/schema/brief.js';
import { assignments } from '../database/schema/planning.js';
import { checkIns, logs, restDays } from '../database/schema/records.js';

const { id, ownerId, date, kind, sleep, energy, soreness, mood } = checkIns;
const { readiness, hoursSlept, notes, ill, painArea, painSide } = checkIns;

const daysAgo = (count) => sql`${sql.placeholder('date')}::date - ${sql.raw(String(count))}`;
const isListed = (column) => sql`${column} = any(${sql.placeholder('ids')}::uuid[])`;
const isDaily = (table) => sql`${table.kind} = 'daily'`;
const setsTheUsual = (table) =>
    and(between(table.date, daysAgo(USUAL_DAYS), daysAgo(1)), isDaily(table));

const coachsResponse = and(
    eq(responses.athleteId, ownerId),
    eq(responses.checkInId, id),
    eq(responses.coachId, sql.placeholder('coachId')),
);
const SEEN = { isMarked: sql`${responses.coachId} is not null`, seenReport: responses.report };

/** The day's daily check-ins, each with the readiness of the 28 days before as `earlierScores`. */
export const listDailyCheckIns = prepared("list a day's check-ins", (db) => {
    const earlier = alias(checkIns, 'earlier');
    const scores = db
        .select({ scores: sql`coalesce(json_agg(${earlier.readiness}), '[]')` })
        .from(earlier)
        .where(and(eq(earlier.ownerId, ownerId), setsTheUsual(earlier)));
    return db
        .select({
            id,
            athleteId: ownerId,
            sleep,
            energy,
            soreness,
            mood,
            readiness,
            hoursSlept,
            hasNote: sql`coalesce(${notes} <> '', false)`,
            earlierScores: sql`${scores}`,
            isMarked: SEEN.isMarked,
        })
        .from(checkIns)
        .leftJoin(responses, coachsResponse)
        .where(and(isListed(ownerId), eq(date, daysAgo(0)), isDaily(checkIns)));
});

/** The last 7 days' check-ins, of any kind, that report pain or illness. Newest first. */
export const listReports = prepared('list recent reports', (db) =>
    db
        .select({ id, athleteId: ownerId, date, ill, painArea, painSide, ...SEEN })
        .from(checkIns)
        .leftJoin(responses, coachsResponse)
        .where(
            and(
                isListed(ownerId),
                between(date, daysAgo(REPORT_DAYS - 1), daysAgo(0)),
                sql`(${ill} or ${painArea} is not null)`,
            ),
        )
        .orderBy(desc(date), desc(checkIns.updatedAt)),
);

/** The answers of the 28 days before. */
export const listEarlierAnswers = prepared('list earlier answers', (db) =>
    db
        .select({ athleteId: ownerId, date, kind, sleep, energy, soreness, mood })
        .from(checkIns)
        .where(and(isListed(ownerId), setsTheUsual(checkIns))),
);

/**
 * This coach's sessions of the day before that the athlete has said nothing about. A stated rest
 * settles them, and so does a log of that day that was made without opening the workout.
 */
export const listUnloggedSessions = prepared('list unlogged sessions', (db) => {
    const thatDay = (table, condition) =>
        db
            .select({ date: table.date })
            .from(table)
            .where(
                and(eq(table.ownerId, assignments.ownerId), eq(table.date, daysAgo(1)), condition),
            );
    return db
        .select({ athleteId: assignments.ownerId, name: assignments.name })
        .from(assignments)
        .where(
            and(
                eq(assignments.coachId, sql.placeholder('coachId')),
                eq(assignments.date, daysAgo(1)),
                eq(assignments.status, 'assigned'),
                notExists(thatDay(restDays)),
                notExists(thatDay(logs, isNull(logs.assignmentId))),
            ),
        )
        .orderBy(assignments.createdAt);
});
