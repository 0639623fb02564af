import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sum } from '@plimsoll/core';
import { Logger, parseCrontab, run } from 'graphile-worker';
import { LANES, TASKS } from './tasks.js';

const RESTART_AFTER_MS = 2000;

/** In each lane, one more connection listens for new jobs. */
export const WORKER_CONNECTIONS = sum(LANES.map(({ concurrency }) => concurrency + 1));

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
export const startWorker = (context, pgPool, { keepsSchedule }) => {
    const stopping = new AbortController();
    const stopped = once(stopping.signal, 'abort');
    const optionsFor = ({ tasks, concurrency, schedule }) => ({
        pgPool,
        concurrency,
        noHandleSignals: true,
        parsedCronItems: keepsSchedule ? parseCrontab(schedule.join('\n')) : [],
        taskList: Object.fromEntries(tasks.map((name) => [name, loggedTask(context, name)])),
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
            await Promise.race([sleep(RESTART_AFTER_MS, null, { ref: false }), stopped]);
        }
    };

    const supervising = Promise.all(LANES.map(optionsFor).map(supervise));
    return () => {
        stopping.abort();
        return supervising;
    };
};
