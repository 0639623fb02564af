import { checkHealth } from '../controllers/upkeep.js';
import account from './account/account.js';
import data from './account/data.js';
import imports from './account/imports.js';
import entries from './athlete/entries.js';
import memberships from './athlete/memberships.js';
import records from './athlete/records.js';
import replies from './athlete/replies.js';
import alerts from './coach/alerts.js';
import analytics from './coach/analytics.js';
import athletes from './coach/athletes.js';
import brief from './coach/brief.js';
import competitions from './coach/competitions.js';
import exportRoutes from './coach/exports.js';
import matrix from './coach/matrix.js';
import planning from './coach/planning.js';
import plans from './coach/plans.js';
import roster from './coach/roster.js';
import teams from './coach/teams.js';
import signIn from './public/signIn.js';

const openTo = (access, ...groups) =>
    groups.flat().map((route) => ({ access, ...route, path: `/v1${route.path}` }));

// Express tries them in order, so the busiest come first.
export const routes = [
    ...openTo('user', records, account, memberships, entries, replies, imports, data),
    ...openTo('coach', matrix, brief, roster, teams, plans, alerts, athletes, planning),
    ...openTo('coach', competitions, analytics, exportRoutes),
    ...openTo('public', signIn),
    {
        access: 'public',
        method: 'get',
        path: '/health',
        summary: 'Whether the database answers',
        handle: checkHealth,
    },
];
