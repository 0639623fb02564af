import { addDays, dayOnDevice, dayRange, timeOnDevice } from './days.js';

export const DEFAULT_REMINDER_TIME = '07:30';

/** How far ahead reminders are set. A phone holds only a few dozen for one app. */
export const REMINDER_DAYS = 28;

/**
 * `{ date, at }` for each coming day whose check-in is still to do. Each day has a time of its own,
 * so the reminder stays at `clockTime` when the clocks change.
 */
export const comingReminders = (checkIns, clockTime, now) => {
    const today = dayOnDevice(now);
    const done = checkIns.filter(({ date, kind }) => date >= today && kind === 'daily');
    return dayRange(today, addDays(today, REMINDER_DAYS - 1))
        .filter((date) => !done.some((checkIn) => checkIn.date === date))
        .map((date) => ({ date, at: timeOnDevice(date, clockTime) }))
        .filter(({ at }) => at > now);
};
