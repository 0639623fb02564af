import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY } from '@plimsoll/core';
import { nameOfEntry } from '@plimsoll/mobile/src/stores/queue.js';
import { apiClient } from '../support/apiClient.js';
import { serverForTests } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { deviceFor } from './device.js';
import { aCheckIn, aLog, anEntry, onServer, textOf } from './samples.js';

const server = await serverForTests();

const offlineAthlete = async (context) => {
    const athlete = await server.newAthlete();
    const device = await deviceFor(context, server, athlete);
    device.setOffline(true);
    return { athlete, device };
};

const reconnect = (device) => {
    device.setOffline(false);
    return device.sync();
};

const minutesOf = (logs) => logs.map(({ minutes }) => minutes).sort();

test('a check-in saved offline survives a killed app, and arrives once', async (context) => {
    const { athlete, device } = await offlineAthlete(context);
    await device.save('check-ins', aCheckIn());
    await device.restart();
    assert.deepEqual(
        device.records('check-ins').map(({ readiness, pending }) => [readiness, pending]),
        [[75, true]],
    );

    await reconnect(device);
    assert.deepEqual(await onServer(athlete, 'check-ins'), device.records('check-ins'));
    assert.equal(device.records('check-ins').length, 1);
});

test('a lost answer doubles nothing, a refusal is kept aside, and the write behind it arrives', async (context) => {
    const { athlete, device } = await offlineAthlete(context);
    for (const minutes of [10, 601, 30]) await device.save('logs', aLog({ minutes }));
    await device.sync();
    const faults = ['lost answer'];
    device.faultFor = () => faults.pop();
    await device.sync();
    assert.equal(device.queued().waiting.length, 3);
    await device.sync();

    assert.deepEqual(minutesOf(await onServer(athlete, 'logs')), [10, 30]);
    assert.deepEqual(minutesOf(device.records('logs')), [10, 30]);
    await device.restart();
    const [{ write, refusal }] = device.queued().refused;
    assert.equal(write.minutes, 601);
    assert.deepEqual(refusal.fields, { minutes: 'Enter a whole number from 1 to 600.' });
});

test('after a 401 the queue waits for its own user, and the cache is gone', async (context) => {
    const { athlete, device } = await offlineAthlete(context);
    await athlete.checkIn({ notes: 'a private note' });
    await reconnect(device);
    const diskText = () => [...device.storage.values.values()].join();
    assert.match(diskText(), /a private note/);

    device.setOffline(true);
    for (const minutes of [10, 20]) await device.save('logs', aLog({ minutes }));
    await apiClient(server.url, device.token).post('/auth/sign-out');
    await reconnect(device);
    await waitUntil(() => !diskText().includes('a private note'));
    assert.equal(device.session.store.getState().wasEnded, true);

    const other = await server.newAthlete();
    await device.signIn(other);
    await device.sync();
    assert.deepEqual(
        [device.records('logs'), await onServer(other, 'logs'), await onServer(athlete, 'logs')],
        [[], [], []],
    );

    await device.signIn(athlete);
    await device.sync();
    assert.deepEqual(minutesOf(await onServer(athlete, 'logs')), [10, 20]);
});

test("a hotspot's page, a proxy's error and a busy server refuse nothing and sign nobody out", async (context) => {
    const { athlete, device } = await offlineAthlete(context);
    await device.save('logs', aLog());
    const answers = [401, 403, 404, 502].map((status) => ({ status, data: '<html>' }));
    answers.push(
        { status: 429, data: { code: 'slow_down' } },
        { status: 503, data: { code: 'unavailable' } },
    );
    for (const answer of answers) {
        device.faultFor = () => answer;
        await device.sync();
        assert.equal(device.queued().waiting.length, 1);
    }
    await reconnect(device);
    assert.equal((await onServer(athlete, 'logs')).length, 1);
});

test('a failed send is tried again unasked', async (context) => {
    const { athlete, device } = await offlineAthlete(context);
    await device.save('logs', aLog());
    await waitUntil(() => device.workspace.sync.store.getState().isOffline);
    device.setOffline(false);
    await waitUntil(() => device.queued().waiting.length === 0);
    assert.equal((await onServer(athlete, 'logs')).length, 1);
});

test("a clock that ran days ahead doesn't beat an edit that was really made later", async (context) => {
    const { athlete, device } = await offlineAthlete(context);
    device.clockErrorMs = 3 * MS_PER_DAY;
    const log = await device.save('logs', aLog({ minutes: 10 }));
    await device.save('logs', aLog({ minutes: 30 }));
    server.clock.set(server.clock() + 60_000);
    await athlete.log({ id: log.id, minutes: 20 });
    await reconnect(device);
    assert.deepEqual(minutesOf(await onServer(athlete, 'logs')), [20, 30]);
});

test('an edit on a clock that is days behind still wins over the version it was made on', async (context) => {
    const { athlete, device } = await offlineAthlete(context);
    const { id } = await athlete.log();
    await reconnect(device);
    device.setOffline(true);
    device.clockErrorMs = -3 * MS_PER_DAY;
    await device.save('logs', aLog({ id, minutes: 10 }));
    await reconnect(device);
    assert.deepEqual(minutesOf(await onServer(athlete, 'logs')), [10]);
});

test('an answer read after a night in the background sets no clock, and keeps its age', async (context) => {
    const device = await deviceFor(context, server, await server.newAthlete());
    const askedAt = server.clock();
    context.after(() => server.clock.set());
    device.onAccepted = () => server.clock.set(askedAt + MS_PER_DAY);
    const { snapshots } = device.workspace;
    await snapshots.refresh('view', (api) => api.post('/auth/watch-token'));
    assert.equal(device.clock.offset(), 0);
    assert.ok(snapshots.store.getState().entries.view.fetchedAt - askedAt < MS_PER_DAY / 2);
});

test('journal edits that lose are kept as one copy, with the last text', async (context) => {
    const { athlete, device } = await offlineAthlete(context);
    const { id } = await device.save('journal-entries', anEntry('first thought'));
    await device.save('journal-entries', anEntry('on the bus', { id }));
    server.clock.set(server.clock() + 60_000);
    await athlete.write('journal-entries', anEntry('at home', { id }));
    await reconnect(device);
    assert.deepEqual((await onServer(athlete, 'journal-entries')).map(textOf).sort(), [
        'at home',
        'on the bus',
    ]);
});

test('a sign-out made offline ends the session once the server can be reached', async (context) => {
    const { device } = await offlineAthlete(context);
    const statusOfToken = async () =>
        (await apiClient(server.url, device.token).call('get', '/me')).status;
    await device.session.signOut();
    await device.restart();
    assert.deepEqual([device.workspace, await statusOfToken()], [null, 200]);

    device.setOffline(false);
    await device.session.reportSignOuts();
    assert.deepEqual([await device.tokenStore.read(), await statusOfToken()], [null, 401]);
});

test('a sign-out holds after a restart, even if the keychain refused it', async (context) => {
    const { device } = await offlineAthlete(context);
    context.mock.method(device.tokenStore, 'write', () => Promise.reject(new Error('Locked')), {
        times: 1,
    });
    await assert.rejects(device.session.signOut());
    await device.restart();
    assert.equal(device.session.store.getState().user, null);
});

test('a deleted account leaves no draft, even if a sync hears of the deletion first', async (context) => {
    const device = await deviceFor(context, server, await server.newAthlete());
    await device.workspace.local.set('journalDraft/1', anEntry('Private'));
    device.onAccepted = () => device.sync();
    await device.session.deleteAccount();
    assert.deepEqual([...device.storage.values.keys()], []);
});

test('dismissing a refusal that is gone spares the write that has taken its position', async (context) => {
    const device = await deviceFor(context, server, await server.newAthlete());
    await device.save('logs', aLog({ minutes: 0 }));
    await device.sync();
    const [refused] = device.queued().refused;
    await device.workspace.queue.dismiss(nameOfEntry(refused));

    await device.restart();
    device.setOffline(true);
    await device.save('logs', { ...refused.write, minutes: 53 });
    await device.workspace.queue.dismiss(nameOfEntry(refused));
    assert.deepEqual(
        device.queued().waiting.map(({ position, write }) => [position, write.minutes]),
        [[refused.position, 53]],
    );
});
