import { and, count, countDistinct, desc, eq, gte, not, sql } from 'drizzle-orm';
import { oneRowOf } from '../database/lookup.js';
import { firstRow, isAnyOf } from '../database/prepared.js';
import { users } from '../database/schema/accounts.js';
import { competitionEvents, competitions, entries } from '../database/schema/competitions.js';
import { results } from '../database/schema/records.js';
import { memberships } from '../database/schema/teams.js';

const ENTRY = {
    id: entries.id,
    competitionId: competitionEvents.competitionId,
    eventId: entries.eventId,
    athleteId: entries.athleteId,
    event: competitionEvents.event,
    round: competitionEvents.round,
    unit: competitionEvents.unit,
    betterIs: competitionEvents.betterIs,
    date: competitions.date,
};

const WITH_RESULT = {
    ...ENTRY,
    displayName: users.displayName,
    resultId: results.id,
    value: results.value,
    status: results.status,
    isPr: sql`${results.isPr} is true`,
    updatedAt: sql`coalesce(${results.updatedAt}, ${entries.clearedAt})`.mapWith(entries.clearedAt),
};

// Every read starts here, so nobody sees an entry of an athlete who is no longer on the team.
const selectActive = (db, columns, condition) =>
    db
        .select(columns)
        .from(entries)
        .innerJoin(competitionEvents, eq(competitionEvents.id, entries.eventId))
        .innerJoin(competitions, eq(competitions.id, competitionEvents.competitionId))
        .innerJoin(
            memberships,
            and(
                eq(memberships.teamId, competitions.teamId),
                eq(memberships.athleteId, entries.athleteId),
                eq(memberships.status, 'active'),
            ),
        )
        .leftJoin(users, eq(users.id, entries.athleteId))
        .leftJoinLateral(oneRowOf(db, results, eq(results.entryId, entries.id)), sql`true`)
        .where(condition);

export const findEntry = (db, id) => firstRow(selectActive(db, WITH_RESULT, eq(entries.id, id)));

/** By the athlete's name. */
export const listEntries = (db, competitionId) =>
    selectActive(db, WITH_RESULT, eq(competitions.id, competitionId)).orderBy(
        users.displayName,
        entries.id,
    );

/** Latest competition first. */
export const listEntriesOf = (db, athleteId, { from, limit } = {}) =>
    selectActive(
        db,
        { ...ENTRY, competitionName: competitions.name, location: competitions.location },
        and(eq(entries.athleteId, athleteId), from && gte(competitions.date, from)),
    )
        .orderBy(desc(competitions.date), competitionEvents.createdAt)
        .limit(limit);

export const listEntrants = (db, competitionIds) =>
    selectActive(
        db,
        { id: competitions.id, athleteIds: sql`json_agg(distinct ${entries.athleteId})` },
        isAnyOf(competitions.id, competitionIds),
    ).groupBy(competitions.id);

export const countEntries = (db, competitionIds) =>
    selectActive(
        db,
        {
            id: competitions.id,
            athleteCount: countDistinct(entries.athleteId),
            entryCount: count(),
            resultCount: count(results.id),
            prCount: count(sql`nullif(${results.isPr}, false)`),
        },
        isAnyOf(competitions.id, competitionIds),
    ).groupBy(competitions.id);

/** Leaves the event with exactly these entries. */
export const replaceEntries = async (db, eventId, rows) => {
    const isKept = isAnyOf(
        entries.id,
        rows.map(({ id }) => id),
    );
    await db.delete(entries).where(and(eq(entries.eventId, eventId), not(isKept)));
    if (rows.length > 0) await db.insert(entries).values(rows).onConflictDoNothing();
};

export const markCleared = (db, id, clearedAt) =>
    db.update(entries).set({ clearedAt }).where(eq(entries.id, id));
