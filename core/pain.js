import { dayInUtc, daysBetween } from './days.js';

export const BODY_AREAS = [
    'head',
    'neck',
    'shoulder',
    'arm',
    'hand',
    'chest',
    'back',
    'hip',
    'groin',
    'quad',
    'hamstring',
    'knee',
    'shin',
    'calf',
    'ankle',
    'foot',
    'other',
];

export const BODY_SIDES = ['left', 'right', 'both'];

/** How long an unseen report of pain or illness stays in front of the coach. */
export const REPORT_DAYS = 7;

export const reportsPainOrIllness = (checkIn) => Boolean(checkIn?.ill || checkIn?.painArea);

/** Whether this version of a recent check-in tells the coach something that the last did not. */
export const isFreshReport = (before, after, now) => {
    const fellIll = after.ill && !before?.ill;
    const hurtsAnew =
        after.painArea &&
        (after.painArea !== before?.painArea || after.painSide !== before.painSide);
    return Boolean(fellIll || hurtsAnew) && daysBetween(after.date, dayInUtc(now)) <= REPORT_DAYS;
};
