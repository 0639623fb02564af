import {
    dateQuery,
    idParams,
    responseParams,
    responseSchema,
    responsesQuery,
    seenSchema,
} from '@plimsoll/core';
import { getBrief } from '../../controllers/brief/brief.js';
import { remindTeam } from '../../controllers/brief/remind.js';
import {
    listRecentCheckIns,
    listResponses,
    markTeamSeen,
    respond,
} from '../../controllers/brief/responses.js';

export default [
    {
        method: 'get',
        path: '/teams/:id/brief',
        summary: 'Who has checked in, who is missing, and whom to talk to first',
        params: idParams,
        query: dateQuery,
        handle: getBrief,
    },
    {
        method: 'post',
        path: '/teams/:id/reminders',
        summary: "Remind those who owe today's check-in or yesterday's log",
        params: idParams,
        handle: remindTeam,
    },
    {
        method: 'post',
        path: '/teams/:id/seen',
        summary: "Mark several of a team's check-ins seen",
        params: idParams,
        body: seenSchema,
        handle: markTeamSeen,
    },
    {
        method: 'get',
        path: '/athletes/:id/check-ins',
        summary: "An athlete's check-ins of the last 7 days",
        params: idParams,
        handle: listRecentCheckIns,
    },
    {
        method: 'get',
        path: '/athletes/:id/responses',
        summary: "The coach's own responses to a month of an athlete's check-ins",
        params: idParams,
        query: responsesQuery,
        handle: listResponses,
    },
    {
        method: 'put',
        path: '/athletes/:id/responses/:checkInId',
        summary: 'Mark a check-in seen, and reply to it',
        params: responseParams,
        body: responseSchema,
        handle: respond,
    },
];
