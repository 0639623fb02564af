import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '@plimsoll/core';
import { createScratchDatabase } from '@plimsoll/dev/postgres.js';
import { startDevServer } from '@plimsoll/dev/server/devServer.js';
import { peopleOn } from '../support/people.js';
import { createTestClock, TODAY } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { createWatchedLog } from '../support/watchedLog.js';
import { startDatabaseProxy } from './databaseProxy.js';

const OUTAGE_MS = 3000;
const BLINK_MS = 500;

const startClub = async (context) => {
    const database = await createScratchDatabase();
    const proxy = await startDatabaseProxy(database.url);
    const log = createWatchedLog();
    const server = await startDevServer({
        databaseUrl: proxy.url,
        port: 0,
        clock: createTestClock(),
        parts: { log: log.logger, keepsSchedule: false },
    });
    context.after(log.overhear(server.url));
    context.after(async () => {
        await server.stop();
        proxy.close();
        await database.drop();
        log.assertClean();
    });
    const { newAthlete, newCoach } = peopleOn(server);
    const coach = await newCoach({ tier: 'pro' });
    const athlete = await newAthlete({ team: await coach.createTeam() });
    return { proxy, server, coach, athlete };
};

/** Cuts the database off just as a job mails the coach. `send` stands for that one try. */
const cutInMidJob = async (context, { proxy, server, athlete }, send) => {
    const cutAndSend = (mail) => {
        proxy.cut();
        return send(mail);
    };
    const { mock } = context.mock.method(server.mailbox, 'send', cutAndSend, { times: 1 });
    // The cut can come before the check-in's own answer.
    await athlete.checkIn({ ill: true }).catch(() => {});
    await waitUntil(() => mock.callCount() === 1);
};

test('after a database outage the job worker raises and sends alerts again, unaided', async (context) => {
    const { proxy, server, coach, athlete } = await startClub(context);
    await athlete.log({ date: addDays(TODAY, -25) });

    proxy.cut();
    await sleep(OUTAGE_MS);
    proxy.mend();

    await athlete.log();
    const mail = await waitUntil(() => server.mailbox.sent[0]);
    assert.equal(mail.to, coach.email);
});

for (const [outcome, send] of Object.entries({
    'goes out': async (sent, mail) => sent.push(mail),
    fails: () => Promise.reject(new Error('The mail server is down.')),
})) {
    test(`a notice that ${outcome} as the database goes away arrives once`, async (context) => {
        const club = await startClub(context);
        const {
            mailbox,
            context: { db },
        } = club.server;
        await cutInMidJob(context, club, (mail) => send(mailbox.sent, mail));
        await sleep(BLINK_MS);
        club.proxy.mend();

        const jobsLeft = "select from graphile_worker.jobs where task_identifier = 'sendNotice'";
        await waitUntil(async () => (await db.$client.query(jobsLeft)).rowCount === 0);
        assert.deepEqual(
            mailbox.sent.map(({ to }) => to),
            [club.coach.email],
        );
    });
}
