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

/** What a check-in says of pain and illness, or null if it reports neither. */
export const reportIn = (checkIn) => {
    if (!reportsPainOrIllness(checkIn)) return null;
    const { ill, painArea = null, painSide = null } = checkIn;
    return { ill: Boolean(ill), painArea, painSide: painArea && painSide };
};

const addsToReport = (earlier, checkIn) => {
    const [before, after] = [earlier, checkIn].map(reportIn);
    if (!before || !after) return Boolean(after);
    const hasMoved = after.painArea !== before.painArea || after.painSide !== before.painSide;
    return (after.ill && !before.ill) || (after.painArea !== null && hasMoved);
};

/** Whether this version of a recent check-in tells the coach something that the last did not. */
export const isFreshReport = (before, after, now) =>
    addsToReport(before, after) && daysBetween(after.date, dayInUtc(now)) <= REPORT_DAYS;

/**
 * A coach's response keeps the `report` that was on their screen, so pain or illness that was added
 * later, or while they were looking, makes the check-in unseen again.
 */
export const isSeenIn = (response, checkIn) =>
    Boolean(response) && !addsToReport(response.report, checkIn);
