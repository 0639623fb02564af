import { DrizzleQueryError, getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../database/schema/accounts.js';

const HOUR_SECONDS = 3600;

const limiterFor = (db, { name, perHour }) =>
    new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: perHour,
        duration: HOUR_SECONDS,
    });

// The limiter goes round Drizzle, whose error is how an outage is recognised.
const failQuery = (cause) => Promise.reject(new DrizzleQueryError('rate limit', [], cause));

/** Counts one use, and answers whether it was within the allowance. */
export const countUse = (db, allowance, key) =>
    limiterFor(db, allowance)
        .consume(key)
        .then(
            () => true,
            (reason) => (reason instanceof RateLimiterRes ? false : failQuery(reason)),
        );

export const uncountUse = (db, allowance, key) =>
    limiterFor(db, allowance).reward(key).catch(failQuery);

export const deleteExpiredCounts = (db) =>
    db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
