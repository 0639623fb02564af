import { sql } from 'drizzle-orm';

/**
 * A hot query, built once per Drizzle instance and planned once per connection. One that was
 * prepared on the pool would run outside the caller's transaction.
 */
export const prepared = (name, build) => {
    const statements = new WeakMap();
    return (db, values) => {
        if (!statements.has(db)) statements.set(db, build(db).prepare(name));
        return statements.get(db).execute(values);
    };
};

/** A prepared query's parameter, which goes to the driver as it is. */
export const given = (name) => sql`${sql.placeholder(name)}`;

/** Like `inArray`, but with one parameter however many ids there are. */
export const isAnyOf = (column, ids) => sql`${column} = any(${sql.param(ids)}::uuid[])`;

export const firstRow = async (query) => (await query)[0];
