import { entriesQuery } from '@plimsoll/core';
import { listOwnEntries } from '../../controllers/competitions/entryResults.js';

export default [
    {
        method: 'get',
        path: '/entries',
        summary: "The caller's entries in competitions, latest first; by default from a year ago",
        query: entriesQuery,
        handle: listOwnEntries,
    },
];
