import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    createJournalDrafts,
    draftsAmong,
    JOURNAL,
} from '@plimsoll/mobile/src/stores/journalDrafts.js';
import fc from 'fast-check';
import { journalBodyOf } from '../support/samples.js';
import { serverForTests, TODAY } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { deviceFor } from './device.js';
import { anEntry, onServer, textOf } from './samples.js';

const server = await serverForTests();

/** An athlete with the entry "Hills", open in an editor. */
const writing = async (context) => {
    const athlete = await server.newAthlete();
    const { id } = await athlete.write(JOURNAL, anEntry('Hills'));
    const device = await deviceFor(context, server, athlete);
    const keeper = () =>
        createJournalDrafts({ ...device.workspace, clock: device.clock, onCopied: () => {} });
    let draft;
    const open = (params = { id }) => (draft = keeper().open({ date: TODAY, ...params }));
    open();
    const onTheServer = async () => (await onServer(athlete, JOURNAL)).map(textOf).sort();
    return {
        id,
        athlete,
        device,
        keeper,
        open,
        onTheServer,
        text: () => textOf(draft),
        type: (text) =>
            keeper().keep((draft = keeper().edit(draft, { body: journalBodyOf(text) }))),
        finish: async () => {
            await keeper().saveAll();
            await device.sync();
            assert.deepEqual(draftsAmong(device.workspace.local.store.getState()), []);
            return onTheServer();
        },
    };
};

test('typing on through saves, syncs, lost signal and kills ends in one entry with the last text', (context) =>
    fc.assert(
        fc.asyncProperty(
            fc.array(
                fc.constantFrom('type', 'save', 'typeWhileSaving', 'offline', 'sync', 'kill'),
                { minLength: 6 },
            ),
            async (names) => {
                const { device, keeper, open, text, type, finish } = await writing(context);
                let expected = text();
                const steps = {
                    type: () => type((expected += ' more')),
                    save: () => keeper().saveAll(),
                    typeWhileSaving: async () => {
                        const stop = device.workspace.queue.store.subscribe(steps.type);
                        await steps.save();
                        stop();
                    },
                    offline: () => device.setOffline(true),
                    sync: () => device.sync(),
                    kill: async () => {
                        await device.restart();
                        await device.workspace.cache.loadAll();
                        assert.equal(textOf(open()), expected);
                    },
                };
                for (const name of names) await steps[name]();
                device.setOffline(false);
                assert.deepEqual(await finish(), [expected]);
            },
        ),
        { seed: 8, numRuns: 25 },
    ));

test('text that arrives from another device while the editor is open is kept beside it', async (context) => {
    const { id, athlete, device, type, finish } = await writing(context);
    await athlete.write(JOURNAL, anEntry('Hills, from the tablet', { id }));
    await device.sync();
    await type('Hills, from the phone');
    await finish();
    await type('Hills, from the phone again');

    assert.deepEqual(await finish(), ['Hills, from the phone again', 'Hills, from the tablet']);
});

test('an entry deleted elsewhere comes back with what was typed into it', async (context) => {
    const { id, athlete, device, type, finish } = await writing(context);
    await type('Hills, twice');
    await athlete.erase(JOURNAL, id);
    await device.sync();

    assert.deepEqual(await finish(), ['Hills, twice']);
});

test('an emptied entry keeps its text, and writing on makes no copy', async (context) => {
    const { type, finish } = await writing(context);
    await type(' ');
    assert.deepEqual(await finish(), ['Hills']);
    await type('Track');
    assert.deepEqual(await finish(), ['Track']);
});

test('with a full disk the save fails, and the text goes straight to the server', async (context) => {
    const { id, device, keeper, type, onTheServer, finish } = await writing(context);
    device.storage.isFull = () => true;
    await assert.rejects(type('Hills, on a full phone'), /full/);
    await assert.rejects(keeper().save(id), /full/);
    await waitUntil(async () => (await onTheServer()).includes('Hills, on a full phone'));

    device.storage.isFull = () => false;
    assert.deepEqual(await finish(), ['Hills, on a full phone']);
});

for (const [when, shiftMs, expected] of [
    ['replaces the entry', 60_000, ['Refused, put right']],
    ['stands beside an entry that was edited since', -60_000, ['Hills', 'Refused, put right']],
]) {
    test(`a refused write that is put right ${when}`, async (context) => {
        const { id, device, open, text, type, finish } = await writing(context);
        const updatedAt = new Date(server.clock() + shiftMs).toISOString();
        const write = anEntry('Refused', { id, updatedAt });
        await device.workspace.queue.add({
            collection: JOURNAL,
            write,
            refusal: { code: 'too_large' },
        });
        open({ refused: device.queued().refused[0] });
        await type(`${text()}, put right`);
        await device.restart();

        assert.deepEqual(await finish(), expected);
        assert.deepEqual(device.queued().refused, []);
    });
}
