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

/** Readiness over the 28 days before `date`, or null with fewer than 14 check-ins in them. */
export const usualReadiness = (history, date) => {
    const values = valuesBefore(history, date, 'readiness');
    if (values.length < FEWEST_CHECK_INS) return null;
    return { mean: mean(values), deviation: Math.max(SMALLEST_DEVIATION, sampleDeviation(values)) };
};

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

/** The item that lies furthest under its usual answer, or null if none does. */
export const itemMostBelowUsual = (history, date, checkIn) => {
    const [lowest] = WELLNESS_ITEMS.map((item) => ({
        item,
        value: checkIn[item],
        usual: mean(valuesBefore(history, date, item)),
    })).sort((a, b) => a.value - a.usual - (b.value - b.usual));
    const usual = Math.round(lowest.usual);
    return lowest.value < usual ? { ...lowest, usual } : null;
};
