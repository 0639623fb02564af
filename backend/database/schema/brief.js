import { date, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { userReference } from './accounts.js';
import { endsWithCoaching } from './teams.js';

/** One coach's "seen" and reply. It lies beside the check-in, so it never competes with an edit. */
export const responses = pgTable(
    'responses',
    {
        athleteId: uuid().notNull(),
        coachId: uuid().notNull(),
        checkInId: uuid().notNull(),
        // The check-in's.
        date: date().notNull(),
        // The pain or illness that the coach had on screen.
        report: json(),
        seenAt: instant().notNull(),
        reply: text(),
        repliedAt: instant(),
    },
    (table) => [
        endsWithCoaching('responses', table),
        primaryKey({ columns: [table.athleteId, table.checkInId, table.coachId] }),
        index().on(table.athleteId, table.date),
        index().on(table.athleteId, table.seenAt),
    ],
);

/** The athlete's last day on which any coach's reminder went out. */
export const reminders = pgTable('reminders', {
    athleteId: userReference().primaryKey(),
    date: date().notNull(),
});
