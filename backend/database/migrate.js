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

// Any other would refuse an emoji in a note, and that phone's queue would never move again.
const checkEncoding = async (client) => {
    const [{ server_encoding: encoding }] = (await client.query('show server_encoding')).rows;
    if (!['UTF8', 'SQL_ASCII'].includes(encoding))
        throw new Error(`its encoding is ${encoding}, and must be UTF8`);
};

export const migrateDatabase = async (pool) => {
    const client = await connect(pool);
    try {
        await checkEncoding(client);
        // Processes that start together take turns.
        await client.query("select pg_advisory_lock(hashtext('plimsoll migrations'))");
        await migrate(drizzleOn(client), { migrationsFolder });
        await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    } catch (cause) {
        // Drizzle's message is the statement. The reason is in PostgreSQL's.
        const { message } = cause.cause ?? cause;
        throw new Error(`DATABASE_URL leads to a database that can't be set up: ${message}`, {
            cause,
        });
    } finally {
        // Closing the connection frees the lock.
        client.release(true);
    }
};
