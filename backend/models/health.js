import { sql } from 'drizzle-orm';

export const pingDatabase = (db) => db.execute(sql`select 1`);
