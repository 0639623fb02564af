import { analyticsQuery, idParams } from '@plimsoll/core';
import { getAnalytics } from '../../controllers/analytics.js';

export default [
    {
        method: 'get',
        path: '/teams/:id/analytics',
        summary: "A team's readiness against its load, correlations, and each athlete's forecast",
        feature: 'analytics',
        params: idParams,
        query: analyticsQuery,
        handle: getAnalytics,
    },
];
