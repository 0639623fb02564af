import { addDays, addLoad, CHRONIC_DAYS, dayNumber, knownDays } from '@plimsoll/core';
import { and, between, inArray, sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { checkIns, logs, restDays } from '../database/schema/records.js';

const dayNumberOf = (date) => sql`(${date} - date '1970-01-01')`;

const windowOf = (table, figure, from) => sql`
    select json_agg(${dayNumberOf(table.date)}) days, json_agg(${figure}) figures
    from ${table} where ${table.ownerId} = athlete.id
    and ${table.date} between ${sql.placeholder(from)} and ${sql.placeholder('to')}`;

const earliestLog = sql`(select min(${logs.date}) from ${logs} where ${logs.ownerId} = athlete.id)`;

const windows = sql`unnest(${sql.placeholder('ids')}::uuid[]) athlete(id),
    lateral (${windowOf(logs, logs.load, 'loadsFrom')}) logged,
    lateral (${windowOf(checkIns, checkIns.readiness, 'checkInsFrom')}
        and ${checkIns.kind} = 'daily') checked`;

// One value of flat lists: a row, or even a pair, per record costs far more to send and to read.
const asLists = sql`json_agg(json_build_array(athlete.id, ${dayNumberOf(earliestLog)},
    logged.days, logged.figures, checked.days, checked.figures))`;

const selectWindows = prepared('read histories', (db) =>
    db.select({ rows: asLists }).from(windows),
);

const toEntry = ([id, firstLogDay, logDays, loads, checkInDays, scores]) => {
    const history = { firstLogDay, loads: new Map(), checkIns: new Map(), restDays: new Set() };
    logDays?.forEach((day, index) => addLoad(history.loads, day, loads[index]));
    checkInDays?.forEach((day, index) => history.checkIns.set(day, { readiness: scores[index] }));
    return [id, history];
};

/**
 * A Map from each athlete's id to a history of loads and readiness. `athletes` are `{ id, date }`,
 * and each history covers at least `loadDays` and `checkInDays` up to that athlete's date, and up
 * to the window's own `date` if it has one.
 */
export const readHistories = async (db, athletes, { loadDays, checkInDays, date }) => {
    if (athletes.length === 0) return new Map();
    const dates = [...new Set(athletes.map((one) => one.date)), date].filter(Boolean).sort();
    const [{ rows }] = await selectWindows(db, {
        ids: [...new Set(athletes.map(({ id }) => id))],
        loadsFrom: addDays(dates[0], 1 - loadDays),
        checkInsFrom: addDays(dates[0], 1 - checkInDays),
        to: dates.at(-1),
    });
    return new Map(rows.map(toEntry));
};

/**
 * Core's `knownDays` for each `{ athleteId, date }`. Histories are read without their rest days,
 * which matter only for the few athletes whose ACWR is being explained.
 */
export const countKnownDays = async (db, histories, days) => {
    if (days.length === 0) return [];
    const dates = days.map(({ date }) => date).sort();
    const ids = days.map(({ athleteId }) => athleteId);
    const isInWindow = between(restDays.date, addDays(dates[0], 1 - CHRONIC_DAYS), dates.at(-1));
    const rested = await db
        .select({ id: restDays.ownerId, date: restDays.date })
        .from(restDays)
        .where(and(inArray(restDays.ownerId, ids), isInWindow));
    for (const { id, date } of rested) histories.get(id).restDays.add(dayNumber(date));
    return days.map(({ athleteId, date }) => knownDays(histories.get(athleteId), date));
};
