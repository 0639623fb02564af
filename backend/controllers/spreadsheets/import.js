import { isoTime, notFound, Refusal } from '@plimsoll/core';
import {
    countNewRecords,
    insertNewRecords,
    isIdOnRecords,
    noteForJudging,
} from '../../models/importedRecords.js';
import { findImport, insertImport } from '../../models/imports.js';
import { lockUsers } from '../../models/users.js';
import { hashOf } from '../secrets.js';
import { confirmOwners, findOwners } from './owners.js';
import { readInThread } from './reader.js';
import { inUsersTurn } from './turns.js';

const read = async ({ db, clock }, { user, body: { text, teamId, choices } }, preview) =>
    readInThread({
        ...(await findOwners(db, user, teamId, clock())),
        text,
        choices: choices ?? {},
        now: clock(),
        preview,
    });

const outcomeOf = ({ checkIns, logs, skipped }, added) => ({
    added,
    kept: checkIns + logs - added,
    skipped,
});

export const previewImport = (context, request) =>
    inUsersTurn(request.user.id, request.body.text, async () => {
        const { previewJson, totals, batch } = await read(context, request, request.query);
        const outcome = batch && outcomeOf(totals, await countNewRecords(context.db, batch));
        // Joined as text: parsing every row here would hold other requests up.
        const summary = JSON.stringify({ totals, outcome });
        return Buffer.from(`${previewJson.slice(0, -1)},${summary.slice(1)}`);
    });

const fingerprintOf = ({ text, teamId, choices }) =>
    hashOf(JSON.stringify([hashOf(text), teamId, Object.entries(choices ?? {}).sort()]));

/** A repeat gets the first answer and changes nothing, even after an undo. */
const earlierAnswer = async (db, { id, importerId, fingerprint }) => {
    const earlier = await findImport(db, id);
    if (!earlier) return null;
    if (earlier.importerId !== importerId) throw notFound('import');
    if (earlier.fingerprint !== fingerprint)
        throw new Refusal('invalid', 'That id belongs to another import. Use a new one.');
    return { added: earlier.added, kept: earlier.kept, skipped: earlier.skipped };
};

const refuseUnready = (questions) =>
    questions.length > 0
        ? new Refusal('invalid', `Answer this first: ${questions[0].message}`, { questions })
        : new Refusal('invalid', 'With these answers, no line of this file can be imported.');

const store = async (db, user, row, { totals, batch }) => {
    const { athleteIds, firstDate, lastDate } = batch;
    await lockUsers(db, [user.id, ...athleteIds]);
    const repeat = await earlierAnswer(db, row);
    if (repeat) return repeat;
    await confirmOwners(db, user, { ...row, athleteIds }, Date.parse(row.createdAt));
    // Its undo would take another importer's records along.
    if (await isIdOnRecords(db, batch, row.id)) throw notFound('import');

    const outcome = outcomeOf(totals, await insertNewRecords(db, batch, row.id));
    if (!(await insertImport(db, { ...row, ...outcome, firstDate, lastDate }, athleteIds)))
        throw notFound('import');
    if (outcome.added > 0) await noteForJudging(db, athleteIds);
    return outcome;
};

export const saveImport = (context, { user, params, body }) =>
    inUsersTurn(user.id, body.text, async () => {
        const row = {
            id: params.id,
            importerId: user.id,
            teamId: body.teamId,
            fileName: body.fileName,
            fingerprint: fingerprintOf(body),
            createdAt: isoTime(context.clock()),
        };
        const repeat = await earlierAnswer(context.db, row);
        if (repeat) return repeat;

        const file = await read(context, { user, body });
        if (!file.batch) throw refuseUnready(file.questions);
        const outcome = await context.transaction((db) => store(db, user, row, file));
        context.judgeSoon();
        return outcome;
    });
