/**
 * Every figure is computed from a history: one athlete's days, keyed by day number. The phone
 * builds it from its records, and the server reads only the window that a figure needs.
 *
 * @typedef {object} History
 * @property {number|null} firstLogDay Of all logs, not only those in the window.
 * @property {Map<number, number>} loads Each day's total; a day without a log is absent.
 * @property {Map<number, object>} checkIns Daily check-ins only.
 * @property {Set<number>} restDays
 */
import { dayNumber } from './days.js';
import { plannedLoadOf } from './load.js';

export const addLoad = (loads, day, load) => loads.set(day, (loads.get(day) ?? 0) + load);

const loadsFrom = (logs) => {
    const loads = new Map();
    let firstLogDay = null;
    for (const { date, load } of logs) {
        const day = dayNumber(date);
        addLoad(loads, day, load);
        firstLogDay = Math.min(firstLogDay ?? day, day);
    }
    return { firstLogDay, loads };
};

const checkInsFrom = (records) => {
    const checkIns = new Map();
    for (const checkIn of records) {
        if (checkIn.kind === 'daily') checkIns.set(dayNumber(checkIn.date), checkIn);
    }
    return { checkIns };
};

const restDaysFrom = (records) => ({
    restDays: new Set(records.map(({ date }) => dayNumber(date))),
});

/** Each collection's part of a history, so that a change to one leaves the others as they are. */
export const HISTORY_PARTS = {
    logs: loadsFrom,
    'check-ins': checkInsFrom,
    'rest-days': restDaysFrom,
};

export const buildHistory = ({ logs = [], checkIns = [], restDays = [] }) => ({
    ...loadsFrom(logs),
    ...checkInsFrom(checkIns),
    ...restDaysFrom(restDays),
});

/** The history as it would be if these sessions were done as planned. */
export const withPlanned = (history, sessions) => {
    const loads = new Map(history.loads);
    for (const session of sessions) addLoad(loads, dayNumber(session.date), plannedLoadOf(session));
    return { ...history, loads };
};

export const loadOn = (history, date) => history.loads.get(dayNumber(date)) ?? 0;

export const checkInOn = (history, date) => history.checkIns.get(dayNumber(date)) ?? null;

export const readinessOn = (history, date) => checkInOn(history, date)?.readiness ?? null;

/** `read(day)` for each of the `count` days that end on `date`, oldest first. */
export const overDays = (date, count, read) => {
    const last = dayNumber(date);
    const values = [];
    for (let day = last - count + 1; day <= last; day += 1) values.push(read(day));
    return values;
};

/** A day without a log is zero load. */
export const dailyLoads = (history, date, count) =>
    overDays(date, count, (day) => history.loads.get(day) ?? 0);

/** One field of the daily check-ins. A day without one is null, never zero. */
export const dailyValues = (history, date, count, field) =>
    overDays(date, count, (day) => history.checkIns.get(day)?.[field] ?? null);

export const presentValues = (history, date, count, field) =>
    dailyValues(history, date, count, field).filter((value) => value !== null);
