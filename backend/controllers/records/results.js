import { isLive, settlePersonalRecords, settlesAgainstRecords, tombstoneOf } from '@plimsoll/core';
import { findEntry, markCleared } from '../../models/entries.js';
import { collections } from '../../models/records.js';
import {
    amendResults,
    buryResultOf,
    listPersonalRecordsOf,
    listResultsOf,
} from '../../models/results.js';
import { fitToEntry } from '../competitions/fitResults.js';

// Coach and athlete may each have typed the entry's result, under ids of their own.
const claimEntry = async (db, { ownerId, stored, record, now }) => {
    const unlinked = { ...record, entryId: null };
    const entry = await findEntry(db, record.entryId);
    if (entry?.athleteId !== ownerId) return unlinked;
    const fitted = fitToEntry(record, entry, now);
    if (!fitted.entryId || entry.resultId === record.id) return fitted;

    if (!entry.updatedAt || record.updatedAt > entry.updatedAt) {
        if (entry.resultId) await buryResultOf(db, entry.id);
        return fitted;
    }
    if (isLive(stored)) return unlinked;
    if (!entry.resultId) return tombstoneOf({ id: record.id, updatedAt: entry.updatedAt });
    return { lostTo: (await collections.results.find(db, ownerId, entry.resultId)).stored };
};

const listContenders = async (db, { ownerId, stored, record }) => {
    const records = await listPersonalRecordsOf(db, [ownerId]);
    return settlesAgainstRecords(records, stored, record)
        ? [...records, record].filter(isLive)
        : listResultsOf(db, [ownerId]);
};

export const resultConsequences = {
    isAlone: () => false,

    before: (db, change) => (change.record.entryId ? claimEntry(db, change) : change.record),

    after: async (db, { ownerId, stored, record }) => {
        if (stored?.entryId && stored.entryId !== record.entryId)
            await markCleared(db, stored.entryId, record.updatedAt);
        const changed = settlePersonalRecords(
            await listContenders(db, { ownerId, stored, record }),
        );
        await amendResults(db, changed);
        return changed.find(({ id }) => id === record.id);
    },
};
