import { inviteSchema, memberChangeSchema, memberParams } from '@plimsoll/core';
import {
    changeMembership,
    joinTeam,
    listMemberships,
    previewInvite,
} from '../../controllers/memberships.js';

export default [
    {
        method: 'get',
        path: '/invites/:code',
        summary: 'The team and coach behind an invite code',
        params: inviteSchema,
        handle: previewInvite,
    },
    { method: 'post', path: '/join', summary: 'Join a team', body: inviteSchema, handle: joinTeam },
    {
        method: 'get',
        path: '/memberships',
        summary: "The caller's teams as an athlete",
        handle: listMemberships,
    },
    {
        method: 'put',
        path: '/teams/:id/members/:athleteId',
        summary: 'Leave a team; or, as its coach, remove a member or set their availability',
        params: memberParams,
        body: memberChangeSchema,
        handle: changeMembership,
    },
];
