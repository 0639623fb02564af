import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { results } from '../database/schema/records.js';
import { collections } from './records.js';

const LATEST_RESULTS = 20;
const MOST_RESULTS = 100;

/** An athlete's latest results up to `date` and their older PRs, newest first. */
export const listNotableResults = async (db, athleteId, date) => {
    const upToDate = and(eq(results.ownerId, athleteId), lte(results.date, date));
    const newestFirst = [desc(results.date), desc(results.createdAt)];
    const idsWhere = (condition) =>
        db.select({ id: results.id }).from(results).where(and(upToDate, condition));
    const latest = idsWhere()
        .orderBy(...newestFirst)
        .limit(LATEST_RESULTS);
    const notable = union(latest, idsWhere(results.isPr));
    const rows = await db
        .select()
        .from(results)
        .where(and(eq(results.ownerId, athleteId), sql`${results.id} = any(array${notable})`))
        .orderBy(...newestFirst)
        .limit(MOST_RESULTS);
    return rows.map(collections.results.toRecord);
};
