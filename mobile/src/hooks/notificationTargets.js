import { addDays } from '@plimsoll/core';

const athleteTab = (screen, params) => ({ role: 'athlete', screen, params, isTab: true });
const trainingOn = ({ date }) => athleteTab('Training', { date });
const checkIn = () => ({ role: 'athlete', screen: 'CheckIn' });

/**
 * Where a tap leads, by the `type` in a notification's data: `(data, today)` to
 * `{ role, screen, params?, isTab? }`.
 */
export const NOTIFICATION_TARGETS = {
    alert: ({ alertId }) => ({ role: 'coach', screen: 'Alerts', params: { alertId } }),
    painReport: ({ athleteId }) => ({
        role: 'coach',
        screen: 'AthleteProfile',
        params: { athleteId },
    }),
    sessionAssigned: trainingOn,
    sessionMoved: trainingOn,
    sessionCancelled: trainingOn,
    logReminder: (_data, today) => trainingOn({ date: addDays(today, -1) }),
    reply: () => athleteTab('AthleteHome'),
    checkInReminder: checkIn,
    dailyReminder: checkIn,
    restTimer: () => ({ role: 'athlete', screen: 'RestTimer' }),
};
