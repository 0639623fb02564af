import { addDays } from './days.js';
import { presentValues } from './history.js';
import { WELLNESS_ITEMS } from './readiness.js';
import { mean, sampleDeviation } from './statistics.js';

export const USUAL_DAYS = 28;

const FEWEST_CHECK_INS = 14;
// One step of one item. Without a floor, any change would look dramatic for a steady athlete.
const SMALLEST_DEVIATION = 6.25;
const WELL_BELOW_DEVIATIONS = 1.5;

const valuesBefore = (history, date, field) =>
    presentValues(history, addDays(date, -1), USUAL_DAYS, field);

/** From the readiness of the 28 days before a day; null with fewer than 14 check-ins in them. */
export const usualOf = (scores) =>
    scores.length < FEWEST_CHECK_INS
        ? null
        : { mean: mean(scores), deviation: Math.max(SMALLEST_DEVIATION, sampleDeviation(scores)) };

export const usualReadiness = (history, date) => usualOf(valuesBefore(history, date, 'readiness'));

/** How many check-ins the day after `date` still lacks for a usual. */
export const checkInsUntilUsual = (history, date) =>
    Math.max(0, FEWEST_CHECK_INS - presentValues(history, date, USUAL_DAYS, 'readiness').length);

/** One deviation either side of the mean. */
export const usualRange = (usual) => ({
    low: Math.max(0, usual.mean - usual.deviation),
    high: Math.min(100, usual.mean + usual.deviation),
});

export const againstUsual = (readiness, usual) => {
    const { low, high } = usualRange(usual);
    if (readiness < low) return 'below';
    return readiness > high ? 'above' : 'within';
};

export const isWellBelowUsual = (readiness, usual) =>
    readiness <= usual.mean - WELL_BELOW_DEVIATIONS * usual.deviation;

/** The mean answer to one item, or null while there is no usual. */
const usualAnswer = (history, date, item) => {
    const answers = valuesBefore(history, date, item);
    return answers.length < FEWEST_CHECK_INS ? null : mean(answers);
};

/** `{ item, value, usual }`, with the usual as the nearest whole answer. */
export const answerAgainstUsual = (history, date, checkIn, item) => {
    const usual = usualAnswer(history, date, item);
    return { item, value: checkIn[item], usual: usual && Math.round(usual) };
};

/** The item that lies furthest under its usual answer, or null if none does. */
export const itemMostBelowUsual = (history, date, checkIn) => {
    const drops = WELLNESS_ITEMS.map((item) => usualAnswer(history, date, item) - checkIn[item]);
    const item = WELLNESS_ITEMS[drops.indexOf(Math.max(...drops))];
    const answer = answerAgainstUsual(history, date, checkIn, item);
    return answer.usual !== null && answer.value < answer.usual ? answer : null;
};
