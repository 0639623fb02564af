// The marks that a competition's results are measured against.
import { and, eq, isNotNull, not, sql } from 'drizzle-orm';
import { isAnyOf } from '../database/prepared.js';
import { competitionEvents, entries } from '../database/schema/competitions.js';
import { results } from '../database/schema/records.js';

const { ownerId, event, unit, value, date, betterIs, isPr, entryId } = results;
const BEST_FIRST = sql`case ${betterIs} when 'lower' then ${value} else -${value} end`;

/**
 * The athletes' PRs. For one who set a PR at the competition, also their best mark from elsewhere
 * under each spelling of an event.
 */
export const listRecordMarks = async (db, { athleteIds, competitionId }) => {
    const itsEntries = db
        .select({ id: entries.id })
        .from(entries)
        .innerJoin(competitionEvents, eq(competitionEvents.id, entries.eventId))
        .where(eq(competitionEvents.competitionId, competitionId));
    const isOfCompetition = sql`coalesce(${entryId} in ${itsEntries}, false)`;
    const mark = { athleteId: ownerId, event, unit, value, date, betterIs, isPr, isOfCompetition };

    const records = await db
        .select(mark)
        .from(results)
        .where(and(isAnyOf(ownerId, athleteIds), sql`${isPr}`));
    const setters = records.filter((one) => one.isOfCompetition).map((one) => one.athleteId);
    if (setters.length === 0) return records;

    const elsewhere = await db
        .selectDistinctOn([ownerId, event, unit], mark)
        .from(results)
        .where(and(isAnyOf(ownerId, setters), isNotNull(value), not(isOfCompetition)))
        .orderBy(ownerId, event, unit, BEST_FIRST, date);
    return [...records, ...elsewhere];
};
