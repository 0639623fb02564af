import { dateQuery, idParams } from '@plimsoll/core';
import { getAthlete } from '../../controllers/athletes.js';

export default [
    {
        method: 'get',
        path: '/athletes/:id',
        summary: "An athlete's figures, trends, and recent check-ins, logs and results",
        params: idParams,
        query: dateQuery,
        handle: getAthlete,
    },
];
