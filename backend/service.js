import { createIdTokenVerifier } from './controllers/idTokens.js';
import { connectDatabase } from './database/connect.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pools.js';
import { createApp } from './http/app.js';
import { createJudgeTrigger } from './jobs/judgeTrigger.js';
import { startWorker, WORKER_CONNECTIONS } from './jobs/worker.js';

/**
 * Migrates the database, starts the job worker and builds the Express app, from the parts that an
 * entry point hands in. Those parts, with the database, are the context that controllers get.
 *
 * @param {object} parts
 * @param {object} parts.settings
 * @param {object} parts.log
 * @param {{ send({ to, subject, text }) }} parts.mailer
 * @param {{ send({ to, text }) }} [parts.smsSender]
 * @param {{ send({ tokens, title, body, data }): Promise<{ deadTokens }> }} [parts.pushSender]
 * @param {{ verify(receipt), cancel({ externalCustomerId, receipt }) }} [parts.purchaseVerifier]
 * @param {() => number} [parts.clock]
 * @param {boolean} [parts.keepsSchedule] False leaves it to the caller to start the hourly jobs.
 */
export const startService = async ({ clock = Date.now, keepsSchedule = true, ...parts }) => {
    const { settings, log } = parts;
    const { databaseUrl, databaseConnections, databaseTimeoutMs: timeoutMs } = settings;
    // A migration may take any time.
    const untimed = createPool(databaseUrl, { max: 2, log });
    await migrateDatabase(untimed).finally(() => untimed.end());

    const { pool, db, transaction } = connectDatabase(databaseUrl, {
        max: databaseConnections,
        timeoutMs,
        log,
    });
    const { judgeSoon, flush } = createJudgeTrigger({ db, log });
    const verifyIdToken = createIdTokenVerifier(settings.issuers);
    const context = { ...parts, clock, db, transaction, judgeSoon, verifyIdToken };
    const workerPool = createPool(databaseUrl, { max: WORKER_CONNECTIONS, timeoutMs, log });
    const stopWorker = startWorker(context, workerPool, { keepsSchedule });

    return {
        context,
        app: createApp(context),
        stop: async () => {
            await flush();
            await stopWorker();
            await Promise.all([pool.end(), workerPool.end()]);
        },
    };
};
