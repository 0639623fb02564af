import { after } from 'node:test';
import { TASKS } from '@plimsoll/backend/jobs/tasks.js';
import { createSmtpMailer } from '@plimsoll/backend/mail/smtpMailer.js';
import { createScratchDatabase } from '@plimsoll/dev/postgres.js';
import { startDevServer } from '@plimsoll/dev/server/devServer.js';
import { apiClient } from './apiClient.js';
import { peopleOn } from './people.js';
import { startSmtpServer } from './smtpServer.js';
import { waitUntil } from './waitUntil.js';
import { createWatchedLog } from './watchedLog.js';

/** A Tuesday. Every test's clock starts at 09:00 UTC on it, and runs. */
export const TODAY = '2027-01-12';

/** Call it for the time; `set` moves it. */
export const createTestClock = () => {
    let offset;
    const clock = () => Date.now() + offset;
    clock.set = (time = `${TODAY}T09:00:00Z`) => {
        offset = new Date(time) - Date.now();
    };
    clock.set();
    return clock;
};

/**
 * The real server on a scratch database, mailing over real SMTP, with the dev stand-ins for SMS,
 * push, purchases and platform sign-in. `parts` replace any of those. `stop` fails if the server
 * answered 500, or logged anything private.
 */
export const startTestServer = async ({ clock = createTestClock(), ...parts } = {}) => {
    const [database, smtp] = await Promise.all([createScratchDatabase(), startSmtpServer()]);
    const mailer = createSmtpMailer({ smtpUrl: smtp.url, mailFrom: 'plimsoll@example.com' });
    const log = createWatchedLog();
    const server = await startDevServer({
        databaseUrl: database.url,
        port: 0,
        clock,
        parts: { mailer, log: log.logger, keepsSchedule: false, ...parts },
    });
    const stopOverhearing = log.overhear(server.url);
    const query = async (text, values) =>
        (await server.context.db.$client.query(text, values)).rows;
    const runTask = (name, payload) => TASKS[name](server.context, payload);

    return {
        ...server,
        ...peopleOn(server),
        clock,
        smtp,
        log,
        databaseUrl: database.url,
        nobody: apiClient(server.url),
        query,
        runTask,

        /** Waits until every write is judged, and every job has been tried. */
        settle: async () => {
            await runTask('judgeWrites');
            await waitUntil(async () => {
                const waiting = await query(`
                    select from unjudged_writes union all
                    select from graphile_worker.jobs where attempts = 0 or locked_at is not null`);
                return waiting.length === 0;
            });
        },

        stop: async () => {
            await server.stop();
            await Promise.all([smtp.close(), database.drop()]);
            stopOverhearing();
            for (const { text } of [...smtp.received, ...server.smsOutbox.sent])
                text.match(/\b\d{6}\b/g)?.forEach(log.noteSecret);
            log.assertClean();
        },
    };
};

/** A test server that stops when the file's tests are done. */
export const serverForTests = async (parts) => {
    const server = await startTestServer(parts);
    // A hook that throws skips the later ones, and what they would have closed hangs the run.
    after(() =>
        server.stop().catch((error) => {
            console.error(error);
            process.exitCode = 1;
        }),
    );
    return server;
};
