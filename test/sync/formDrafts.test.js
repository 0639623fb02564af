import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverForTests } from '../support/testServer.js';
import { deviceFor } from './device.js';
import { aCheckIn, aLog } from './samples.js';

const server = await serverForTests();

test('a draft comes back unless its record has been written since', async (context) => {
    const device = await deviceFor(context, server, await server.newAthlete());
    const keep = (collection, { id = randomUUID(), ...fields }) =>
        device.workspace.formDrafts.keep({ id, collection, fields });
    const [edited, saved, deleted] = [aLog({ date: '2025-03-01' }), aLog(), aLog()];
    for (const log of [edited, deleted]) await device.save('logs', log);
    await device.sync();

    device.clockErrorMs = 1000;
    for (const log of [edited, saved, deleted]) await keep('logs', log);
    await keep('check-ins', aCheckIn());
    await device.save('logs', saved);
    await device.save('check-ins', aCheckIn());
    await device.workspace.writer.remove('logs', deleted.id);

    for (let start = 0; start < 2; start += 1) {
        await device.restart();
        const drafts = await device.workspace.formDrafts.leftBehind();
        assert.deepEqual(
            drafts.map(({ id }) => id),
            [edited.id],
        );
    }
});

test("the watch's later check-in ends a draft only if that holds nothing more", async (context) => {
    const device = await deviceFor(context, server, await server.newAthlete());
    for (const notes of [null, 'Knee gave way']) {
        const fields = aCheckIn({ notes });
        await device.workspace.formDrafts.keep({
            id: randomUUID(),
            collection: 'check-ins',
            fields,
        });
    }
    await device.save('check-ins', aCheckIn({ source: 'watch' }));
    const drafts = await device.workspace.formDrafts.leftBehind();
    assert.deepEqual(
        drafts.map(({ fields }) => fields.notes),
        ['Knee gave way'],
    );
});
