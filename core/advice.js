// What Home tells an athlete beside the score.
import { checkInOn } from './history.js';
import { itemsAtWorst, WELLNESS_ITEMS } from './readiness.js';
import { againstUsual, checkInsUntilUsual, itemMostBelowUsual, usualReadiness } from './usual.js';
import { lastNightsWorkload, workloadOn } from './workload.js';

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

/** What an athlete who has checked in should hear, whatever the score says. */
export const warningsOn = (history, date) => {
    const checkIn = checkInOn(history, date);
    const { ill, painArea, painSide } = checkIn;
    const items = itemsAtWorst(checkIn);
    const loads = [workloadOn(history, date), lastNightsWorkload(history, date)];
    return [
        painArea && { code: 'pain', painArea, painSide },
        ill && { code: 'illness' },
        items.length > 0 && { code: 'lowest_answer', items },
        loads.some((load) => load?.zone === 'high_risk') && { code: 'high_load' },
    ].filter(Boolean);
};
