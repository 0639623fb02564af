import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isoTime } from '@plimsoll/core';
import fc from 'fast-check';
import { aMeet, SPRINT } from '../support/meets.js';
import { assertRightRecords, resultEdits } from '../support/resultEdits.js';
import { serverForTests } from '../support/testServer.js';
import { deviceFor } from './device.js';
import { onServer } from './samples.js';

const server = await serverForTests();

const byId = (results) => [...results].sort((a, b) => a.id.localeCompare(b.id));

test('after any edits on two phones, with or without signal, every copy has the one right PR', async (context) => {
    const steps = fc.array(fc.tuple(resultEdits, fc.nat(1), fc.boolean()), {
        minLength: 8,
        maxLength: 16,
    });
    const property = fc.asyncProperty(steps, async (script) => {
        const athlete = await server.newAthlete();
        const phones = [
            await deviceFor(context, server, athlete),
            await deviceFor(context, server, athlete),
        ];
        for (const [{ id, fields }, which, isOffline] of script) {
            const phone = phones[which];
            phone.setOffline(isOffline);
            await (fields
                ? phone.save('results', { id, ...fields })
                : phone.workspace.writer.remove('results', id));
            assertRightRecords(phone.records('results'));
            await phone.sync();
            assertRightRecords(phone.records('results'));
        }

        for (const phone of [...phones, ...phones]) {
            phone.setOffline(false);
            await phone.sync();
        }
        const stored = await onServer(athlete, 'results');
        assertRightRecords(stored);
        for (const phone of phones) assert.deepEqual(byId(phone.records('results')), byId(stored));
    });
    await fc.assert(property, { seed: 11, numRuns: 15 });
});

for (const [outcome, laterByMs, value] of [
    ['gives way to a later', 1, 7.52],
    ['replaces an earlier', -1, 7.4],
]) {
    test(`an entry's result typed offline ${outcome} one of the coach's`, async (context) => {
        const { ingrid, details, entryId, coachTypes } = await aMeet(server);
        const phone = await deviceFor(context, server, ingrid);
        phone.setOffline(true);
        const typed = await phone.save('results', {
            ...SPRINT,
            id: randomUUID(),
            date: details.date,
            entryId: entryId(ingrid),
            value: 7.4,
        });
        await coachTypes(ingrid, {
            value: 7.52,
            updatedAt: isoTime(Date.parse(typed.updatedAt) + laterByMs),
        });

        phone.setOffline(false);
        await phone.sync();
        assert.deepEqual(
            phone.records('results').map((result) => [result.value, result.isPr]),
            [[value, true]],
        );
    });
}
