import { checkHealth } from '../controllers/upkeep.js';
import account from './account/account.js';
import memberships from './athlete/memberships.js';
import records from './athlete/records.js';
import alerts from './coach/alerts.js';
import planning from './coach/planning.js';
import plans from './coach/plans.js';
import teams from './coach/teams.js';
import signIn from './public/signIn.js';

const openTo = (access, ...groups) =>
    groups.flat().map((route) => ({ access, ...route, path: `/v1${route.path}` }));

// Express tries them in order, so the busiest come first.
export const routes = [
    ...openTo('user', records, account, memberships),
    ...openTo('coach', teams, planning, alerts, plans),
    ...openTo('public', signIn),
    {
        access: 'public',
        method: 'get',
        path: '/health',
        summary: 'Whether the database answers',
        handle: checkHealth,
    },
];
