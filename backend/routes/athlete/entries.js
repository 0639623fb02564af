import { listOwnEntries } from '../../controllers/competitions/entryResults.js';

export default [
    {
        method: 'get',
        path: '/entries',
        summary: "The caller's entries in their teams' competitions, latest first",
        handle: listOwnEntries,
    },
];
