// A competition as its coach sees it.
import { earliestFirst, groupBy, progressionOf, resultGroupKey } from '@plimsoll/core';
import { listCompetitionsOf, listEvents } from '../../models/competitions.js';
import { countEntries, listEntries } from '../../models/entries.js';
import { listRecordMarks } from '../../models/recordMarks.js';
import { requireTeam } from '../teams.js';
import { requireCompetition } from './access.js';

const USUAL_LIMIT = 20;
const NO_ENTRIES = { athleteCount: 0, entryCount: 0, resultCount: 0, prCount: 0 };

const recordKey = (result) => `${result.athleteId} ${resultGroupKey(result)}`;

const asRecord = (mark) =>
    mark ? { value: mark.value, date: mark.date, betterIs: mark.betterIs } : null;

/**
 * Gives each entry of one competition the athlete's PR in its event, and what that would be without
 * the competition. A phone can then judge a new mark, or a corrected one, offline.
 */
export const withRecords = async (db, entries) => {
    if (entries.length === 0) return [];
    const [{ competitionId }] = entries;
    const athleteIds = [...new Set(entries.map(({ athleteId }) => athleteId))];
    const marks = await listRecordMarks(db, { athleteIds, competitionId });
    const byKey = groupBy(marks.sort(earliestFirst), recordKey);
    return entries.map((entry) => {
        const own = byKey.get(recordKey(entry)) ?? [];
        const elsewhere = own.filter(({ isOfCompetition }) => !isOfCompetition);
        return {
            ...entry,
            record: asRecord(own.find(({ isPr }) => isPr)),
            earlierRecord: asRecord(progressionOf(elsewhere).at(-1)),
        };
    });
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
