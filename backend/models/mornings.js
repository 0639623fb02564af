// What the brief reads. Each takes `{ coachId, ids, date }`, for athletes who are all on that day,
// and answers a Map from an athlete's id to their rows.
import { groupBy, REPORT_DAYS, USUAL_DAYS } from '@plimsoll/core';
import { and, between, eq, isNull, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { prepared } from '../database/prepared.js';
import { reminders, responses } from '../database/schema/brief.js';
import { assignments } from '../database/schema/planning.js';
import { checkIns, logs, restDays } from '../database/schema/records.js';

const { id, ownerId, date, kind, sleep, energy, soreness, mood } = checkIns;
const { readiness, hoursSlept, notes, ill, painArea, painSide } = checkIns;
const ANSWERS = { athleteId: ownerId, sleep, energy, soreness, mood };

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
const isMarked = sql`${responses.coachId} is not null`;

// All rows come as one JSON value, which costs half as much to read as the rows themselves.
const rowsOf = (fields, order = sql``) => {
    const named = Object.entries(fields).map(
        ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
    );
    return {
        rows: sql`json_agg((select one from (select ${sql.join(named, sql`, `)}) one) ${order})`,
    };
};

const byAthlete = (name, build) => {
    const select = prepared(name, build);
    return async (db, scope) => {
        const [{ rows }] = await select(db, { ...scope, ids: `{${scope.ids}}` });
        return groupBy(rows ?? [], ({ athleteId }) => athleteId);
    };
};

/** The day's daily check-in, with the readiness of the 28 days before as `earlierScores`. */
export const readDailyCheckIns = byAthlete("read a day's check-ins", (db) => {
    const earlier = alias(checkIns, 'earlier');
    const scores = db
        .select({ readiness: earlier.readiness })
        .from(earlier)
        .where(and(eq(earlier.ownerId, ownerId), setsTheUsual(earlier)));
    const earlierScores = sql`array${scores}`;
    const hasNote = sql`coalesce(${notes} <> '', false)`;
    return db
        .select(rowsOf({ ...ANSWERS, id, readiness, hoursSlept, hasNote, earlierScores, isMarked }))
        .from(checkIns)
        .leftJoin(responses, coachsResponse)
        .where(and(isListed(ownerId), eq(date, daysAgo(0)), isDaily(checkIns)));
});

/** The last 7 days' check-ins, of any kind, that report pain or illness. Newest first. */
export const readReports = byAthlete('read recent reports', (db) => {
    const report = { id, athleteId: ownerId, date, ill, painArea, painSide };
    const newestFirst = sql`order by ${date} desc, ${checkIns.updatedAt} desc`;
    return db
        .select(rowsOf({ ...report, isMarked, seenReport: responses.report }, newestFirst))
        .from(checkIns)
        .leftJoin(responses, coachsResponse)
        .where(
            and(
                isListed(ownerId),
                between(date, daysAgo(REPORT_DAYS - 1), daysAgo(0)),
                sql`(${ill} or ${painArea} is not null)`,
            ),
        );
});

/** The answers of the 28 days before. */
export const readEarlierAnswers = byAthlete('read earlier answers', (db) =>
    db
        .select(rowsOf({ ...ANSWERS, date, kind }))
        .from(checkIns)
        .where(and(isListed(ownerId), setsTheUsual(checkIns))),
);

/** Has an entry for those who have had the day's reminder. */
export const readReminded = byAthlete('read who was reminded', (db) =>
    db
        .select(rowsOf({ athleteId: reminders.athleteId }))
        .from(reminders)
        .where(and(isListed(reminders.athleteId), eq(reminders.date, daysAgo(0)))),
);

/**
 * This coach's sessions of the day before that the athlete has said nothing about. A stated rest
 * settles them, and so does a log of that day that was made without opening the workout.
 */
export const readUnloggedSessions = byAthlete('read unlogged sessions', (db) => {
    const { ownerId: athleteId, name, createdAt } = assignments;
    const thatDay = (table, condition) =>
        db
            .select({ date: table.date })
            .from(table)
            .where(and(eq(table.ownerId, athleteId), eq(table.date, daysAgo(1)), condition));
    return db
        .select(rowsOf({ athleteId, name }, sql`order by ${createdAt}`))
        .from(assignments)
        .where(
            and(
                eq(assignments.coachId, sql.placeholder('coachId')),
                eq(assignments.date, daysAgo(1)),
                eq(assignments.status, 'assigned'),
                notExists(thatDay(restDays)),
                notExists(thatDay(logs, isNull(logs.assignmentId))),
            ),
        );
});
