import { addDays, earliestFirst, HISTORY_PARTS, isLive } from '@plimsoll/core';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../context/appContexts.js';
import { RECENT_DAYS } from '../stores/recordCache.js';
import { useStoreInView } from './useStoreInView.js';

/** A collection's live records in no order, with unsent writes laid over them as `pending`. */
export const useRecords = (collection) =>
    useStoreInView(useWorkspace().view.store, (view) => view[collection]);

export const useNewestFirst = (collection) => {
    const records = useRecords(collection);
    return useMemo(() => [...records].sort((a, b) => earliestFirst(b, a)), [records]);
};

export const useRecord = (collection, id) => {
    const { store, versionOf } = useWorkspace().view;
    const version = useStoreInView(store, () => versionOf(collection, id));
    return isLive(version) ? version : undefined;
};

/** The record as it was when the screen opened, for a form that starts from it. */
export const useRecordAsOpened = (collection, id) => {
    const { versionOf } = useWorkspace().view;
    const [version] = useState(() => versionOf(collection, id));
    return isLive(version) ? version : undefined;
};

const useDerived = (name) => {
    const { store, select } = useWorkspace().view;
    return useStoreInView(store, select[name]);
};

/** The athlete's own history, for core's figures. */
export const useHistory = () => useDerived('history');

/** The same with only the last weeks' check-ins, so that saving one costs no more after ten years. */
export const useRecentHistory = (today) => {
    const training = useDerived('training');
    const checkIns = useRecords('check-ins');
    return useMemo(() => {
        const from = addDays(today, -RECENT_DAYS);
        const recent = checkIns.filter(({ date }) => date >= from);
        return { ...training, ...HISTORY_PARTS['check-ins'](recent) };
    }, [training, checkIns, today]);
};

/** The athlete's assignments. One is done as soon as a log points at it, sent or not. */
export const useAssignments = () => useDerived('assignments');

/** `hasFetched`: the server has listed these at least once. `isWhole`: old months are read in too. */
export const useRecordsProgress = (collections) => {
    const { store } = useWorkspace().cache;
    return {
        hasFetched: useStore(store, ({ cursors }) => collections.every((name) => name in cursors)),
        isWhole: useStore(store, ({ isWhole }) => isWhole),
    };
};
