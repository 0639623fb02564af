// What an athlete's charts show, in the three parts that a coach's tiers tell apart. The phone
// computes it for History, and the server for the coach's view of that athlete.
import { lastDays } from './days.js';
import { fitnessForecast, fitnessSeries } from './fitness.js';
import { dailyLoads, dailyValues, readinessOn } from './history.js';
import { WELLNESS_ITEMS } from './readiness.js';
import { mean } from './statistics.js';
import { usualRange, usualReadiness } from './usual.js';
import { weekFigures } from './week.js';
import { acwrOn, knownDays, workloadOn } from './workload.js';

export const FEWEST_DAYS_FOR_CHARTS = 7;
export const MODEL_FIELDS = ['fitness', 'fatigue', 'performance'];

/** A coach's view of an athlete: the ranges of its charts, and how far back it lists records. */
export const PROFILE_RANGES = [7, 28, 90];
export const PROFILE_RECORD_DAYS = 28;

const CHECK_IN_FIELDS = ['readiness', ...WELLNESS_ITEMS, 'hoursSlept'];

const byField = (fields, valuesOf) =>
    Object.fromEntries(fields.map((field) => [field, valuesOf(field)]));

/** How many days hold a daily check-in or a log. */
export const daysWithData = ({ loads, checkIns }) =>
    new Set([...loads.keys(), ...checkIns.keys()]).size;

const basics = (history, date, days) => {
    const usual = usualReadiness(history, date);
    return {
        date,
        readiness: readinessOn(history, date),
        usual: usual && usualRange(usual),
        week: weekFigures(history, date),
        trends: {
            days,
            ...byField(CHECK_IN_FIELDS, (field) => dailyValues(history, date, days.length, field)),
            load: dailyLoads(history, date, days.length),
        },
    };
};

const workload = (history, date, days) => ({
    ...workloadOn(history, date),
    knownDays: knownDays(history, date),
    trends: { acwr: days.map((day) => acwrOn(history, day)) },
});

const model = (history, date, days, assignments) => {
    const series = fitnessSeries(history, days[0], date);
    return {
        ...series[series.length - 1],
        forecast: fitnessForecast(history, date, assignments),
        trends: byField(MODEL_FIELDS, (field) => series.map((figures) => figures[field])),
    };
};

/**
 * The figures on `date`, and `trends`: one value for each of the `dayCount` days that end on it.
 * ACWR comes `withWorkload`, and the fitness model with the `assignments` that it forecasts from.
 */
export const overviewOn = (history, date, { dayCount, withWorkload, assignments }) => {
    const days = lastDays(date, dayCount);
    const parts = [basics, withWorkload && workload, assignments && model]
        .filter(Boolean)
        .map((part) => part(history, date, days, assignments));
    return Object.assign({}, ...parts, {
        trends: Object.assign({}, ...parts.map(({ trends }) => trends)),
    });
};

/** The last `dayCount` days of each trend. */
export const latestOfTrends = (trends, dayCount) =>
    byField(Object.keys(trends), (field) => trends[field].slice(-dayCount));

export const withoutGaps = (values) => values.filter((value) => value !== null);

/** Each day's mean with the three days either side of it. A gap stays a gap. */
export const weeklyMeans = (values) =>
    values.map((value, index) =>
        value === null ? null : mean(withoutGaps(values.slice(Math.max(0, index - 3), index + 4))),
    );
