import { addDays, dayNumber } from './days.js';
import { loadOn, overDays } from './history.js';

const ACUTE_DAYS = 7;
export const CHRONIC_DAYS = 28;
const DAYS_BEFORE_ACWR = 21;

/** Where each zone gives way to the next. */
export const ZONE_EDGES = { optimal: 0.8, caution: 1.3, high_risk: 1.5 };

export const zoneOf = (acwr) => {
    if (acwr === null) return null;
    if (acwr > ZONE_EDGES.high_risk) return 'high_risk';
    if (acwr > ZONE_EDGES.caution) return 'caution';
    return acwr < ZONE_EDGES.optimal ? 'undertraining' : 'optimal';
};

const daysSinceFirstLog = ({ firstLogDay }, date) =>
    firstLogDay === null ? 0 : dayNumber(date) - firstLogDay;

export const daysUntilAcwr = (history, date) =>
    Math.max(0, DAYS_BEFORE_ACWR - daysSinceFirstLog(history, date));

export const loadSums = ({ loads }, date) => {
    const last = dayNumber(date);
    const sums = { sum7: 0, sum28: 0 };
    for (let daysAgo = 0; daysAgo < CHRONIC_DAYS; daysAgo += 1) {
        const load = loads.get(last - daysAgo) ?? 0;
        sums.sum28 += load;
        if (daysAgo < ACUTE_DAYS) sums.sum7 += load;
    }
    return sums;
};

// One division of whole numbers: a ratio of two means can slip across a zone's edge.
export const acwrOf = ({ sum7, sum28 }) => (sum28 > 0 ? (4 * sum7) / sum28 : null);

export const acwrOn = (history, date) =>
    daysUntilAcwr(history, date) > 0 ? null : acwrOf(loadSums(history, date));

/** `provisional` holds until the 28 days are full. */
export const workloadOn = (history, date) => {
    const acwr = acwrOn(history, date);
    const provisional = acwr !== null && daysSinceFirstLog(history, date) < CHRONIC_DAYS - 1;
    return { acwr, zone: zoneOf(acwr), provisional };
};

/** ACWR reads low before the day's training, so last night's is shown while its zone differs. */
export const lastNightsWorkload = (
    history,
    date,
    yesterday = addDays(date, -1),
    zoneToday = zoneOf(acwrOn(history, date)),
) => {
    if (loadOn(history, date) > 0) return null;
    const { acwr, zone } = workloadOn(history, yesterday);
    return zone !== null && zone !== zoneToday ? { acwr, zone } : null;
};

/** How far the last 7 days lie above (or below) the 4-week average. */
export const percentFromAverage = (acwr) => Math.round((acwr - 1) * 100);

/** How many of ACWR's 28 days have a log or a stated rest. */
export const knownDays = ({ loads, restDays }, date) =>
    overDays(date, CHRONIC_DAYS, (day) => loads.has(day) || restDays.has(day)).filter(Boolean)
        .length;
