import { groupResults } from '@plimsoll/core';
import { useMemo } from 'react';
import { fetchEntries } from '../api/competitions.js';
import { useRecords } from './useRecords.js';
import { useSnapshot } from './useSnapshot.js';

export const useResultGroups = () => {
    const results = useRecords('results');
    return useMemo(() => groupResults(results), [results]);
};

/** The athlete's entries as last heard, latest first, each with its `result` if it has one. */
export const useEntries = () => {
    const entries = useSnapshot('entries', fetchEntries).data?.items;
    const results = useRecords('results');
    return useMemo(() => {
        const byEntry = new Map(results.map((result) => [result.entryId, result]));
        return entries?.map((entry) => ({ ...entry, result: byEntry.get(entry.id) }));
    }, [entries, results]);
};
