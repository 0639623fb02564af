import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiClient } from '../support/apiClient.js';
import { atOnce } from '../support/samples.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { serverForTests } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { startWatchedProcess } from '../support/watchedProcess.js';
import { startDatabaseProxy } from './databaseProxy.js';

const WRITERS = 8;
const MOST_TRIES_EACH = 5000;
const OUTAGE_MS = 3000;

const server = await serverForTests();
// The processes are on the real clock, and must find the sessions fresh.
server.clock.set(Date.now());

/** Each athlete sends one log after another, to either process, and repeats it until it is taken. */
const startWriting = (athletes, processes) => {
    const load = { acknowledged: [], failures: new Set(), isOn: true };
    const write = async (athlete) => {
        let id = randomUUID();
        const log = {
            date: '2020-01-01',
            type: 'training',
            minutes: 60,
            rpe: 5,
            // A failed query quotes its input, which must not reach the log.
            exercises: [{ name: 'Squat', notes: 'Confidential' }],
            updatedAt: athlete.stamp(),
        };
        for (let tries = 0; tries < MOST_TRIES_EACH; tries += 1) {
            const { call } = apiClient(processes[tries % 2].url, athlete.token);
            const { status } = await call('put', `/logs/${id}`, log).catch(() => ({
                status: 'no answer',
            }));
            if (status === 200) {
                load.acknowledged.push(id);
                if (!load.isOn) return;
                id = randomUUID();
            } else {
                load.failures.add(status);
                await sleep(10);
            }
        }
    };
    load.done = Promise.all(athletes.map(write));
    load.goOn = (target = load.acknowledged.length + 150) =>
        waitUntil(() => load.acknowledged.length >= target);
    return load;
};

test('a killed process and a database outage lose no acknowledged write, and sign nobody out', async (context) => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const start = () => startWatchedProcess(server, { DATABASE_URL: proxy.url });
    const processes = await Promise.all([start(), start()]);
    context.after(() => Promise.all(processes.map(({ kill }) => kill())).finally(proxy.close));
    const athletes = [];
    while (athletes.length < WRITERS) athletes.push(await server.newAthlete());

    const load = startWriting(athletes, processes);
    await load.goOn();
    await processes[0].kill();
    await load.goOn();
    processes[0] = await start();
    await load.goOn();

    proxy.cut();
    const health = () =>
        Promise.all(processes.map(async ({ url }) => (await fetch(`${url}/health`)).status));
    await sleep(OUTAGE_MS);
    assert.deepEqual(await health(), [503, 503]);
    proxy.mend();
    await load.goOn();
    load.isOn = false;
    await load.done;

    assert.deepEqual(await health(), [200, 200]);
    assert.deepEqual(load.failures, new Set(['no answer', 503]));
    const stored = await server.query('select id from logs');
    assert.deepEqual(stored.map(({ id }) => id).sort(), load.acknowledged.sort());
    assert.deepEqual(await Promise.all(processes.map(({ stop }) => stop())), [0, 0]);
    context.diagnostic(`${stored.length} acknowledged writes`);
});

test('connections that stop answering are given up, and service returns unaided', async (context) => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const settings = { DATABASE_URL: proxy.url, DATABASE_CONNECTIONS: '2', DATABASE_TIMEOUT: '1' };
    const { url, kill } = await startWatchedProcess(server, settings);
    context.after(() => kill().finally(proxy.cut).finally(proxy.close));
    const { call } = apiClient(url, (await server.newAthlete()).token);
    const statuses = () => atOnce(4, async () => (await call('get', '/today')).status);
    await statuses();

    proxy.strand();
    assert.ok((await statuses()).includes(503));
    await waitUntil(async () => (await statuses()).every((status) => status === 200));
});

test('with SMTP down, sign-in says so', async (context) => {
    const smtp = await startSmtpServer();
    const { url, kill } = await startWatchedProcess({ ...server, smtp });
    context.after(kill);
    await smtp.close();
    const { status, body } = await apiClient(url).call('post', '/auth/code', {
        email: 'ada@example.com',
    });
    assert.deepEqual(
        [status, body.message],
        [503, "We couldn't send the email. Try again in a few minutes."],
    );
});
