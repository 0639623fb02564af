import { assignmentStatus, buildHistory, earliestFirst } from '@plimsoll/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../context/appContexts.js';

/** A collection's live records in no order, with unsent writes laid over them as `pending`. */
export const useRecords = (collection) =>
    useStore(useWorkspace().view.store, (view) => view[collection]);

export const useNewestFirst = (collection) => {
    const records = useRecords(collection);
    return useMemo(() => [...records].sort((a, b) => earliestFirst(b, a)), [records]);
};

export const useRecord = (collection, id) => {
    const records = useRecords(collection);
    return useMemo(() => records.find((record) => record.id === id), [records, id]);
};

/** The athlete's own history, for core's figures. */
export const useHistory = () => {
    const logs = useRecords('logs');
    const checkIns = useRecords('check-ins');
    const restDays = useRecords('rest-days');
    return useMemo(() => buildHistory({ logs, checkIns, restDays }), [logs, checkIns, restDays]);
};

/** The athlete's assignments. One is done as soon as a log points at it, sent or not. */
export const useAssignments = () => {
    const assignments = useRecords('assignments');
    const logs = useRecords('logs');
    return useMemo(() => {
        const loggedIds = new Set(logs.map(({ assignmentId }) => assignmentId));
        return assignments.map((assignment) => {
            const status = assignmentStatus({
                skipped: assignment.skipped,
                logged: loggedIds.has(assignment.id),
            });
            return status === assignment.status ? assignment : { ...assignment, status };
        });
    }, [assignments, logs]);
};

/** `hasFetched`: the server has listed these at least once. `isWhole`: old months are read in too. */
export const useRecordsProgress = (collections) => {
    const { store } = useWorkspace().cache;
    return {
        hasFetched: useStore(store, ({ cursors }) => collections.every((name) => name in cursors)),
        isWhole: useStore(store, ({ isWhole }) => isWhole),
    };
};
