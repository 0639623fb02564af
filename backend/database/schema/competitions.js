import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, madeAt } from '../columns.js';
import { userReference } from './accounts.js';
import { teams } from './teams.js';

const partOf = (table) =>
    uuid()
        .notNull()
        .references(() => table.id, { onDelete: 'cascade' });

export const competitions = pgTable(
    'competitions',
    {
        id: uuid().primaryKey(),
        teamId: partOf(teams),
        name: text().notNull(),
        date: date().notNull(),
        location: text(),
    },
    (table) => [index().on(table.teamId, table.date)],
);

export const competitionEvents = pgTable(
    'competition_events',
    {
        id: uuid().primaryKey(),
        competitionId: partOf(competitions),
        event: text().notNull(),
        round: text(),
        unit: text().notNull(),
        betterIs: text().notNull(),
        createdAt: madeAt(),
    },
    (table) => [index().on(table.competitionId)],
);

/** An entry's result is the athlete's own record, which points here and outlives it. */
export const entries = pgTable(
    'entries',
    {
        id: uuid().primaryKey(),
        eventId: partOf(competitionEvents),
        athleteId: userReference(),
        // The stamp that last took its result away. A tombstone no longer names its entry.
        clearedAt: instant(),
    },
    (table) => [index().on(table.eventId, table.athleteId), index().on(table.athleteId)],
);
