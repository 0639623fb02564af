// What Home tells an athlete beside the score.
import { dayNumber } from './days.js';
import { checkInOn } from './history.js';
import { itemsAtWorst, WELLNESS_ITEMS } from './readiness.js';
import { againstUsual, checkInsUntilUsual, itemMostBelowUsual, usualReadiness } from './usual.js';
import { lastNightsWorkload, workloadOn } from './workload.js';

// Pain here can't be trained around, as a sore calf can.
const URGENT_AREAS = ['head', 'neck', 'chest'];

const onlyLowestItem = (checkIn) => {
    const lowest = Math.min(...WELLNESS_ITEMS.map((item) => checkIn[item]));
    const items = WELLNESS_ITEMS.filter((item) => checkIn[item] === lowest);
    return items.length === 1 ? items[0] : null;
};

/** How a day's check-in compares with the athlete's own usual. */
export const personalReading = (history, date) => {
    const checkIn = checkInOn(history, date);
    const usual = usualReadiness(history, date);
    return {
        usual: usual && usual.mean,
        standing: usual && againstUsual(checkIn.readiness, usual),
        checkInsToGo: usual ? 0 : checkInsUntilUsual(history, date) + 1,
        drop: itemMostBelowUsual(history, date, checkIn),
        lowestItem: onlyLowestItem(checkIn),
    };
};

/** For the pain and illness in a day's check-ins of any kind, oldest first. An area is named once. */
export const reportWarnings = (checkIns) => {
    const sides = new Map(checkIns.map(({ painArea, painSide }) => [painArea, painSide]));
    const pains = [...sides]
        .filter(([painArea]) => painArea)
        .map(([painArea, painSide]) => ({
            code: 'pain',
            painArea,
            painSide,
            isUrgent: URGENT_AREAS.includes(painArea),
        }));
    return checkIns.some(({ ill }) => ill) ? [...pains, { code: 'illness' }] : pains;
};

/** What else an athlete who has checked in should hear, whatever the score says. */
export const warningsOn = (history, date) => {
    const checkIn = checkInOn(history, date);
    if (!checkIn) return [];
    const items = itemsAtWorst(checkIn);
    const isHigh = workloadOn(history, date).zone === 'high_risk';
    const lastNight = lastNightsWorkload(history, date)?.zone === 'high_risk';
    return [
        items.length > 0 && { code: 'lowest_answer', items },
        (isHigh || lastNight) && { code: 'high_load', lastNight },
    ].filter(Boolean);
};

/** A reply stays to the end of the day on which the phone first showed it, so none passes unread. */
export const repliesToShow = (responses, firstShownOn, today) =>
    responses.filter(
        ({ reply, repliedAt }) => reply && (firstShownOn[repliedAt] ?? today) >= today,
    );

/** Whether the day has a log or a stated rest. */
export const isDayKnown = ({ loads, restDays }, date) =>
    [loads, restDays].some((days) => days.has(dayNumber(date)));
