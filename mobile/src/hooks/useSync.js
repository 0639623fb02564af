import { useCallback, useMemo } from 'react';
import { useWorkspace } from '../context/appContexts.js';
import { useStoreInView } from './useStoreInView.js';

/** `{ waiting, refused }`: the queue's entries. */
export const useQueue = () => useStoreInView(useWorkspace().queue.store);

/** `{ isRunning, isOffline, syncedAt }` */
export const useSyncState = () => useStoreInView(useWorkspace().sync.store);

/** Whether the last attempt to reach the server failed. */
export const useIsOffline = () =>
    useStoreInView(useWorkspace().sync.store, ({ isOffline }) => isOffline);

/** The latest waiting write for each id, to lay over a snapshot. */
export const useWaitingWrites = (collection) => {
    const { waiting } = useQueue();
    return useMemo(
        () =>
            new Map(
                waiting
                    .filter((entry) => entry.collection === collection)
                    .map(({ write }) => [write.id, write]),
            ),
        [waiting, collection],
    );
};

/** A function that syncs the records, and fetches the snapshots on screen again. */
export const useRefreshAll = () => {
    const workspace = useWorkspace();
    return useCallback(async () => {
        workspace?.snapshots.invalidate();
        await workspace?.sync.run();
    }, [workspace]);
};
