import { lt, sql } from 'drizzle-orm';
import { reminders } from '../database/schema/brief.js';

/** Takes the day's one reminder for each `{ id, date }`, and answers the ids that still had it. */
export const claimReminders = async (db, athletes) => {
    if (athletes.length === 0) return new Set();
    const claimed = await db
        .insert(reminders)
        .values(athletes.map(({ id, date }) => ({ athleteId: id, date })))
        .onConflictDoUpdate({
            target: reminders.athleteId,
            set: { date: sql`excluded.date` },
            setWhere: lt(reminders.date, sql`excluded.date`),
        })
        .returning({ id: reminders.athleteId });
    return new Set(claimed.map(({ id }) => id));
};
