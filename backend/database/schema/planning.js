import { boolean, date, index, integer, json, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { recordTable } from './records.js';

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
    ],
});
