import { idParams, teamSchema } from '@plimsoll/core';
import { deleteTeam, listTeams, renewInviteCode, saveTeam } from '../../controllers/teams.js';

export default [
    { method: 'get', path: '/teams', summary: "The coach's teams", handle: listTeams },
    {
        method: 'put',
        path: '/teams/:id',
        summary: 'Create or rename a team',
        params: idParams,
        body: teamSchema,
        handle: saveTeam,
    },
    {
        method: 'delete',
        path: '/teams/:id',
        summary: 'Delete a team',
        params: idParams,
        handle: deleteTeam,
    },
    {
        method: 'post',
        path: '/teams/:id/invite-code',
        summary: "Replace a team's invite code",
        params: idParams,
        handle: renewInviteCode,
    },
];
