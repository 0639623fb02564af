import {
    boolean,
    date,
    index,
    integer,
    json,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';
import { madeAt } from '../columns.js';
import { userReference, users } from './accounts.js';
import { recordTable } from './records.js';
import { teams } from './teams.js';

export const templates = recordTable('templates', {
    required: { name: text(), exercises: json() },
});

/** The athlete's own copy of a session, which outlives the template and the coach. */
export const assignments = recordTable('assignments', {
    required: {
        date: date(),
        plannedRpe: integer(),
        plannedMinutes: integer(),
        name: text(),
        exercises: json(),
        templateId: uuid(),
        batchId: uuid(),
        skipped: boolean(),
        logged: boolean(),
        status: text(),
    },
    optional: {
        coachId: uuid().references(() => users.id, { onDelete: 'set null' }),
        note: text(),
    },
    indexes: (table) => [
        index().on(table.ownerId, table.date),
        index().on(table.coachId, table.date),
        index().on(table.batchId),
    ],
});

/** One session as its coach planned it. A cancelled one keeps its row, so that its id stays used. */
export const assignmentBatches = pgTable(
    'assignment_batches',
    {
        coachId: userReference(),
        id: uuid().notNull(),
        teamId: uuid().references(() => teams.id, { onDelete: 'set null' }),
        forWholeTeam: boolean().notNull(),
        // The batch of the week before, which this one repeats or copies.
        followsId: uuid(),
        templateId: uuid().notNull(),
        name: text().notNull(),
        exercises: json().notNull(),
        date: date().notNull(),
        plannedRpe: integer().notNull(),
        plannedMinutes: integer().notNull(),
        note: text(),
        cancelled: boolean().notNull().default(false),
        createdAt: madeAt(),
    },
    (table) => [
        primaryKey({ columns: [table.coachId, table.id] }),
        index().on(table.coachId, table.date),
        index().on(table.teamId),
    ],
);
