import { and, between, desc, eq, getTableColumns, gte, lte } from 'drizzle-orm';
import { firstRow } from '../database/prepared.js';
import { competitionEvents, competitions } from '../database/schema/competitions.js';
import { teams } from '../database/schema/teams.js';
import { listEntrants } from './entries.js';

const selectOfCoach = (db, coachId, ...conditions) =>
    db
        .select(getTableColumns(competitions))
        .from(competitions)
        .innerJoin(teams, eq(teams.id, competitions.teamId))
        .where(and(eq(teams.coachId, coachId), ...conditions));

export const findCompetition = (db, coachId, id) =>
    firstRow(selectOfCoach(db, coachId, eq(competitions.id, id)));

/** Latest first. */
export const listCompetitionsOf = (db, coachId, { teamId, from, to, limit }) =>
    selectOfCoach(
        db,
        coachId,
        teamId && eq(competitions.teamId, teamId),
        from && gte(competitions.date, from),
        to && lte(competitions.date, to),
    )
        .orderBy(desc(competitions.date), competitions.id)
        .limit(limit);

/** Soonest first, both ends included, each with the `athleteIds` of the members entered. */
export const listComingCompetitions = async (db, teamId, from, to) => {
    const coming = await db
        .select()
        .from(competitions)
        .where(and(eq(competitions.teamId, teamId), between(competitions.date, from, to)))
        .orderBy(competitions.date, competitions.id);
    const entrants =
        coming.length > 0
            ? await listEntrants(
                  db,
                  coming.map(({ id }) => id),
              )
            : [];
    return coming.map((competition) => ({
        ...competition,
        athleteIds: entrants.find(({ id }) => id === competition.id)?.athleteIds ?? [],
    }));
};

const storeUnder = (table, parent) => (db, row) =>
    firstRow(
        db
            .insert(table)
            .values(row)
            .onConflictDoUpdate({
                target: table.id,
                set: row,
                setWhere: eq(table[parent], row[parent]),
            })
            .returning(),
    );

/** Undefined if the id is another team's. */
export const storeCompetition = storeUnder(competitions, 'teamId');

/** Undefined if the id is another competition's. */
export const storeEvent = storeUnder(competitionEvents, 'competitionId');

export const eraseCompetition = (db, id) => db.delete(competitions).where(eq(competitions.id, id));

/** In the order that they were added. */
export const listEvents = (db, competitionId) =>
    db
        .select()
        .from(competitionEvents)
        .where(eq(competitionEvents.competitionId, competitionId))
        .orderBy(competitionEvents.createdAt);

export const eraseEvent = (db, competitionId, id) =>
    db
        .delete(competitionEvents)
        .where(
            and(eq(competitionEvents.competitionId, competitionId), eq(competitionEvents.id, id)),
        );
