import { SYNCED_COLLECTIONS } from '@plimsoll/core';
import { fetchChanges, fetchLatestCursor, sendWrite } from '../api/records.js';
import { refusalIn } from './pushWrites.js';

// An assignment is the coach's to restore, apart from the athlete's skip.
const asWrite = (collection, record) => {
    if (collection !== 'assignments') return record;
    return record.skipped
        ? { id: record.id, status: 'skipped', updatedAt: record.updatedAt }
        : null;
};

/** The server was restored from a backup, so this device may hold the only copy of a record. */
const sendAgain = async ({ api, cache, queue, clock }, collection) => {
    await cache.loadAll();
    for (const record of cache.store.getState().records[collection].values()) {
        const write = asWrite(collection, record);
        try {
            if (write) await sendWrite(api, collection, write);
        } catch (error) {
            const refusal = refusalIn(error);
            if (!refusal) throw error;
            if (write === record)
                await queue.add({ collection, write, refusal, clockOffset: clock.offset() });
        }
    }
};

const pullCollection = async (parts, collection) => {
    const { api, cache } = parts;
    const pullFrom = async (since) => {
        const { items, cursor } = await fetchChanges(api, collection, since);
        await cache.keep(collection, items, { cursor, isEverything: !since });
    };
    try {
        await pullFrom(cache.store.getState().cursors[collection]);
    } catch (error) {
        if (error.code !== 'resync') throw error;
        await sendAgain(parts, collection);
        await pullFrom();
    }
};

/** One call finds the collections that have changed since all of them were last up to date. */
export const pullChanges = async (parts) => {
    const { api, cache, isCoach } = parts;
    const { cursors } = cache.store.getState();
    const { cursor, changed } = await fetchLatestCursor(api, cursors.all);
    for (const collection of SYNCED_COLLECTIONS) {
        const isBehind = changed.includes(collection) || !cursors[collection];
        if (isBehind && (collection !== 'templates' || isCoach()))
            await pullCollection(parts, collection);
    }
    if (cursor !== cursors.all) await cache.keepCursorOfAll(cursor);
};
