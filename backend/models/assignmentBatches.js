import { and, eq, getTableColumns, gte, ne, not, sql } from 'drizzle-orm';
import { firstRow, isAnyOf } from '../database/prepared.js';
import { users } from '../database/schema/accounts.js';
import { assignmentBatches as batches, assignments } from '../database/schema/planning.js';
import { coachings } from '../database/schema/teams.js';
import { collections, currentChangeNumber } from './records.js';

const isBatch = ({ coachId, id }) => and(eq(batches.coachId, coachId), eq(batches.id, id));

const isIn = ({ coachId, id }) =>
    and(eq(assignments.coachId, coachId), eq(assignments.batchId, id));

const isUndoneIn = (batch) => and(isIn(batch), not(assignments.logged));

const listHolders = (db, condition) =>
    db
        .select({
            athleteId: assignments.ownerId,
            date: assignments.date,
            skipped: assignments.skipped,
        })
        .from(assignments)
        .where(condition);

/** Those of the athletes who are on one of this coach's teams, by name. */
export const listCoachedAmong = (db, coachId, athleteIds) =>
    db
        .select({ id: users.id, displayName: users.displayName, timeZone: users.timeZone })
        .from(coachings)
        .innerJoin(users, eq(users.id, coachings.athleteId))
        .where(and(eq(coachings.coachId, coachId), isAnyOf(coachings.athleteId, athleteIds)))
        .orderBy(users.displayName, users.id);

export const findBatch = (db, key) => firstRow(db.select().from(batches).where(isBatch(key)));

export const listBatches = (db, coachId, ids) => {
    const { exercises: _exercises, ...columns } = getTableColumns(batches);
    return db
        .select(columns)
        .from(batches)
        .where(and(eq(batches.coachId, coachId), isAnyOf(batches.id, ids)));
};

export const listLiveBatchesFrom = (db, coachId, date) =>
    db
        .select()
        .from(batches)
        .where(and(eq(batches.coachId, coachId), gte(batches.date, date), not(batches.cancelled)))
        .orderBy(batches.date, batches.createdAt);

/**
 * Stores a batch, and an assignment for each of its `shares`: `{ athleteId, plannedRpe,
 * plannedMinutes, note }` of a locked athlete. The exercises travel once, however many there are.
 */
export const insertBatch = async (db, { shares, createdAt: _source, ...fields }, stamp) => {
    const batch = await firstRow(db.insert(batches).values(fields).returning());
    await db.execute(sql`
        insert into ${assignments} (owner_id, id, change_number, created_at, updated_at,
            planned_rpe, planned_minutes, note, coach_id, batch_id, template_id, date, name,
            exercises, skipped, logged, status)
        select share."athleteId", gen_random_uuid(), ${currentChangeNumber(sql`share."athleteId"`)},
            ${stamp}, ${stamp}, share."plannedRpe", share."plannedMinutes", share.note,
            ${batches.coachId}, ${batches.id}, ${batches.templateId}, ${batches.date},
            ${batches.name}, ${batches.exercises}, false, false, 'assigned'
        from ${batches}, json_to_recordset(${JSON.stringify(shares)})
            share("athleteId" uuid, "plannedRpe" int, "plannedMinutes" int, note text)
        where ${isBatch(batch)}`);
    return batch;
};

export const listAllHolders = (db, batch) => listHolders(db, isIn(batch));

/** `{ athleteId, date, skipped }` for all who hold the batch and haven't done it. */
export const listUndone = (db, batch) => listHolders(db, isUndoneIn(batch));

/** Moves it for those of the locked athletes who haven't done it, and lists them as they were. */
export const moveBatch = async (db, batch, athleteIds, date) => {
    const isMoving = and(
        isUndoneIn(batch),
        isAnyOf(assignments.ownerId, athleteIds),
        ne(assignments.date, date),
    );
    const moved = await listHolders(db, isMoving);
    await collections.assignments.amend(db, isMoving, { date });
    await db.update(batches).set({ date }).where(isBatch(batch));
    return moved;
};

/** Takes it from those of the locked athletes who haven't done it, and lists them as they were. */
export const withdrawBatch = async (db, batch, athleteIds) => {
    const isGoing = and(isUndoneIn(batch), isAnyOf(assignments.ownerId, athleteIds));
    const withdrawn = await listHolders(db, isGoing);
    await collections.assignments.bury(db, isGoing);
    return withdrawn;
};

export const markCancelled = (db, batch) =>
    db.update(batches).set({ cancelled: true }).where(isBatch(batch));

/** Answers false unless the locked athlete holds the batch and hasn't done it. */
export const amendShare = async (db, batch, { athleteId, ...fields }) => {
    const isTheirs = and(isUndoneIn(batch), eq(assignments.ownerId, athleteId));
    return (await collections.assignments.amend(db, isTheirs, fields)).rowCount > 0;
};
