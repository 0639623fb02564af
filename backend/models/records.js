// The queries that every synced collection shares.
import { tombstoneOf } from '@plimsoll/core';
import { and, between, eq, getTableColumns, getTableName, lte, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { lookup, oneRowOf } from '../database/lookup.js';
import { given, prepared } from '../database/prepared.js';
import { users } from '../database/schema/accounts.js';
import { unjudgedWrites } from '../database/schema/alerts.js';
import { assignments, templates } from '../database/schema/planning.js';
import * as tables from '../database/schema/records.js';

const mapColumns = (columns, valueOf) =>
    Object.fromEntries(Object.keys(columns).map((key) => [key, valueOf(key)]));

/** The number to stamp on a row that changes after `lockUsers`. */
export const currentChangeNumber = (ownerId) =>
    sql`(select owner.change_number from ${users} owner where owner.id = ${ownerId})`;

const collectionOn = (table, ownerField, { isJudged = false } = {}) => {
    const { ownerId, id, changeNumber, updatedAt, deleted, ...content } = getTableColumns(table);
    const contentColumns = Object.entries(content);
    const statement = (verb, build) => prepared(`${verb} ${getTableName(table)}`, build);

    const toRecord = ({ ownerId: owner, changeNumber: _number, deleted: isDeleted, ...fields }) =>
        isDeleted ? tombstoneOf(fields) : { ...fields, [ownerField]: owner };

    const isAsked = sql`${ownerId} = asked.owner and ${id} = asked.record`;
    const selectOne = lookup(`find ${getTableName(table)}`, {
        key: sql`owner uuid, record uuid`,
        fields: getTableColumns(table),
        join: (db, query) => query.crossJoinLateral(oneRowOf(db, table, isAsked)),
    });

    const selectChanges = statement('list', (db) =>
        db
            .select()
            .from(table)
            .where(
                and(
                    eq(ownerId, given('ownerId')),
                    sql`(${changeNumber}, ${id}) > (${given('changeNumber')}, ${given('id')})`,
                    lte(changeNumber, given('upTo')),
                ),
            )
            .orderBy(changeNumber, id)
            .limit(sql.placeholder('limit')),
    );

    // One statement locks the owner, numbers the change, stores it and notes it for the alerts.
    const upsert = statement('swap', (db) => {
        const counter = db.$with('counter').as(
            db
                .update(users)
                .set({ changeNumber: sql`${users.changeNumber} + 1` })
                .where(eq(users.id, given('ownerId')))
                .returning({ changeNumber: users.changeNumber }),
        );
        const unjudged = db
            .$with('unjudged')
            .as(
                db
                    .insert(unjudgedWrites)
                    .values({ athleteId: given('ownerId'), checkInDate: given('checkInDate') }),
            );
        const row = {
            ...mapColumns({ ...content, updatedAt, deleted }, given),
            changeNumber: sql`(select change_number from ${counter})`,
        };
        const proposed = alias(table, 'excluded');
        return db
            .with(...(isJudged ? [counter, unjudged] : [counter]))
            .insert(table)
            .values({ ...row, ownerId: given('ownerId'), id: given('id') })
            .onConflictDoUpdate({
                target: [ownerId, id],
                set: mapColumns(row, (key) => sql`${proposed[key]}`),
                setWhere: eq(changeNumber, given('version')),
            });
    });

    return {
        table,
        ownerField,
        isJudged,
        toRecord,

        /** `version` is what `swap` needs in order to replace this record. */
        find: async (db, owner, recordId) => {
            const row = await selectOne(db, { owner, record: recordId });
            return { stored: row && toRecord(row), version: row?.changeNumber ?? null };
        },

        /** Stores the record, and answers true, unless the row has changed since `version`. */
        swap: async (db, owner, record, version) => {
            const values = {
                ownerId: owner,
                id: record.id,
                updatedAt: record.updatedAt,
                deleted: record.deleted ?? false,
                checkInDate: record.kind ? record.date : null,
                version,
            };
            for (const [key, column] of contentColumns) {
                values[key] = record[key] == null ? null : column.mapToDriverValue(record[key]);
            }
            return (await upsert(db, values)).rowCount === 1;
        },

        /** Rows after the position `{ changeNumber, id }`, in the order of their changes. */
        listChanges: (db, owner, { after, upTo, limit }) =>
            selectChanges(db, { ownerId: owner, ...after, upTo, limit }),

        /** Oldest first. */
        listBetween: async (db, owner, from, to) => {
            const rows = await db
                .select()
                .from(table)
                .where(and(eq(ownerId, owner), between(table.date, from, to)))
                .orderBy(table.date, table.createdAt, id);
            return rows.map(toRecord);
        },

        /** Changes rows of locked owners. Phones hear of it, and `updatedAt` stays as it is. */
        amend: (db, condition, fields) =>
            db
                .update(table)
                .set({ ...fields, changeNumber: currentChangeNumber(ownerId) })
                .where(and(not(deleted), condition)),

        /** Turns rows of locked owners into tombstones, each later than the version it replaces. */
        bury(db, condition) {
            return this.amend(db, condition, {
                ...mapColumns(content, () => null),
                deleted: true,
                updatedAt: sql`${updatedAt} + interval '1 millisecond'`,
            });
        },
    };
};

export const collections = {
    'check-ins': collectionOn(tables.checkIns, 'athleteId', { isJudged: true }),
    logs: collectionOn(tables.logs, 'athleteId', { isJudged: true }),
    results: collectionOn(tables.results, 'athleteId'),
    'journal-entries': collectionOn(tables.journalEntries, 'authorId'),
    'timer-presets': collectionOn(tables.timerPresets, 'userId'),
    'rest-days': collectionOn(tables.restDays, 'athleteId'),
    templates: collectionOn(templates, 'coachId'),
    assignments: collectionOn(assignments, 'athleteId'),
};

const lastChangeIn = ({ table }) =>
    sql`(select max(change_number) from ${table} where owner_id = ${given('ownerId')})`.mapWith(
        Number,
    );

const selectLastChanges = prepared('last changes', (db) =>
    db
        .select(mapColumns(collections, (name) => lastChangeIn(collections[name])))
        .from(sql`(select) one_row`),
);

export const listChangedCollections = async (db, ownerId, since) => {
    const [lastChanges] = await selectLastChanges(db, { ownerId });
    return Object.keys(collections).filter((name) => lastChanges[name] > since);
};
