import { checkStamp, isoTime, notFound } from '@plimsoll/core';
import { findAlert, listUnresolvedAlerts, setAlertState } from '../models/alerts.js';

export const listAlerts = async ({ db }, { user }) => {
    const alerts = await listUnresolvedAlerts(db, user.id);
    return { items: alerts.sort((a, b) => Date.parse(b.raisedAt) - Date.parse(a.raisedAt)) };
};

export const changeAlert = async ({ db, clock }, { user, params, body }) => {
    const { state, updatedAt = isoTime(clock()) } = body;
    checkStamp(updatedAt, clock());
    await setAlertState(db, user.id, params.id, { state, updatedAt });
    const alert = await findAlert(db, user.id, params.id);
    if (!alert) throw notFound('alert');
    return alert;
};
