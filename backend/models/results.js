import { and, eq, not, sql } from 'drizzle-orm';
import { isAnyOf } from '../database/prepared.js';
import { results } from '../database/schema/records.js';
import { collections, currentChangeNumber } from './records.js';

const selectWhere = async (db, ...conditions) =>
    (
        await db
            .select()
            .from(results)
            .where(and(...conditions))
    ).map(collections.results.toRecord);

export const listResultsOf = (db, athleteIds) =>
    selectWhere(db, isAnyOf(results.ownerId, athleteIds), not(results.deleted));

export const listPersonalRecordsOf = (db, athleteIds) =>
    selectWhere(db, isAnyOf(results.ownerId, athleteIds), sql`${results.isPr}`);

export const listResultsFor = (db, entryIds) => selectWhere(db, isAnyOf(results.entryId, entryIds));

/** Stores what the server derives for locked athletes' results, in one statement. */
export const amendResults = async (db, changed) => {
    if (changed.length === 0) return;
    await db
        .update(results)
        .set({
            date: sql`given.date`,
            event: sql`given.event`,
            entryId: sql`given."entryId"`,
            betterIs: sql`given."betterIs"`,
            isPr: sql`given."isPr"`,
            changeNumber: currentChangeNumber(results.ownerId),
        })
        .from(
            sql`json_to_recordset(${JSON.stringify(changed)}) as given("athleteId" uuid, id uuid, date date, event text, "entryId" uuid, "betterIs" text, "isPr" boolean)`,
        )
        .where(and(eq(results.ownerId, sql`given."athleteId"`), eq(results.id, sql`given.id`)));
};

export const buryResultOf = (db, entryId) =>
    collections.results.bury(db, eq(results.entryId, entryId));
