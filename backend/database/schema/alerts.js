import { sql } from 'drizzle-orm';
import {
    date,
    doublePrecision,
    index,
    pgTable,
    primaryKey,
    smallint,
    text,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { userReference } from './accounts.js';
import { endsWithCoaching } from './teams.js';

export const alerts = pgTable(
    'alerts',
    {
        id: uuid().primaryKey().defaultRandom(),
        athleteId: uuid().notNull(),
        coachId: uuid().notNull(),
        type: text().notNull(),
        value: doublePrecision().notNull(),
        // The athlete's day on which the episode began.
        date: date().notNull(),
        // How many of the 28 days up to `date` had a log or a stated rest.
        knownDays: smallint(),
        state: text().notNull().default('open'),
        createdAt: instant().notNull(),
        raisedAt: instant().notNull(),
        updatedAt: instant().notNull(),
    },
    (table) => [
        endsWithCoaching('alerts', table),
        index().on(table.athleteId, table.coachId),
        uniqueIndex('alerts_one_unresolved')
            .on(table.coachId, table.athleteId, table.type)
            .where(sql`${table.state} <> 'resolved'`),
    ],
);

/** A row exists while an episode runs, whatever became of its alert. */
export const episodes = pgTable(
    'episodes',
    {
        athleteId: uuid().notNull(),
        coachId: uuid().notNull(),
        type: text().notNull(),
        lastHeldOn: date().notNull(),
    },
    (table) => [
        endsWithCoaching('episodes', table),
        primaryKey({ columns: [table.athleteId, table.coachId, table.type] }),
    ],
);

/**
 * Writes that are still to be judged for alerts. A write adds its row in its own statement, and a
 * job takes them in batches: a job for each write would cost more than the write.
 */
export const unjudgedWrites = pgTable('unjudged_writes', {
    athleteId: userReference(),
    checkInDate: date(),
});
