import { checkStamp, notFound, stampAfter } from '@plimsoll/core';
import { findAlert, listUnresolvedAlerts, setAlertState } from '../models/alerts.js';

const requireAlert = async (db, coach, id) => {
    const alert = await findAlert(db, coach.id, id);
    if (!alert) throw notFound('alert');
    return alert;
};

export const listAlerts = async ({ db }, { user }) => {
    const alerts = await listUnresolvedAlerts(db, user.id);
    return { items: alerts.sort((a, b) => Date.parse(b.raisedAt) - Date.parse(a.raisedAt)) };
};

export const changeAlert = async ({ db, clock }, { user, params, body }) => {
    const alert = await requireAlert(db, user, params.id);
    const { state, updatedAt = stampAfter(alert, clock()) } = body;
    checkStamp(updatedAt, clock());
    await setAlertState(db, user.id, params.id, { state, updatedAt });
    return requireAlert(db, user, params.id);
};
