import { notFound } from '@plimsoll/core';
import { buryImportedRecords, noteForJudging } from '../../models/importedRecords.js';
import {
    findImport,
    listImportersFor,
    listImportsBy,
    listUndoableAthleteIds,
    markUndone,
} from '../../models/imports.js';
import { eraseOrphanedResponses } from '../../models/responses.js';
import { lockUsers } from '../../models/users.js';
import { inUsersTurn } from './turns.js';

export const listImports = async ({ db }, { user }) => ({
    items: await listImportsBy(db, user.id),
});

export const listImporters = async ({ db }, { user }) => ({
    items: await listImportersFor(db, user.id),
});

const undo = async (db, user, id) => {
    if ((await findImport(db, id))?.importerId !== user.id) throw notFound('import');
    await lockUsers(db, [user.id, ...(await listUndoableAthleteIds(db, id))]);
    // Both again: an athlete may have left, or another undo ended, while this waited for the locks.
    const past = await findImport(db, id);
    const athleteIds = await listUndoableAthleteIds(db, id);
    if (athleteIds.length === 0 || past.removed !== null) return past?.removed ?? 0;

    const removed = await buryImportedRecords(db, past, athleteIds);
    await eraseOrphanedResponses(db, athleteIds, past);
    await markUndone(db, id, removed);
    if (removed > 0) await noteForJudging(db, athleteIds);
    return removed;
};

export const undoImport = (context, { user, params }) =>
    inUsersTurn(user.id, '', async () => {
        const removed = await context.transaction((db) => undo(db, user, params.id));
        context.judgeSoon();
        return { removed };
    });
