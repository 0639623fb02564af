// SQL for reading a span of days for each of many athletes, with the parameters `ids` and `to`.
import { sql } from 'drizzle-orm';
import { checkIns } from '../database/schema/records.js';

// More than any figure: the largest load is 6,000.
const FIGURE_ROOM = 10_000;

export const eachAthlete = sql`unnest(${sql.placeholder('ids')}::uuid[]) athlete(id)`;

export const dayNumberOf = (date) => sql`(${date} - date '1970-01-01')`;

/** The athlete's rows since the parameter named `from`. Of check-ins, only the daily ones. */
export const windowOf = (table, from = 'from') => sql`${table} where ${table.ownerId} = athlete.id
    and ${table.date} between ${sql.placeholder(from)} and ${sql.placeholder('to')}
    ${sql`and ${checkIns.kind} = 'daily'`.if(table === checkIns)}`;

/** Each row as one number, its day and then its figure, which is far cheaper to send and to read. */
export const packedWindow = (table, figure, from) => sql`to_json(array(
    select ${dayNumberOf(table.date)} * ${sql.raw(`${FIGURE_ROOM}`)} + ${figure}
    from ${windowOf(table, from)}))`;

export const unpack = (numbers, take) => {
    for (const number of numbers) {
        const day = Math.floor(number / FIGURE_ROOM);
        take(day, number - day * FIGURE_ROOM);
    }
};
