import { randomUUID } from 'node:crypto';
import { addDays, checkStamp, dayInZone, invalidField, LIMITS, notFound } from '@plimsoll/core';
import { findCompetition } from '../../models/competitions.js';
import { findEntry, listEntriesOf, markCleared } from '../../models/entries.js';
import { lockUsers } from '../../models/users.js';
import { requireRoom } from '../planLimits.js';
import { writeUnderLock } from '../records/write.js';
import { hasBegun } from './fitResults.js';
import { withRecords } from './sheet.js';

const USUAL_DAYS_BACK = 365;

const requireEntry = async (db, coach, id) => {
    const entry = await findEntry(db, id);
    const competition = entry && (await findCompetition(db, coach.id, entry.competitionId));
    if (!competition) throw notFound('entry');
    return { entry, teamId: competition.teamId };
};

const lineOf = async (db, entry) => (await withRecords(db, [entry]))[0];

const resultFrom = (entry, { value, status, unit = entry.unit }, now) => {
    if (!hasBegun(entry, now))
        throw invalidField('value', "That competition's day hasn't come yet.");
    if (unit !== entry.unit)
        throw invalidField(
            'unit',
            `That event is now measured in ${entry.unit}. Type the mark again.`,
        );
    // The athlete's own direction for the event stands.
    const { betterIs } = entry.record ?? entry;
    return {
        entryId: entry.id,
        event: entry.event,
        date: entry.date,
        unit,
        betterIs,
        value,
        status,
    };
};

/** Writes the athlete's own record, or without a `mark` deletes it. Answers the entry as it then is. */
const writeEntryResult = ({ transaction, clock }, coach, id, { mark, updatedAt }) =>
    transaction(async (db) => {
        const { athleteId } = (await requireEntry(db, coach, id)).entry;
        await lockUsers(db, [coach.id, athleteId]);
        const { entry, teamId } = await requireEntry(db, coach, id);
        const now = clock();
        checkStamp(updatedAt, now);
        await requireRoom(db, coach.id, 'teams', [teamId], now);
        await requireRoom(db, coach.id, 'athletes', [athleteId], now);
        if (entry.updatedAt && updatedAt <= entry.updatedAt) return lineOf(db, entry);

        if (mark || entry.resultId) {
            const fields = mark
                ? resultFrom(await lineOf(db, entry), mark, now)
                : { deleted: true };
            const write = { ...fields, id: entry.resultId ?? randomUUID(), updatedAt };
            await writeUnderLock(db, { collection: 'results', ownerId: athleteId, write, now });
        } else {
            await markCleared(db, id, updatedAt);
        }
        return lineOf(db, await findEntry(db, id));
    });

export const putEntryResult = (context, { user, params, body: { updatedAt, ...mark } }) =>
    writeEntryResult(context, user, params.id, { mark, updatedAt });

export const deleteEntryResult = (context, { user, params, query }) =>
    writeEntryResult(context, user, params.id, query);

export const listOwnEntries = async ({ db, clock }, { user, query }) => {
    const from = query.from ?? addDays(dayInZone(clock(), user.timeZone), -USUAL_DAYS_BACK);
    return { from, items: await listEntriesOf(db, user.id, { from, limit: LIMITS.pageSize }) };
};
