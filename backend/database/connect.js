import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const DEADLOCK = '40P01';
const BROKEN_CONSTRAINT = /^23/;
const ATTEMPTS = 3;
// SQLSTATEs: connection, read-only standby, login, no such database, resources, closed, operator.
const OUTAGE = /^(08|25006|28|3D|53|55000|57)/;

const SESSION_SETTINGS = [
    'TimeZone=UTC',
    'DateStyle=ISO',
    // Compiling a query costs far more than running any of ours.
    'jit=off',
    // A process that is cut off in mid-write must not keep its users locked.
    'idle_in_transaction_session_timeout=60s',
];

class NoConnectionError extends Error {}

export const isDatabaseOutage = (error) => {
    if (!(error instanceof DrizzleQueryError)) return error instanceof NoConnectionError;
    return !(error.cause instanceof pg.DatabaseError) || OUTAGE.test(error.cause.code);
};

export const isBrokenConstraint = (error) => BROKEN_CONSTRAINT.test(error.cause?.code);

export const createPool = (connectionString, { max, log }) => {
    const pool = new pg.Pool({
        connectionString,
        max,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10_000,
        connectionTimeoutMillis: 10_000,
        options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    });
    // Unheard, either event would end the process. The pool's repeats that of an idle client.
    pool.on('error', () => {});
    pool.on('connect', (client) =>
        client.on('error', (failure) => log.warn({ failure }, 'lost a database connection')),
    );
    return pool;
};

export const drizzleOn = (client) => drizzle({ client, casing: 'snake_case' });

/** `db` runs single statements; `transaction(work)` calls `work` with a `db` of its own. */
export const connectDatabase = (url, options) => {
    const pool = createPool(url, options);
    // One Drizzle instance per connection, so its prepared statements outlive a transaction.
    const instances = new WeakMap();

    const attempt = async (work) => {
        const client = await pool.connect().catch((cause) => {
            throw new NoConnectionError('No database connection.', { cause });
        });
        if (!instances.has(client)) instances.set(client, drizzleOn(client));
        const db = instances.get(client);
        try {
            await db.execute(sql`begin`);
            const result = await work(db);
            await db.execute(sql`commit`);
            client.release();
            return result;
        } catch (error) {
            // Releasing with an error discards the connection.
            await client.query('rollback').then(() => client.release(), client.release);
            throw error;
        }
    };

    // Ordered locks leave a deadlock only when the set of users grows under a transaction.
    const transaction = (work, attemptsLeft = ATTEMPTS) =>
        attempt(work).catch((error) => {
            if (error.cause?.code !== DEADLOCK || attemptsLeft === 1) throw error;
            return transaction(work, attemptsLeft - 1);
        });

    return { pool, db: drizzleOn(pool), transaction };
};
