import { setImmediate as endOfTurn } from 'node:timers/promises';
import { getTableName, sql } from 'drizzle-orm';
import { prepared } from './prepared.js';

/** For a lateral join. With the limit it is found by index, where a plain join may read the table. */
export const oneRowOf = (db, table, condition) =>
    db.select().from(table).where(condition).limit(1).as(getTableName(table));

/**
 * Finds one row by a key. Callers who ask in the same turn of the event loop share a round trip,
 * which is most of what a lookup costs. The query starts after they ask, and nothing is kept.
 *
 * `key` lists the key's SQL columns, and `join(db, query)` joins the row to them, as `asked`.
 */
export const lookup = (name, { key, fields, join }) => {
    const asked = sql`json_to_recordset(${sql.placeholder('keys')}) asked(place int, ${key})`;
    const select = prepared(name, (db) =>
        join(db, db.select({ place: sql`asked.place`, ...fields }).from(asked)),
    );
    const gathering = new WeakMap();

    const selectAtEndOfTurn = async (db, keys) => {
        await endOfTurn();
        gathering.delete(db);
        const rows = await select(db, { keys: JSON.stringify(keys) });
        return new Map(rows.map(({ place, ...row }) => [place, row]));
    };

    return async (db, values) => {
        if (!gathering.has(db)) {
            const keys = [];
            gathering.set(db, { keys, rows: selectAtEndOfTurn(db, keys) });
        }
        const { keys, rows } = gathering.get(db);
        const place = keys.length;
        keys.push({ ...values, place });
        return (await rows).get(place);
    };
};
