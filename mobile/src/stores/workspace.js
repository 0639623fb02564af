import { dayOnDevice } from '@plimsoll/core';
import { createFormDrafts } from './formDrafts.js';
import { openQueue } from './queue.js';
import { openRecordCache } from './recordCache.js';
import { createRecordView } from './recordView.js';
import { openSavedValues } from './savedValues.js';
import { createSnapshots } from './snapshots.js';
import { createSync } from './sync.js';
import { createWriter } from './writer.js';

/** Copies of what the server has. Signing out clears them. */
export const cachesOn = (disk) => disk.folder('cache');

/** What only this device has: the queue, drafts and choices. They wait for their user's return. */
export const belongingsOn = (disk, userId, signal) => disk.folder('kept').folder(userId, signal);

/** The stores of one sign-in. After `close`, none of them reaches the network or the disk. */
export const openWorkspace = async ({ disk, clock, connect, token, userId, isCoach }) => {
    const closing = new AbortController();
    const { signal } = closing;
    const api = connect(token, signal);
    const caches = cachesOn(disk).folder(userId, signal);
    const belongings = belongingsOn(disk, userId, signal);

    const [cache, queue, local] = await Promise.all([
        openRecordCache(caches.folder('records'), dayOnDevice(clock.now())),
        openQueue(belongings.folder('queue')),
        openSavedValues(belongings.folder('values')),
    ]);
    const snapshots = createSnapshots({ folder: caches.folder('snapshots'), api, clock });
    const view = createRecordView({ cache, queue });
    const sync = createSync({ api, clock, cache, queue, snapshots, signal, isCoach });
    const writer = createWriter({ userId, api, clock, cache, queue, view, sync });

    return {
        userId,
        api,
        cache,
        queue,
        local,
        snapshots,
        view,
        sync,
        writer,
        formDrafts: createFormDrafts({ userId, local, cache, view, sync, clock }),
        close: () => closing.abort(),
    };
};
