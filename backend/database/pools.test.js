import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atOnce, SAMPLES } from '@plimsoll/test/support/samples.js';
import { serverForTests } from '@plimsoll/test/support/testServer.js';
import { waitUntil } from '@plimsoll/test/support/waitUntil.js';
import { lockUsers } from '../models/users.js';

const server = await serverForTests();
const { db, settings, transaction } = server.context;

// A log is stored by one statement, and a result by a transaction.
for (const collection of ['logs', 'results']) {
    test(`${collection} that wait for a locked athlete hold nobody else up, and are stored afterwards`, async () => {
        const [held, other] = await atOnce(2, () => server.newAthlete());
        const write = (athlete) => athlete.write(collection, SAMPLES[collection]);
        const count = settings.databaseConnections;
        const { patient } = db.$client;
        let waiting;

        await transaction(async (locked) => {
            await lockUsers(locked, [held.id]);
            waiting = atOnce(count, () => write(held));
            await waitUntil(
                () => patient.waitingCount + patient.totalCount - patient.idleCount === count,
            );
            await write(other);
        });
        await waiting;

        assert.equal((await other.get(`/${collection}`)).items.length, 1);
        assert.equal((await held.get(`/${collection}`)).items.length, count);
    });
}
