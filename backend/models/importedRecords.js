/**
 * A batch is `{ athleteIds, firstDate, lastDate, dailies, otherCheckIns, logs }`. The last three are
 * JSON arrays of table rows. Only PostgreSQL parses them, so a large file never occupies this thread.
 */
import { IMPORT_STAMP, WELLNESS_ITEMS } from '@plimsoll/core';
import { and, between, eq, exists, sql } from 'drizzle-orm';
import { isAnyOf } from '../database/prepared.js';
import { unjudgedWrites } from '../database/schema/alerts.js';
import { checkIns, logs } from '../database/schema/records.js';
import { CHECK_IN_COLUMNS, LOG_COLUMNS } from './importBatch.js';
import { collections, currentChangeNumber } from './records.js';

const listed = (names, prefix = '') => sql.raw(names.map((name) => prefix + name).join(', '));

const within = (table, { athleteIds, firstDate, lastDate }) =>
    and(isAnyOf(table.ownerId, athleteIds), between(table.date, firstDate, lastDate));

const fileRows = (table, json) =>
    sql`select * from json_populate_recordset(null::${table}, ${json}) with ordinality`;

// What `bury` leaves of an untouched imported record. An athlete's own delete has a real stamp.
const wasUndone = sql`(${checkIns.deleted}
    and ${checkIns.updatedAt} = ${IMPORT_STAMP}::timestamptz + interval '1 millisecond')`;

const onFreeDates = (json) => sql`
    select * from (${fileRows(checkIns, json)}) file
    where (select ${wasUndone} from ${checkIns}
        where ${checkIns.ownerId} = file.owner_id and ${checkIns.id} = file.id) is not false`;

// Of rows that are alike, the file's count less the stored count. A window and not a join, which
// the planner could make quadratic since it can't tell how long the JSON is.
const beyondThoseStored = (table, json, alike, batch) => sql`
    select * from (
        select *, count(ordinality) over twins as nth,
            count(*) filter (where ordinality is null) over twins as stored
        from (${fileRows(table, json)}
            union all select *, null from ${table} where ${within(table, batch)}) together
        window twins as (partition by owner_id, date, ${listed(alike)} order by ordinality nulls first)
    ) counted where nth > stored`;

const newRowsOf = (batch) => [
    { table: checkIns, columns: CHECK_IN_COLUMNS, rows: onFreeDates(batch.dailies) },
    {
        table: checkIns,
        columns: CHECK_IN_COLUMNS,
        rows: beyondThoseStored(checkIns, batch.otherCheckIns, ['kind', ...WELLNESS_ITEMS], batch),
    },
    {
        table: logs,
        columns: LOG_COLUMNS,
        rows: beyondThoseStored(logs, batch.logs, ['minutes', 'rpe'], batch),
    },
];

export const countNewRecords = async (db, batch) => {
    const counts = newRowsOf(batch).map(({ rows }) => sql`(select count(*) from (${rows}) fresh)`);
    const { rows } = await db.execute(sql`select (${sql.join(counts, sql` + `)})::int as count`);
    return rows[0].count;
};

/** For locked athletes. Answers how many were stored. The only conflict is an undo's tombstone. */
export const insertNewRecords = async (db, batch, importId) => {
    let added = 0;
    for (const { table, columns, rows } of newRowsOf(batch)) {
        const all = [...columns, 'import_id', 'deleted', 'updated_at', 'change_number'];
        const { rowCount } = await db.execute(sql`
            insert into ${table} (${listed(all)})
            select ${listed(columns)}, ${importId}::uuid, false, ${IMPORT_STAMP}::timestamptz,
                ${currentChangeNumber(sql`fresh.owner_id`)}
            from (${rows}) fresh order by owner_id, date
            on conflict (owner_id, id) do update set (${listed(all)}) = (${listed(all, 'excluded.')})`);
        added += rowCount;
    }
    return added;
};

/** Records keep the id of an import that went with its importer's account. */
export const isIdOnRecords = async (db, batch, importId) => {
    const [onCheckIn, onLog] = [checkIns, logs].map((table) =>
        exists(
            db
                .select()
                .from(table)
                .where(and(within(table, batch), eq(table.importId, importId))),
        ),
    );
    return (await db.execute(sql`select where ${onCheckIn} or ${onLog}`)).rowCount > 0;
};

/** Buries what locked athletes have left untouched of an import, and answers how much that was. */
export const buryImportedRecords = async (db, { id, firstDate, lastDate }, athleteIds) => {
    const untouched = (table) =>
        and(
            within(table, { athleteIds, firstDate, lastDate }),
            eq(table.importId, id),
            eq(table.updatedAt, IMPORT_STAMP),
        );
    const buried = [
        await collections['check-ins'].bury(db, untouched(checkIns)),
        await collections.logs.bury(db, untouched(logs)),
    ];
    return buried[0].rowCount + buried[1].rowCount;
};

/** Has each athlete's alerts judged once, after the transaction. */
export const noteForJudging = (db, athleteIds) =>
    db.insert(unjudgedWrites).values(athleteIds.map((athleteId) => ({ athleteId })));
