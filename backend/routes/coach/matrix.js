import { dateQuery, idParams } from '@plimsoll/core';
import { getMatrix } from '../../controllers/matrix.js';

export default [
    {
        method: 'get',
        path: '/teams/:id/matrix',
        summary: "A team's last 7 days of readiness, with each athlete's ACWR and risk",
        feature: 'matrix',
        params: idParams,
        query: dateQuery,
        handle: getMatrix,
    },
];
