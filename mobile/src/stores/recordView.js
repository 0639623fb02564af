// What the screens see: the waiting writes laid over the cached records.
import {
    applyWrite,
    isLive,
    Refusal,
    settlePersonalRecords,
    SYNCED_COLLECTIONS,
} from '@plimsoll/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createSelectors } from './derivedRecords.js';

const settleResults = (records) => {
    for (const result of settlePersonalRecords([...records.values()].filter(isLive)))
        records.set(result.id, result);
};

const overlay = (collection, cached, writes) => {
    const records = new Map(cached);
    const settle = collection === 'results' ? settleResults : () => {};
    settle(records);
    for (const write of writes) {
        try {
            records.set(write.id, {
                ...applyWrite(collection, records.get(write.id), write),
                pending: true,
            });
            settle(records);
        } catch (error) {
            // The server will refuse it too, and the user hears of it then.
            if (!(error instanceof Refusal)) throw error;
        }
    }
    return records;
};

/** The store holds each collection's live records, in no order. Unsent ones are `pending`. */
export const createRecordView = ({ cache, queue }) => {
    const store = createStore(() => ({}));
    const built = {};

    const rebuild = () => {
        const { waiting } = queue.store.getState();
        for (const collection of SYNCED_COLLECTIONS) {
            const cached = cache.store.getState().records[collection];
            const writes = waiting
                .filter((entry) => entry.collection === collection)
                .map(({ write }) => write);
            if (built[collection]?.cached === cached && shallow(built[collection].writes, writes))
                continue;
            const records = overlay(collection, cached, writes);
            built[collection] = { cached, writes, records };
            store.setState({ [collection]: [...records.values()].filter(isLive) });
        }
    };

    rebuild();
    cache.store.subscribe(rebuild);
    queue.store.subscribe(rebuild);
    return {
        store,
        select: createSelectors(),
        versionOf: (collection, id) => built[collection]?.records.get(id),
    };
};
