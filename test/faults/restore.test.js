import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { createScratchDatabase } from '@plimsoll/dev/postgres.js';
import { apiClient } from '../support/apiClient.js';
import { spawnBackend } from '../support/serverProcess.js';
import { serverForTests } from '../support/testServer.js';
import { startWatchedProcess } from '../support/watchedProcess.js';
import { deviceFor } from '../sync/device.js';
import { aLog, anEntry, onServer, textOf } from '../sync/samples.js';

const date = '2020-01-01';

const server = await serverForTests();
// The restored server is on the real clock.
server.clock.set(Date.now());

const minutesOf = (logs) => logs.map(({ minutes }) => minutes).sort();

test('a phone that is ahead of a restored backup brings back what came after it', async (context) => {
    const athlete = await server.newAthlete();
    const host = { ...server };
    const phone = await deviceFor(context, host, athlete);
    const edited = await phone.save('logs', aLog({ date, minutes: 10 }));
    const deleted = await phone.save('logs', aLog({ date, minutes: 20 }));
    await phone.sync();

    const backup = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);

    await phone.save('logs', aLog({ id: edited.id, date, minutes: 11 }));
    await phone.workspace.writer.remove('logs', deleted.id);
    await phone.save('logs', aLog({ date, minutes: 30 }));
    await phone.save('journal-entries', anEntry('after the backup', { date }));
    await phone.sync();

    const database = await createScratchDatabase();
    context.after(database.drop);
    execFileSync('pg_restore', ['--no-owner', '--dbname', database.url], { input: backup });
    assert.equal(
        await spawnBackend('admin.js', { DATABASE_URL: database.url }, ['restored']).ended,
        0,
    );
    const restored = await startWatchedProcess({ ...server, databaseUrl: database.url });
    context.after(restored.kill);

    // Writes from elsewhere carry the change counter past the phone's cursor.
    const elsewhere = apiClient(restored.url, athlete.token);
    const { id, ...log } = aLog({ date, minutes: 40 });
    for (let count = 0; count < 20; count += 1)
        await elsewhere.put(`/logs/${id}`, { ...log, updatedAt: athlete.stamp() });
    assert.deepEqual(minutesOf(await onServer(elsewhere, 'logs')), [10, 20, 40]);

    host.url = restored.url;
    await phone.restart();
    await phone.sync();
    assert.deepEqual(minutesOf(await onServer(elsewhere, 'logs')), [11, 30, 40]);
    assert.deepEqual(minutesOf(phone.records('logs')), [11, 30, 40]);
    assert.deepEqual((await onServer(elsewhere, 'journal-entries')).map(textOf), [
        'after the backup',
    ]);
});
