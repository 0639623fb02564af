import { addDays } from '@plimsoll/core';
import { sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { checkIns, logs } from '../database/schema/records.js';

const dayNumberOf = (date) => sql`(${date} - date '1970-01-01')`;

const windowOf = (table, from) => sql`${table} where ${table.ownerId} = athlete.id
    and ${table.date} between ${sql.placeholder(from)} and ${sql.placeholder('to')}`;

const pairsOf = (date, value) =>
    sql`coalesce(json_agg(array[${dayNumberOf(date)}, ${value}]), '[]')`;

// One aggregate per athlete: a row per record costs several times more to send and to read.
const selectWindows = prepared('read histories', (db) =>
    db
        .select({
            id: sql`athlete.id`,
            firstLogDay: sql`(select ${dayNumberOf(sql`min(${logs.date})`)} from ${logs} where ${logs.ownerId} = athlete.id)`,
            loads: sql`(select ${pairsOf(logs.date, logs.load)} from ${windowOf(logs, 'loadsFrom')})`,
            scores: sql`(select ${pairsOf(checkIns.date, checkIns.readiness)}
                from ${windowOf(checkIns, 'checkInsFrom')} and ${checkIns.kind} = 'daily')`,
        })
        .from(sql`unnest(${sql.placeholder('ids')}::uuid[]) athlete(id)`),
);

const toHistory = ({ firstLogDay, loads, scores }) => {
    const history = { firstLogDay, loads: new Map(), checkIns: new Map(), restDays: new Set() };
    for (const [day, load] of loads) history.loads.set(day, (history.loads.get(day) ?? 0) + load);
    for (const [day, readiness] of scores) history.checkIns.set(day, { readiness });
    return history;
};

/**
 * A Map from each athlete's id to a history of loads and readiness. `athletes` are `{ id, date }`,
 * and each history covers at least `loadDays` and `checkInDays` up to that athlete's date, and up
 * to the window's own `date` if it has one.
 */
export const readHistories = async (db, athletes, { loadDays, checkInDays, date }) => {
    if (athletes.length === 0) return new Map();
    const dates = [...new Set(athletes.map((one) => one.date)), date].filter(Boolean).sort();
    const rows = await selectWindows(db, {
        ids: [...new Set(athletes.map(({ id }) => id))],
        loadsFrom: addDays(dates[0], 1 - loadDays),
        checkInsFrom: addDays(dates[0], 1 - checkInDays),
        to: dates.at(-1),
    });
    return new Map(rows.map((row) => [row.id, toHistory(row)]));
};
