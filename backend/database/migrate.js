import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { drizzleOn } from './connect.js';

const migrationsFolder = fileURLToPath(new URL('./migrations', import.meta.url));

const connect = async (pool) => {
    try {
        return await pool.connect();
    } catch (cause) {
        throw new Error(`DATABASE_URL leads to no database: ${cause.message || cause.code}`, {
            cause,
        });
    }
};

export const migrateDatabase = async (pool) => {
    const client = await connect(pool);
    try {
        // Processes that start together take turns.
        await client.query("select pg_advisory_lock(hashtext('plimsoll migrations'))");
        await migrate(drizzleOn(client), { migrationsFolder });
        await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    } finally {
        // Closing the connection frees the lock.
        client.release(true);
    }
};
