import { dateQuery, idParams } from '@plimsoll/core';
import { getRoster } from '../../controllers/roster.js';

export default [
    {
        method: 'get',
        path: '/teams/:id/members',
        summary: "A team's roster, with each member's last check-in",
        params: idParams,
        query: dateQuery,
        handle: getRoster,
    },
];
