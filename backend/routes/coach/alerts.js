import { alertChangeSchema, idParams } from '@plimsoll/core';
import { changeAlert, listAlerts } from '../../controllers/alerts.js';

export default [
    {
        method: 'get',
        path: '/alerts',
        summary: 'Unresolved alerts, newest first',
        feature: 'alerts',
        handle: listAlerts,
    },
    {
        method: 'put',
        path: '/alerts/:id',
        summary: 'Acknowledge or resolve an alert',
        feature: 'alerts',
        params: idParams,
        body: alertChangeSchema,
        handle: changeAlert,
    },
];
