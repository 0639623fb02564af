import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A time, read and written as an ISO string. */
export const instant = customType({
    dataType: () => 'timestamp with time zone',
    fromDriver: (text) => new Date(text).toISOString(),
});

/** When the row was made, by the database's clock: it orders rows across server processes. */
export const madeAt = () =>
    instant()
        .notNull()
        .default(sql`clock_timestamp()`);
