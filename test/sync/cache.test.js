import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { acwrOn, buildHistory, lastDays, MS_PER_DAY } from '@plimsoll/core';
import { createMemoryStorage } from '@plimsoll/dev/standIns/memoryDevice.js';
import { openDisk } from '@plimsoll/mobile/src/stores/disk.js';
import fc from 'fast-check';
import { serverForTests, TODAY } from '../support/testServer.js';
import { deviceFor } from './device.js';
import { aLog, anEntry } from './samples.js';

const server = await serverForTests();

const largestValue = ({ values }) =>
    Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)));

const snapshotAfterRestart = async (device, key) => {
    await device.restart();
    await device.workspace.snapshots.refresh(key, () => Promise.reject(new Error('offline')));
    return device.workspace.snapshots.store.getState().entries[key].data;
};

test('a value of any length comes back whole, in parts that survive UTF-8', async () => {
    const texts = fc.tuple(fc.nat(3), fc.constantFrom('😀', '€', '"', 'a'), fc.nat(400_000));
    await fc.assert(
        fc.asyncProperty(fc.array(texts, { minLength: 1, maxLength: 3 }), async (versions) => {
            const storage = createMemoryStorage();
            for (const [lead, letter, count] of versions) {
                const text = 'x'.repeat(lead) + letter.repeat(count);
                await (await openDisk(storage)).write({ text });
                assert.deepEqual(await (await openDisk(storage)).read(), [['text', text]]);
                assert.ok([...storage.values.values()].every((part) => part.isWellFormed()));
                assert.ok(largestValue(storage) < 1_000_000);
            }
        }),
        { seed: 1, numRuns: 25 },
    );
});

test('ten years of an athlete, and a month of the longest entries, leave no value near 1 MB', async (context) => {
    const device = await deviceFor(context, server, await server.newAthlete());
    const exercises = Array(8).fill({ name: 'Back squat', notes: 'x'.repeat(100) });
    const logs = lastDays(TODAY, 3653).map((date, index) =>
        aLog({ date, load: 100 + (index % 500), exercises }),
    );
    const entries = lastDays(TODAY, 10).map((date) => anEntry('€'.repeat(66_000), { date }));
    await device.workspace.cache.keep('logs', logs);
    await device.workspace.cache.keep('journal-entries', entries);
    assert.ok(largestValue(device.storage) < 1_000_000);

    await device.restart();
    assert.ok(device.records('logs').length < 130, 'the app opens on recent months alone');
    const acwrOf = (some) => acwrOn(buildHistory({ logs: some }), TODAY);
    assert.equal(acwrOf(device.records('logs')), acwrOf(logs));
    await device.workspace.cache.loadAll();
    assert.equal(device.records('logs').length, 3653);
    assert.deepEqual(device.records('journal-entries'), entries);
});

test("a 300-athlete team's view is cached in values under 1 MB, for 7 days", async (context) => {
    const device = await deviceFor(context, server, await server.newCoach());
    const team = {
        athletes: Array.from({ length: 300 }, () => ({
            id: randomUUID(),
            notes: '€'.repeat(2000),
        })),
    };
    await device.workspace.snapshots.refresh('team', async () => team);
    assert.ok(largestValue(device.storage) < 1_000_000);

    device.clockErrorMs = 6.9 * MS_PER_DAY;
    assert.deepEqual(await snapshotAfterRestart(device, 'team'), team);
    device.clockErrorMs = 7.1 * MS_PER_DAY;
    assert.equal(await snapshotAfterRestart(device, 'team'), undefined);
    assert.ok(largestValue(device.storage) < 2000);
});

test("an athlete's own entries are still there after a month without signal", async (context) => {
    const device = await deviceFor(context, server, await server.newAthlete());
    await device.workspace.snapshots.refresh('own/entries', async () => ['Nationals']);
    device.clockErrorMs = 30 * MS_PER_DAY;
    device.workspace.snapshots.invalidate();
    assert.deepEqual(await snapshotAfterRestart(device, 'own/entries'), ['Nationals']);
});

test('a view that the server refuses leaves the device', async (context) => {
    const device = await deviceFor(context, server, await server.newCoach());
    await device.workspace.snapshots.refresh('alerts', async () => ({
        items: ['from a paid month'],
    }));
    await device.workspace.snapshots.refresh('alerts', (api) => api.get('/alerts'));
    assert.equal(await snapshotAfterRestart(device, 'alerts'), undefined);
});

test('a log moved to another month is cached once', async (context) => {
    const device = await deviceFor(context, server, await server.newAthlete());
    const { id } = await device.save('logs', aLog());
    await device.sync();
    await device.save('logs', aLog({ id, date: '2025-03-01' }));
    await device.sync();
    assert.deepEqual(
        [...device.storage.values]
            .filter(([, value]) => value.includes(id))
            .map(([key]) => key.slice(-12)),
        ['logs/2025-03'],
    );
});

test('an overtaken answer is kept if the newer request fails, and never replaces a newer answer', async (context) => {
    const { snapshots } = (await deviceFor(context, server, await server.newCoach())).workspace;
    const overtake = async (key, fetchNewer) => {
        let answer;
        const older = snapshots.refresh(key, () => new Promise((resolve) => (answer = resolve)));
        snapshots.invalidate();
        await snapshots.refresh(key, fetchNewer);
        answer(['older']);
        await older;
        return snapshots.store.getState().entries[key].data;
    };
    assert.deepEqual(await overtake('meet', () => Promise.reject(new Error('offline'))), ['older']);
    assert.deepEqual(await overtake('team', async () => ['newer']), ['newer']);
});

test('what is heard a second time keeps its identity, and what has changed does not', async (context) => {
    const athlete = await server.newAthlete();
    const device = await deviceFor(context, server, athlete);
    const { view, writer, snapshots } = device.workspace;
    const history = () => view.select.history(view.store.getState());
    const hear = async (items) => {
        await snapshots.refresh('replies', async () => ({ items }));
        return snapshots.store.getState().entries.replies.data;
    };
    assert.equal(await hear(['Rest']), await hear(['Rest']));
    assert.deepEqual(await hear(['Train']), { items: ['Train'] });

    await device.sync();
    await writer.saveOnline('logs', aLog({ date: TODAY, minutes: 10, rpe: 5 }));
    const afterSaving = history();
    await device.sync();
    assert.equal(history(), afterSaving);

    await athlete.log({ date: TODAY, minutes: 20, rpe: 5 });
    await device.sync();
    assert.deepEqual([...history().loads.values()], [150]);
});
