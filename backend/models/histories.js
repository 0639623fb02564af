import { addDays, addLoad, CHRONIC_DAYS, dayNumber, knownDays } from '@plimsoll/core';
import { and, between, inArray, sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { checkIns, logs, restDays } from '../database/schema/records.js';
import { dayNumberOf, eachAthlete, packedWindow, unpack } from './windows.js';

const earliestLog = sql`(select min(${logs.date}) from ${logs} where ${logs.ownerId} = athlete.id)`;

// One JSON value costs less to read than a row for each athlete.
const asLists = sql`json_agg(json_build_array(athlete.id, ${dayNumberOf(earliestLog)},
    ${packedWindow(logs, logs.load, 'loadsFrom')},
    ${packedWindow(checkIns, checkIns.readiness, 'checkInsFrom')}))`;

const selectWindows = prepared('read histories', (db) =>
    db.select({ rows: asLists }).from(eachAthlete),
);

const toEntry = ([id, firstLogDay, loads, scores]) => {
    const history = { firstLogDay, loads: new Map(), checkIns: new Map(), restDays: new Set() };
    unpack(loads, (day, load) => addLoad(history.loads, day, load));
    unpack(scores, (day, readiness) => history.checkIns.set(day, { readiness }));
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
