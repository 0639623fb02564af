import { deleteQuery } from '@plimsoll/core';
import { listTemplates } from '../../controllers/records/list.js';
import { recordRoutes } from '../athlete/records.js';

export default [
    ...recordRoutes('templates', {
        get: { handle: listTemplates },
        delete: { query: deleteQuery.partial() },
    }),
];
