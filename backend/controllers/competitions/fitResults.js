import {
    groupBy,
    latestRecordDate,
    settledBetterIs,
    settlePersonalRecords,
    settlesAgainstRecords,
} from '@plimsoll/core';
import { listEntries } from '../../models/entries.js';
import {
    amendResults,
    listPersonalRecordsOf,
    listResultsFor,
    listResultsOf,
} from '../../models/results.js';

export const hasBegun = ({ date }, now) => date <= latestRecordDate(now);

/** An entry's result has its event and date. One in another unit, or before the day, stands alone. */
export const fitToEntry = (result, entry, now) =>
    result.unit === entry.unit && hasBegun(entry, now)
        ? { ...result, event: entry.event, date: entry.date }
        : { ...result, entryId: null };

const athleteOf = ({ athleteId }) => athleteId;

const differ = (a, b) => Object.keys(a).some((field) => a[field] !== b[field]);

const refitOneAthlete = (stored, entries, { now, reversedId }) => {
    const fitted = stored.map((result) => {
        if (!entries.has(result.entryId)) return result;
        const entry = entries.get(result.entryId);
        const moved = fitToEntry(result, entry, now);
        const { betterIs } = moved.entryId && entry.eventId === reversedId ? entry : result;
        const others = stored.filter((other) => other !== result);
        return { ...moved, betterIs: settledBetterIs(others, moved) ?? betterIs };
    });
    const settled = new Map(settlePersonalRecords(fitted).map((result) => [result.id, result]));
    return fitted
        .map((result) => settled.get(result.id) ?? result)
        .filter((result, index) => differ(result, stored[index]));
};

/** The results that are to be fitted, with those that their PRs depend on. */
const withContenders = async (db, misfits, fit) => {
    const records = await listPersonalRecordsOf(db, misfits.map(athleteOf));
    const recordsOf = groupBy(records, athleteOf);
    const needsAll = (result) =>
        !settlesAgainstRecords(recordsOf.get(result.athleteId) ?? [], result, fit(result));
    const readWhole = new Set(misfits.filter(needsAll).map(athleteOf));
    return [...records, ...misfits]
        .filter(({ athleteId }) => !readWhole.has(athleteId))
        .concat(await listResultsOf(db, [...readWhole]));
};

/**
 * Carries a change of a competition into its results, and their PRs. The entrants are locked.
 * `change.reversedId` is an event whose direction changed.
 */
export const refitResults = async (db, competitionId, change) => {
    const entries = new Map(
        (await listEntries(db, competitionId)).map((entry) => [entry.id, entry]),
    );
    const entryOf = ({ entryId }) => entries.get(entryId);
    const fit = (result) => fitToEntry(result, entryOf(result), change.now);
    const misfits = (await listResultsFor(db, [...entries.keys()])).filter(
        (result) => entryOf(result).eventId === change.reversedId || differ(result, fit(result)),
    );
    if (misfits.length === 0) return;
    const results = await withContenders(db, misfits, fit);
    const byAthlete = [...groupBy(results, athleteOf).values()];
    await amendResults(
        db,
        byAthlete.flatMap((stored) => refitOneAthlete(stored, entries, change)),
    );
};
