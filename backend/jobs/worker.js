import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { CRONTAB, TASKS } from './tasks.js';

const CONCURRENT_JOBS = 3;
const RESTART_AFTER_MS = 2000;

/** One connection listens for new jobs. */
export const WORKER_CONNECTIONS = CONCURRENT_JOBS + 1;

const loggedTask = (context, name) => async (payload) => {
    try {
        await TASKS[name](context, payload);
    } catch (failure) {
        context.log.error({ failure, task: name }, 'a job failed');
        // graphile-worker stores what is thrown, and the original may quote a user's text.
        return Promise.reject(new Error(`${name} failed; see the server's log.`));
    }
};

/** Runs jobs until the function that it returns is called. */
export const startWorker = (context, pgPool) => {
    const stopping = new AbortController();
    const stopped = once(stopping.signal, 'abort');
    const options = {
        pgPool,
        concurrency: CONCURRENT_JOBS,
        noHandleSignals: true,
        crontab: CRONTAB,
        taskList: Object.fromEntries(
            Object.keys(TASKS).map((name) => [name, loggedTask(context, name)]),
        ),
        logger: new Logger(
            () => (level, message) => context.log[level === 'error' ? 'warn' : 'debug'](message),
        ),
    };

    // A runner gives up when the database stays away, so another takes its place.
    const supervise = async () => {
        while (!stopping.signal.aborted) {
            try {
                const runner = await run(options);
                await Promise.race([runner.promise, stopped]);
                if (stopping.signal.aborted) await runner.stop();
            } catch (failure) {
                context.log.warn({ failure }, 'the job worker stopped');
            }
            await Promise.race([sleep(RESTART_AFTER_MS, null, { ref: false }), stopped]);
        }
    };

    const supervising = supervise();
    return () => {
        stopping.abort();
        return supervising;
    };
};
