import { date, foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { madeAt } from '../columns.js';
import { userReference } from './accounts.js';

export const teams = pgTable(
    'teams',
    {
        id: uuid().primaryKey(),
        coachId: userReference(),
        name: text().notNull(),
        inviteCode: text().notNull().unique('teams_invite_code_unique'),
        inviteCodeMadeAt: madeAt(),
        createdAt: madeAt(),
    },
    (table) => [index().on(table.coachId)],
);

export const memberships = pgTable(
    'memberships',
    {
        teamId: uuid()
            .notNull()
            .references(() => teams.id, { onDelete: 'cascade' }),
        athleteId: userReference(),
        status: text().notNull().default('active'),
        availability: text().notNull().default('available'),
        joinedAt: madeAt(),
    },
    (table) => [
        primaryKey({ columns: [table.teamId, table.athleteId] }),
        index().on(table.athleteId),
    ],
);

/**
 * A row exists exactly while the athlete is on at least one of the coach's teams. It is the coach's
 * access to that athlete, and one seat of their plan.
 */
export const coachings = pgTable(
    'coachings',
    {
        athleteId: userReference(),
        coachId: userReference(),
        startedAt: madeAt(),
        // The athlete's last day that the nightly run has judged.
        judgedThrough: date(),
    },
    (table) => [
        primaryKey({ columns: [table.athleteId, table.coachId] }),
        index().on(table.coachId),
    ],
);

/** For a table with `athleteId` and `coachId`, whose rows end with the coaching. */
export const endsWithCoaching = (tableName, table) =>
    foreignKey({
        name: `${tableName}_coaching_fk`,
        columns: [table.athleteId, table.coachId],
        foreignColumns: [coachings.athleteId, coachings.coachId],
    }).onDelete('cascade');

/** When a coach last removed an athlete. It outlives the team, so an old code stays shut. */
export const removals = pgTable(
    'removals',
    { athleteId: userReference(), coachId: userReference(), removedAt: madeAt() },
    (table) => [
        primaryKey({ columns: [table.athleteId, table.coachId] }),
        index().on(table.coachId),
    ],
);
