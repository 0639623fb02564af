import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isLockTimeout, RequestPool } from './pools.js';

const DEADLOCK = '40P01';
const BROKEN_CONSTRAINT = /^23/;
const ATTEMPTS = 3;
// SQLSTATEs: connection, read-only standby, login, no such database, resources, closed, operator.
const OUTAGE = /^(08|25006|28|3D|53|55000|57)/;

class NoConnectionError extends Error {}

export const isDatabaseOutage = (error) => {
    if (!(error instanceof DrizzleQueryError)) return error instanceof NoConnectionError;
    return !(error.cause instanceof pg.DatabaseError) || OUTAGE.test(error.cause.code);
};

export const isBrokenConstraint = (error) => BROKEN_CONSTRAINT.test(error.cause?.code);

export const drizzleOn = (client) => drizzle({ client, casing: 'snake_case' });

/** `db` runs single statements; `transaction(work)` calls `work` with a `db` of its own. */
export const connectDatabase = (url, options) => {
    const pool = new RequestPool(url, options);
    // One Drizzle instance per connection, so its prepared statements outlive a transaction.
    const instances = new WeakMap();

    const attempt = async (source, work) => {
        const client = await source.connect().catch((cause) => {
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

    const persist = (source, work, attemptsLeft) =>
        attempt(source, work).catch((error) => {
            if (source === pool && isLockTimeout(error.cause))
                return persist(pool.patient, work, attemptsLeft);
            // Ordered locks leave a deadlock only when the set of users grows under a transaction.
            if (error.cause?.code !== DEADLOCK || attemptsLeft === 1) throw error;
            return persist(source, work, attemptsLeft - 1);
        });

    const transaction = (work) => persist(pool, work, ATTEMPTS);

    return { pool, db: drizzleOn(pool), transaction };
};
