// A deleted record keeps its row with every content column null, so a query by date never meets one.
import { sql } from 'drizzle-orm';
import {
    bigint,
    boolean,
    check,
    date,
    doublePrecision,
    index,
    integer,
    json,
    pgTable,
    primaryKey,
    text,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';
import { instant, madeAt } from '../columns.js';
import { userReference } from './accounts.js';

export const recordTable = (name, { required, optional, indexes = () => [] }) =>
    pgTable(
        name,
        {
            ownerId: userReference(),
            id: uuid().notNull(),
            changeNumber: bigint({ mode: 'number' }).notNull(),
            updatedAt: instant().notNull(),
            createdAt: instant(),
            deleted: boolean().notNull().default(false),
            ...required,
            ...optional,
        },
        (table) => {
            const listed = (columns) =>
                sql.join(
                    Object.keys(columns).map((key) => table[key]),
                    sql`, `,
                );
            return [
                // Ids are the owner's alone, so nobody can take or probe another's.
                primaryKey({ columns: [table.ownerId, table.id] }),
                index().on(table.ownerId, table.changeNumber, table.id),
                check(
                    `${name}_whole_or_empty`,
                    sql`0 = case when ${table.deleted} then num_nonnulls(${listed({ ...required, ...optional })}) else num_nulls(${listed(required)}) end`,
                ),
                ...indexes(table),
            ];
        },
    );

export const checkIns = recordTable('check_ins', {
    required: {
        date: date(),
        sleep: integer(),
        energy: integer(),
        soreness: integer(),
        mood: integer(),
        readiness: integer(),
        kind: text(),
        source: text(),
    },
    optional: {
        hoursSlept: doublePrecision(),
        notes: text(),
        ill: boolean(),
        painArea: text(),
        painSide: text(),
        importId: uuid(),
    },
    // With the figure in the index, a team's window is read without visiting the rows.
    indexes: (table) => [
        index().on(table.ownerId, table.date, table.kind, table.readiness),
        index('check_ins_reports')
            .on(table.ownerId, table.date)
            .where(sql`${table.ill} or ${table.painArea} is not null`),
    ],
});

export const logs = recordTable('logs', {
    required: { date: date(), minutes: integer(), rpe: integer(), load: integer(), type: text() },
    optional: { assignmentId: uuid(), exercises: json(), importId: uuid() },
    indexes: (table) => [
        index().on(table.ownerId, table.date, table.load),
        index()
            .on(table.assignmentId)
            .where(sql`${table.assignmentId} is not null`),
    ],
});

export const results = recordTable('results', {
    required: { date: date(), event: text(), unit: text(), betterIs: text(), isPr: boolean() },
    optional: { value: doublePrecision(), status: text(), entryId: uuid() },
    indexes: (table) => [
        uniqueIndex()
            .on(table.entryId)
            .where(sql`${table.entryId} is not null`),
        index('results_personal_records_index')
            .on(table.ownerId)
            .where(sql`${table.isPr}`),
        index().on(table.ownerId, table.date),
    ],
});

export const journalEntries = recordTable('journal_entries', {
    required: { date: date(), body: json(), tags: json() },
});

export const timerPresets = recordTable('timer_presets', {
    required: { label: text(), seconds: integer() },
});

export const restDays = recordTable('rest_days', {
    required: { date: date() },
    indexes: (table) => [index().on(table.ownerId, table.date)],
});

/** One row for each restore from backup. The newest id is the epoch that cursors carry. */
export const restores = pgTable('restores', {
    id: uuid().primaryKey().defaultRandom(),
    createdAt: madeAt(),
});
