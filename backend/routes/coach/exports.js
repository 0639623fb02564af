import { exportQuery, idParams } from '@plimsoll/core';
import { exportTeam } from '../../controllers/spreadsheets/export.js';

export default [
    {
        method: 'get',
        path: '/teams/:id/export',
        summary: "A team's wellness, results or training load as CSV, both dates included",
        feature: 'export',
        params: idParams,
        query: exportQuery,
        handle: exportTeam,
    },
];
