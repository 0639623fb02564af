import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sum } from '@plimsoll/core';
import { Logger, parseCrontab, run } from 'graphile-worker';
import { pingDatabase } from '../models/health.js';
import { LANES, TASKS } from './tasks.js';

const RETRY_AFTER_MS = 2000;

/** In each lane, one more connection listens for new jobs. */
export const WORKER_CONNECTIONS = sum(LANES.map(({ concurrency }) => concurrency + 1));

// Without batches, graphile-worker ends the process when it can't store a job's outcome.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

const runLogged = async (context, name, payload) => {
    try {
        await TASKS[name](context, payload);
    } catch (failure) {
        context.log.error({ failure, task: name }, 'a job failed');
        // graphile-worker stores what is thrown, and the original may quote a user's text.
        return Promise.reject(new Error(`${name} failed; see the server's log.`));
    }
};

const isAway = (db) =>
    pingDatabase(db).then(
        () => false,
        () => true,
    );

/** Runs jobs until the function that it returns is called. */
export const startWorker = (context, pgPool, { keepsSchedule }) => {
    const stopping = new AbortController();
    const stopped = once(stopping.signal, 'abort');
    const pause = () => Promise.race([sleep(RETRY_AFTER_MS, null, { ref: false }), stopped]);

    // A job that ended during an outage would stay locked for four hours, and then run again.
    const taskFor = (name) => (payload) =>
        runLogged(context, name, payload).finally(async () => {
            while (!stopping.signal.aborted && (await isAway(context.db))) await pause();
        });

    const optionsFor = ({ tasks, concurrency, schedule }) => ({
        pgPool,
        concurrency,
        preset: PRESET,
        noHandleSignals: true,
        parsedCronItems: keepsSchedule ? parseCrontab(schedule.join('\n')) : [],
        taskList: Object.fromEntries(tasks.map((name) => [name, taskFor(name)])),
        logger: new Logger(
            () => (level, message) => context.log[level === 'error' ? 'warn' : 'debug'](message),
        ),
    });

    // A runner gives up when the database stays away, so another takes its place.
    const supervise = async (options) => {
        while (!stopping.signal.aborted) {
            try {
                const runner = await run(options);
                await Promise.race([runner.promise, stopped]);
                if (stopping.signal.aborted) await runner.stop();
            } catch (failure) {
                context.log.warn({ failure }, 'the job worker stopped');
            }
            await pause();
        }
    };

    const supervising = Promise.all(LANES.map(optionsFor).map(supervise));
    return () => {
        stopping.abort();
        return supervising;
    };
};
