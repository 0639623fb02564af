import {
    applyWrite,
    assignmentStatus,
    checkStamp,
    deleteQuery,
    idParams,
    isLive,
    OWN_COLLECTIONS,
    parseOrRefuse,
    recordIdFor,
    refuseMove,
    settlePersonalRecords,
    SYNCED_COLLECTIONS,
    writeSchema,
} from '@plimsoll/core';
import { requireRoom } from './teamRoutes.js';

const OWNER_FIELDS = {
    'journal-entries': 'authorId',
    'timer-presets': 'userId',
    templates: 'coachId',
};

const settleAssignments = (store, userId) => {
    const linked = new Set(store.live('logs', userId).map(({ assignmentId }) => assignmentId));
    for (const assignment of store.live('assignments', userId)) {
        const next = { ...assignment, logged: linked.has(assignment.id) };
        if (next.logged !== Boolean(assignment.logged)) {
            store.save('assignments', userId, { ...next, status: assignmentStatus(next) });
        }
    }
};

const settleResults = (store, userId) => {
    for (const result of settlePersonalRecords(store.live('results', userId)))
        store.save('results', userId, result);
};

const CONSEQUENCES = { logs: settleAssignments, results: settleResults };

const commit = (collection, { store, user, params, now }, fields) => {
    const write = { ...fields, ...parseOrRefuse(idParams, params) };
    checkStamp(write.updatedAt, now);
    const id = recordIdFor(collection, user.id, write);
    if (id !== write.id) refuseMove(collection, store.find(collection, user.id, write.id), write);
    const stored = store.find(collection, user.id, id);
    const record = applyWrite(collection, stored, { ...write, id });
    if (record === stored) return stored;
    if (isLive(record)) {
        if (collection === 'templates' && !isLive(stored)) requireRoom(store, user, 'templates');
        if (record.assignmentId && !isLive(store.find('assignments', user.id, record.assignmentId)))
            record.assignmentId = null;
        record[OWNER_FIELDS[collection] ?? 'athleteId'] = user.id;
    }
    store.save(collection, user.id, record);
    CONSEQUENCES[collection]?.(store, user.id);
    return store.find(collection, user.id, id);
};

const routesOf = (collection) => ({
    [`GET /${collection}`]: ({ store, user, query }) =>
        store.changesSince(collection, user.id, query.cursor),
    [`PUT /${collection}/:id`]: (request) =>
        commit(
            collection,
            request,
            parseOrRefuse(writeSchema(collection, request.now), request.body),
        ),
    ...(collection !== 'assignments' && {
        [`DELETE /${collection}/:id`]: (request) =>
            commit(collection, request, {
                ...parseOrRefuse(deleteQuery, request.query),
                deleted: true,
            }),
    }),
});

export const recordRoutes = Object.assign(
    {
        'GET /cursor': ({ store, user, query }) => ({
            cursor: store.cursorOf(user.id),
            changed: SYNCED_COLLECTIONS.filter(
                (name) =>
                    !query.cursor ||
                    store.changesSince(name, user.id, query.cursor).items.length > 0,
            ),
        }),
    },
    ...[...OWN_COLLECTIONS, 'assignments'].map(routesOf),
);

export const templateRoutes = routesOf('templates');
