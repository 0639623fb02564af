import { and, eq, not } from 'drizzle-orm';
import { isAnyOf } from '../database/prepared.js';
import { collections } from './records.js';

// At most 20 MB, were all of them journal entries of the largest size.
const RECORDS_AT_ONCE = 100;

/**
 * A collection's live records, oldest first, in pages. The ids are read first, so a record that is
 * edited meanwhile comes once, and no connection is held while a slow phone reads.
 */
export async function* pagesOfRecords(db, collection, userId) {
    const { table, toRecord } = collections[collection];
    const select = (fields, condition) =>
        db
            .select(fields)
            .from(table)
            .where(and(eq(table.ownerId, userId), not(table.deleted), condition))
            .orderBy(...[table.date, table.createdAt, table.id].filter(Boolean));

    const ids = (await select({ id: table.id })).map(({ id }) => id);
    while (ids.length > 0) {
        const rows = await select(undefined, isAnyOf(table.id, ids.splice(0, RECORDS_AT_ONCE)));
        yield rows.map(toRecord);
    }
}
