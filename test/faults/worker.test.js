import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createLogger } from '@plimsoll/backend/config/logger.js';
import { addDays } from '@plimsoll/core';
import { createScratchDatabase } from '@plimsoll/dev/postgres.js';
import { startDevServer } from '@plimsoll/dev/server/devServer.js';
import { peopleOn } from '../support/people.js';
import { createTestClock, TODAY } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { startDatabaseProxy } from './databaseProxy.js';

const OUTAGE_MS = 3000;

test('after a database outage the job worker raises and sends alerts again, unaided', async (context) => {
    const database = await createScratchDatabase();
    const proxy = await startDatabaseProxy(database.url);
    const parts = { log: createLogger('silent'), keepsSchedule: false };
    const server = await startDevServer({
        databaseUrl: proxy.url,
        port: 0,
        clock: createTestClock(),
        parts,
    });
    context.after(async () => {
        await server.stop();
        proxy.close();
        await database.drop();
    });
    const { newAthlete, newCoach } = peopleOn(server);
    const coach = await newCoach({ tier: 'pro' });
    const athlete = await newAthlete({ team: await coach.createTeam() });
    await athlete.log({ date: addDays(TODAY, -25) });

    proxy.cut();
    await sleep(OUTAGE_MS);
    proxy.mend();

    await athlete.log();
    const mail = await waitUntil(() => server.mailbox.sent[0]);
    assert.equal(mail.to, coach.email);
});
