// A competition as its coach sees it.
import { resultGroupKey } from '@plimsoll/core';
import { listCompetitionsOf, listEvents } from '../../models/competitions.js';
import { countEntries, listEntries } from '../../models/entries.js';
import { listPersonalRecordsOf } from '../../models/results.js';
import { requireTeam } from '../teams.js';
import { requireCompetition } from './access.js';

const USUAL_LIMIT = 20;
const NO_ENTRIES = { athleteCount: 0, entryCount: 0, resultCount: 0, prCount: 0 };

const recordKey = (result) => `${result.athleteId} ${resultGroupKey(result)}`;

/** Gives each entry the athlete's PR in its event, so that a phone can flag a new one offline. */
export const withRecords = async (db, entries) => {
    const records = await listPersonalRecordsOf(db, [
        ...new Set(entries.map(({ athleteId }) => athleteId)),
    ]);
    const byKey = new Map(
        records.map(({ value, date, betterIs, ...result }) => [
            recordKey(result),
            { value, date, betterIs },
        ]),
    );
    return entries.map((entry) => ({ ...entry, record: byKey.get(recordKey(entry)) ?? null }));
};

export const sheetOf = async (db, competition) => ({
    ...competition,
    events: await listEvents(db, competition.id),
    entries: await withRecords(db, await listEntries(db, competition.id)),
});

export const getCompetition = async ({ db }, { user, params }) =>
    sheetOf(db, await requireCompetition(db, user, params.id));

export const listCompetitions = async (
    { db },
    { user, query: { limit = USUAL_LIMIT, ...filter } },
) => {
    if (filter.teamId) await requireTeam(db, user, filter.teamId);
    const found = await listCompetitionsOf(db, user.id, { ...filter, limit: limit + 1 });
    const counted = await countEntries(
        db,
        found.map(({ id }) => id),
    );
    const counts = new Map(counted.map((row) => [row.id, row]));
    return {
        items: found
            .slice(0, limit)
            .map((one) => ({ ...one, ...NO_ENTRIES, ...counts.get(one.id) })),
        more: found.length > limit,
    };
};
