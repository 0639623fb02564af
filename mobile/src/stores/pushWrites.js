import { isLive, stampAfter, SYNCED_COLLECTIONS } from '@plimsoll/core';
import { v5 as uuidV5 } from 'uuid';
import { sendWrite } from '../api/records.js';

/** A "no" to this write itself. Being signed out, or a wrong clock, is not. */
export const refusalIn = ({ isRefusal, code, message, fields, limit, feature }) =>
    isRefusal && code !== 'signed_out' && code !== 'clock_ahead'
        ? { code, message, fields, limit, feature }
        : null;

const ofSameRecord = (a, b) => a.collection === b.collection && a.write.id === b.write.id;

const restamped = ({ cache, clock }, entry) => {
    const { collection, write, clockOffset } = entry;
    const corrected = Date.parse(write.updatedAt) - clockOffset + clock.offset();
    const version = cache.store.getState().records[collection]?.get(write.id);
    const updatedAt = stampAfter(version, Math.min(corrected, clock.now()));
    return { ...entry, write: { ...write, updatedAt }, clockOffset: clock.offset() };
};

// The copy's id follows from the write, so that a repeat after a crash makes no second copy.
const keepLosingText = async ({ queue }, entry, stored) => {
    const { collection, write } = entry;
    if (collection !== 'journal-entries' || !isLive(write)) return;
    const isSuperseded = queue.store
        .getState()
        .waiting.some((other) => other !== entry && ofSameRecord(other, entry));
    if (isSuperseded || JSON.stringify(stored.body) === JSON.stringify(write.body)) return;
    await queue.add({
        ...entry,
        write: { ...write, id: uuidV5(`${write.id} ${write.updatedAt}`, uuidV5.URL) },
    });
    return { type: 'copied' };
};

const settle = async (parts, entry, stored) => {
    const { cache, queue, snapshots, announce } = parts;
    const copied = await keepLosingText(parts, entry, stored);
    if (SYNCED_COLLECTIONS.includes(entry.collection)) await cache.keep(entry.collection, [stored]);
    else await snapshots.patch(entry.snapshot, stored);
    await queue.remove(entry);
    if (copied) announce(copied);
};

/** Sends the waiting writes one at a time, in order. Rejects when one has to be tried again. */
export const pushWrites = async (parts) => {
    const { api, queue, announce } = parts;
    let lastRestamped;
    for (;;) {
        const [entry] = queue.store.getState().waiting;
        if (!entry) return;
        try {
            await settle(parts, entry, await sendWrite(api, entry.collection, entry.write));
        } catch (error) {
            const refusal = refusalIn(error);
            if (refusal) {
                await queue.replace({ ...entry, refusal });
                announce({ type: 'refused', refusal });
            } else if (error.code === 'clock_ahead' && entry !== lastRestamped) {
                await queue.replace((lastRestamped = restamped(parts, entry)));
            } else {
                throw error;
            }
        }
    }
};
