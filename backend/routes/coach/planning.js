import {
    assignmentSchema,
    assignmentsQuery,
    deleteQuery,
    effortSchema,
    idParams,
    impactSchema,
    memberParams,
    targetDaySchema,
} from '@plimsoll/core';
import { assignSession } from '../../controllers/planning/assign.js';
import { adjustSession, cancelSession, moveSession } from '../../controllers/planning/batches.js';
import { copyLastWeek } from '../../controllers/planning/copyWeek.js';
import { getImpact } from '../../controllers/planning/impact.js';
import { listTeamAssignments } from '../../controllers/planning/list.js';
import { listTemplates } from '../../controllers/records/list.js';
import { recordRoutes } from '../athlete/records.js';

export default [
    ...recordRoutes('templates', {
        get: { handle: listTemplates },
        delete: { query: deleteQuery.partial() },
    }),
    {
        method: 'post',
        path: '/assignments',
        summary: 'Assign a template to a team or to chosen athletes',
        body: assignmentSchema,
        handle: assignSession,
    },
    {
        method: 'get',
        path: '/teams/:id/assignments',
        summary: "What the coach has assigned to a team's members, and what came of it",
        params: idParams,
        query: assignmentsQuery,
        handle: listTeamAssignments,
    },
    {
        method: 'post',
        path: '/teams/:id/copy-week',
        summary: "Fill a week with the team's sessions of the week before",
        params: idParams,
        body: targetDaySchema,
        handle: copyLastWeek,
    },
    {
        method: 'put',
        path: '/assignment-batches/:id',
        summary: "Move a session for those who haven't done it",
        params: idParams,
        body: targetDaySchema,
        handle: moveSession,
    },
    {
        method: 'delete',
        path: '/assignment-batches/:id',
        summary: "Cancel a session for those who haven't done it",
        params: idParams,
        handle: cancelSession,
    },
    {
        method: 'put',
        path: '/assignment-batches/:id/athletes/:athleteId',
        summary:
            "Give one athlete their own RPE, minutes or note; what is left out is the session's",
        params: memberParams,
        body: effortSchema.partial(),
        handle: adjustSession,
    },
    {
        method: 'delete',
        path: '/assignment-batches/:id/athletes/:athleteId',
        summary: 'Take one athlete off a session',
        params: memberParams,
        handle: cancelSession,
    },
    {
        method: 'post',
        path: '/impact',
        summary: "Each athlete's ACWR without and with a drafted session",
        feature: 'impact',
        body: impactSchema,
        handle: getImpact,
    },
];
