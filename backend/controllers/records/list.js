import { invalidField, isLive, LIMITS, Refusal, SYNCED_COLLECTIONS } from '@plimsoll/core';
import { MAX as LAST_ID } from 'uuid';
import { collections, listChangedCollections } from '../../models/records.js';
import { readEpoch } from '../../models/restores.js';

// Epoch, change number and, where a page ends among rows of one change, the last row's id.
const CURSOR = /^(\w{1,8})\.(\d{1,15})(?:\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}))?$/;

const positionOf = (cursor, epoch, counter) => {
    if (!cursor) return { changeNumber: -1, id: LAST_ID };
    const [, itsEpoch, number, id = LAST_ID] = CURSOR.exec(cursor) ?? [];
    if (!itsEpoch) throw invalidField('cursor', 'Use the cursor of an earlier answer.');
    if (itsEpoch !== epoch || Number(number) > counter) {
        throw new Refusal('resync', 'The server was restored. Send your records again.');
    }
    return { changeNumber: Number(number), id };
};

/**
 * The user's counter was read when the request was authenticated. Every change up to it had
 * committed by then, since a change holds the user's lock, so none can appear behind the cursor.
 */
export const listRecords =
    (collection) =>
    async ({ db }, { user, query }) => {
        const epoch = await readEpoch(db);
        const { listChanges, toRecord } = collections[collection];
        const rows = await listChanges(db, user.id, {
            after: positionOf(query.cursor, epoch, user.changeNumber),
            upTo: user.changeNumber,
            limit: LIMITS.pageSize + 1,
        });
        const page = rows.slice(0, LIMITS.pageSize);
        const more = rows.length > page.length;
        const position = more ? `${page.at(-1).changeNumber}.${page.at(-1).id}` : user.changeNumber;
        return { items: page.map(toRecord), cursor: `${epoch}.${position}`, more };
    };

/** Without a cursor this is a plain list of the coach's templates. */
export const listTemplates = async (context, request) => {
    const page = await listRecords('templates')(context, request);
    return request.query.cursor ? page : { ...page, items: page.items.filter(isLive) };
};

/** The cursor that every list ends on now, and which collections changed since the one given. */
export const getLatestCursor = async ({ db }, { user, query }) => {
    const epoch = await readEpoch(db);
    const [, itsEpoch, number] = CURSOR.exec(query.cursor) ?? [];
    const isKnown = itsEpoch === epoch && Number(number) <= user.changeNumber;
    return {
        cursor: `${epoch}.${user.changeNumber}`,
        changed: isKnown ? await listChangedCollections(db, user.id, number) : SYNCED_COLLECTIONS,
    };
};
