import {
    dateQuery,
    deleteQuery,
    idParams,
    listQuery,
    OWN_COLLECTIONS,
    writeSchema,
} from '@plimsoll/core';
import { getLatestCursor, listRecords } from '../../controllers/records/list.js';
import { putCheckIn } from '../../controllers/records/watchCheckIns.js';
import { deleteRecord, putRecord } from '../../controllers/records/write.js';
import { getToday } from '../../controllers/today.js';

/** The three calls of a synced collection. `changes` adjusts any of them, by method. */
export const recordRoutes = (collection, changes = {}) =>
    [
        {
            method: 'put',
            path: `/${collection}/:id`,
            summary: `Write one of the caller's ${collection}`,
            params: idParams,
            body: (now) => writeSchema(collection, now),
            handle: putRecord(collection),
        },
        {
            method: 'get',
            path: `/${collection}`,
            summary: `The caller's ${collection} that changed since the cursor`,
            query: listQuery,
            handle: listRecords(collection),
        },
        {
            method: 'delete',
            path: `/${collection}/:id`,
            summary: `Delete one of the caller's ${collection}`,
            params: idParams,
            query: deleteQuery,
            handle: deleteRecord(collection),
        },
    ].map((route) => ({ ...route, ...changes[route.method] }));

const watch = { access: 'watch' };

const OPEN_TO_THE_WATCH = {
    'check-ins': { put: { ...watch, handle: putCheckIn } },
    'timer-presets': { put: watch, get: watch, delete: watch },
};

export default [
    ...OWN_COLLECTIONS.flatMap((collection) =>
        recordRoutes(collection, OPEN_TO_THE_WATCH[collection]),
    ),
    ...recordRoutes('assignments').filter(({ method }) => method !== 'delete'),
    {
        method: 'get',
        path: '/cursor',
        summary: 'The latest cursor, and the collections that changed since the one given',
        query: listQuery,
        handle: getLatestCursor,
    },
    {
        method: 'get',
        path: '/today',
        summary: "A day's figures and assignments",
        ...watch,
        query: dateQuery,
        handle: getToday,
    },
];
