import { and, desc, eq, inArray, lte, or } from 'drizzle-orm';
import { results } from '../database/schema/records.js';
import { collections } from './records.js';

const LATEST_RESULTS = 20;
const MOST_RESULTS = 100;

/** An athlete's latest results up to `date` and their older PRs, newest first. */
export const listNotableResults = async (db, athleteId, date) => {
    const upToDate = and(eq(results.ownerId, athleteId), lte(results.date, date));
    const newestFirst = [desc(results.date), desc(results.createdAt)];
    const latest = db
        .select({ id: results.id })
        .from(results)
        .where(upToDate)
        .orderBy(...newestFirst)
        .limit(LATEST_RESULTS);
    const rows = await db
        .select()
        .from(results)
        .where(and(upToDate, or(results.isPr, inArray(results.id, latest))))
        .orderBy(...newestFirst)
        .limit(MOST_RESULTS);
    return rows.map(collections.results.toRecord);
};
