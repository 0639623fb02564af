import { groupResults, LIMITS } from '@plimsoll/core';
import { useMemo } from 'react';
import { fetchEntries } from '../api/competitions.js';
import { useRecords } from './useRecords.js';
import { useSnapshot } from './useSnapshot.js';

export const useResultGroups = () => {
    const results = useRecords('results');
    return useMemo(() => groupResults(results), [results]);
};

/**
 * The athlete's entries as last heard, latest first, each with its `result` if it has one. They are
 * the last year's, unless `since` is an earlier date.
 */
export const useEntries = (since) => {
    const recent = useSnapshot('own/entries', (api) => fetchEntries(api)).data;
    const needsAll = since < recent?.from;
    const all = useSnapshot(needsAll && 'own/entries/all', (api) =>
        fetchEntries(api, LIMITS.earliestDate),
    ).data;
    const entries = (all ?? recent)?.items;
    const results = useRecords('results');
    return useMemo(() => {
        const byEntry = new Map(results.map((result) => [result.entryId, result]));
        return entries?.map((entry) => ({ ...entry, result: byEntry.get(entry.id) }));
    }, [entries, results]);
};
