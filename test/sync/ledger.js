// What the devices said was saved, against what the server was sent and what it ended up with.
import assert from 'node:assert/strict';
import { groupBy, sum } from '@plimsoll/core';
import { onServer } from './samples.js';

const markIn = (content) => JSON.stringify(content ?? '').match(/mark-\d+/)?.[0] ?? 'no mark';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

const described = ({ id, mark }) => `${id} ${mark}`;

export const createLedger = (athlete, devices, collections) => {
    const saved = new Map(devices.map((device) => [device, []]));
    const accepted = [];

    for (const device of devices) {
        device.onAccepted = ({ url, data, params }, answer) => {
            const [, collection, id] = url.split('/');
            const { updatedAt } = params ?? JSON.parse(data ?? '{}');
            const isRepeat = accepted.some(
                (write) =>
                    write.device === device &&
                    write.id === id &&
                    write.updatedAt === updatedAt &&
                    write.mark === markIn(data),
            );
            if (updatedAt && !isRepeat)
                accepted.push({
                    device,
                    collection,
                    id,
                    updatedAt,
                    mark: markIn(data),
                    won: markIn(answer.data) === markIn(data),
                });
        };
    }

    // A journal copy is the one write that a device makes by itself.
    const isCopy = (write) =>
        !saved.get(write.device).some((one) => described(one) === described(write));

    const checkEachSavedWriteArrivedOnceInOrder = () => {
        for (const [device, writes] of saved) {
            const arrived = accepted.filter((write) => write.device === device && !isCopy(write));
            assert.deepEqual(arrived.map(described), writes.map(described));
        }
    };

    const checkLosingJournalTextWasCopiedOnce = () => {
        const copies = accepted.filter(isCopy);
        const copied = copies.map(({ mark }) => mark);
        assert.deepEqual(copied, [...new Set(copied)]);
        const edits = accepted.filter(
            (write) => write.collection === 'journal-entries' && !isCopy(write),
        );
        assert.ok(
            copied.every((mark) => edits.some((edit) => edit.mark === mark)),
            'an unsaved write was sent',
        );
        for (const own of groupBy(
            edits,
            ({ device, id }) => `${devices.indexOf(device)} ${id}`,
        ).values()) {
            const { won, mark } = own.at(-1);
            assert.ok(won || mark === 'no mark' || copied.includes(mark), `${mark} was lost`);
        }
    };

    const checkLatestWriteStands = (stored) => {
        for (const [id, writes] of groupBy(accepted, (write) => write.id)) {
            const latest = writes.reduce((best, write) =>
                write.updatedAt > best.updatedAt ? write : best,
            );
            assert.equal(markIn(stored[id]), latest.mark);
        }
    };

    return {
        noteSaved: (device, record) =>
            saved.get(device).push({ id: record.id, mark: markIn(record) }),

        audit: async () => {
            const everything = {};
            for (const device of devices) {
                await device.restart();
                await device.workspace.cache.loadAll();
                assert.deepEqual(device.queued(), { waiting: [], refused: [] });
            }
            for (const collection of collections) {
                const stored = byId(await onServer(athlete, collection));
                for (const device of devices)
                    assert.deepEqual(byId(device.records(collection)), stored);
                Object.assign(everything, stored);
            }
            checkEachSavedWriteArrivedOnceInOrder();
            checkLosingJournalTextWasCopiedOnce();
            checkLatestWriteStands(everything);
            return sum([...saved.values()].map(({ length }) => length));
        },
    };
};
