import { REPORT_DAYS } from '@plimsoll/core';
import { sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { checkIns } from '../database/schema/records.js';

const objectOf = (fields) =>
    sql`json_build_object(${sql.join(
        fields.map((field) => sql`${sql.raw(`'${field}'`)}, ${checkIns[field]}`),
        sql`, `,
    )})`;

// Walks the index backwards from the athlete's day, so earlier seasons cost nothing.
const newest = (
    fields,
    condition,
    tieBreaker = sql``,
) => sql`(select ${objectOf(fields)} from ${checkIns}
    where ${checkIns.ownerId} = athlete.id and ${checkIns.date} <= athlete.day and ${condition}
    order by ${checkIns.date} desc ${tieBreaker} limit 1)`;

const selectLatest = prepared('read latest check-ins', (db) =>
    db
        .select({
            id: sql`athlete.id`,
            lastCheckIn: newest(['date', 'readiness'], sql`${checkIns.kind} = 'daily'`),
            report: newest(
                ['date', 'ill', 'painArea', 'painSide'],
                sql`${checkIns.date} > athlete.day - ${REPORT_DAYS}::int
                    and (${checkIns.ill} or ${checkIns.painArea} is not null)`,
                sql`, ${checkIns.updatedAt} desc`,
            ),
        })
        .from(
            sql`unnest(${sql.placeholder('ids')}::uuid[], ${sql.placeholder('days')}::date[]) athlete(id, day)`,
        ),
);

/**
 * A Map from each athlete's id to their last daily check-in and their latest recent report of pain
 * or illness, as of that athlete's `date`. Either may be null.
 */
export const readLatestCheckIns = async (db, athletes) => {
    const rows = await selectLatest(db, {
        ids: athletes.map(({ id }) => id),
        days: athletes.map(({ date }) => date),
    });
    return new Map(rows.map((row) => [row.id, row]));
};
