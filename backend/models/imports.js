import { and, desc, eq, exists, getTableColumns, lt, or, sql } from 'drizzle-orm';
import { firstRow } from '../database/prepared.js';
import { users } from '../database/schema/accounts.js';
import { importAthletes, imports } from '../database/schema/imports.js';
import { coachings, teams } from '../database/schema/teams.js';

const { importerId, fingerprint: _fingerprint, storedAt, ...SHOWN } = getTableColumns(imports);
const { importId, athleteId } = importAthletes;

// A coaching that began after the import is a new one: the athlete left in between.
const isStillTheirs = (db) =>
    or(
        eq(athleteId, importerId),
        exists(
            db
                .select()
                .from(coachings)
                .where(
                    and(
                        eq(coachings.athleteId, athleteId),
                        eq(coachings.coachId, importerId),
                        lt(coachings.startedAt, storedAt),
                    ),
                ),
        ),
    );

export const findImport = (db, id) => firstRow(db.select().from(imports).where(eq(imports.id, id)));

/** Answers false if the id is taken. */
export const insertImport = async (db, row, athleteIds) => {
    const { rowCount } = await db.insert(imports).values(row).onConflictDoNothing();
    if (rowCount === 0) return false;
    await db
        .insert(importAthletes)
        .values(athleteIds.map((id) => ({ importId: row.id, athleteId: id })));
    return true;
};

export const markUndone = (db, id, removed) =>
    db.update(imports).set({ removed }).where(eq(imports.id, id));

/** The athletes whose records the importer may still take back. */
export const listUndoableAthleteIds = async (db, id) => {
    const rows = await db
        .select({ athleteId })
        .from(importAthletes)
        .innerJoin(imports, eq(imports.id, importId))
        .where(and(eq(importId, id), isStillTheirs(db)));
    return rows.map((row) => row.athleteId);
};

/** Newest first. */
export const listImportsBy = (db, userId) => {
    const undoable = db
        .select()
        .from(importAthletes)
        .where(and(eq(importId, imports.id), isStillTheirs(db)));
    return db
        .select({
            ...SHOWN,
            teamName: teams.name,
            canUndo: sql`${imports.removed} is null and ${imports.added} > 0 and ${exists(undoable)}`,
        })
        .from(imports)
        .leftJoin(teams, eq(teams.id, imports.teamId))
        .where(eq(importerId, userId))
        .orderBy(desc(storedAt));
};

export const listImportersFor = (db, userId) =>
    db
        .select({
            importId,
            displayName: users.displayName,
            isSelf: eq(importerId, athleteId),
            createdAt: imports.createdAt,
        })
        .from(importAthletes)
        .innerJoin(imports, eq(imports.id, importId))
        .innerJoin(users, eq(users.id, importerId))
        .where(eq(athleteId, userId));
