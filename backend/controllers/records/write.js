/**
 * The one way that a synced record changes.
 *
 * Most writes touch a single row, and go through as one statement. The rest run under their
 * owner's lock, with their collection's consequences:
 *   isAlone(change)     whether this change has none
 *   before(db, change)  may refuse the record, or return an adjusted one, or `{ lostTo }`: the
 *                       record under another id that stands in its place
 *   after(db, change)   changes other rows, and may return the record as it then stands
 */
import {
    applyWrite,
    checkStamp,
    isLive,
    recordIdFor,
    refuseMove,
    stampAfter,
} from '@plimsoll/core';
import { collections } from '../../models/records.js';
import { lockUsers } from '../../models/users.js';
import { checkInConsequences } from './checkIns.js';
import { logConsequences } from './logs.js';
import { resultConsequences } from './results.js';
import { templateConsequences } from './templates.js';

const CONSEQUENCES = {
    'check-ins': checkInConsequences,
    logs: logConsequences,
    results: resultConsequences,
    templates: templateConsequences,
};

const proposeChange = async (db, { collection, ownerId, write, now }) => {
    const { find, ownerField } = collections[collection];
    const id = recordIdFor(collection, ownerId, write);
    const { stored, version } = await find(db, ownerId, id);
    const record = applyWrite(collection, stored, { ...write, id });
    if (isLive(record)) record[ownerField] = ownerId;
    return { ownerId, now, stored, version, record };
};

/** For a transaction that has locked the owner. */
export const writeUnderLock = async (db, request) => {
    const change = await proposeChange(db, request);
    if (change.record === change.stored) return change.stored;
    const { before, after } = CONSEQUENCES[request.collection] ?? {};
    const record = (await before?.(db, change)) ?? change.record;
    if (record.lostTo) return record.lostTo;
    await collections[request.collection].swap(db, change.ownerId, record, change.version);
    return (await after?.(db, { ...change, record })) ?? record;
};

// An attempt to move a check-in must not replace the daily one of the date that it names.
const checkSentId = async (db, { collection, ownerId, write }) => {
    if (recordIdFor(collection, ownerId, write) === write.id) return;
    const { stored } = await collections[collection].find(db, ownerId, write.id);
    refuseMove(collection, stored, write);
};

const commit = async ({ db, transaction }, request) => {
    const { collection, ownerId } = request;
    const [change] = await Promise.all([proposeChange(db, request), checkSentId(db, request)]);
    const { stored, record, version } = change;
    if (record === stored) return stored;
    const { isAlone, before, after } = CONSEQUENCES[collection] ?? {};
    const store = (on) => collections[collection].swap(on, ownerId, record, version);
    if ((isAlone?.(change) ?? true) && (await store(db))) return record;
    return transaction(async (locked) => {
        // Storing takes the owner's lock, so where nothing has to come before it, it goes first.
        if (!before && (await store(locked))) return (await after?.(locked, change)) ?? record;
        await lockUsers(locked, [ownerId]);
        return writeUnderLock(locked, request);
    });
};

const writeRecord = async (context, collection, user, write) => {
    const now = context.clock();
    checkStamp(write.updatedAt, now);
    const record = await commit(context, { collection, ownerId: user.id, write, now });
    if (collections[collection].isJudged) context.judgeSoon();
    return record;
};

export const putRecord =
    (collection) =>
    (context, { user, params, body }) =>
        writeRecord(context, collection, user, { ...body, id: params.id });

const winningStamp = async ({ db, clock }, collection, user, id) =>
    stampAfter((await collections[collection].find(db, user.id, id)).stored, clock());

export const deleteRecord =
    (collection) =>
    async (context, { user, params: { id }, query }) =>
        writeRecord(context, collection, user, {
            id,
            deleted: true,
            updatedAt: query.updatedAt ?? (await winningStamp(context, collection, user, id)),
        });
