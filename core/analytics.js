// A team's figures. `athletes` are `{ history, date }`, the date being that athlete's own today.
import { dayNumber } from './days.js';
import { overDays } from './history.js';
import { withoutGaps } from './overview.js';
import { WELLNESS_ITEMS } from './readiness.js';
import { dateField, fieldsOf, oneOf } from './schemas/fields.js';
import { mean } from './statistics.js';

export const ANALYTICS_RANGES = [28, 90];
export const FEWEST_PAIRS = 14;

// Cohen's conventional sizes for a correlation.
const STRENGTHS = Object.entries({ strong: 0.5, moderate: 0.3, weak: 0.1, none: 0 });

export const analyticsQuery = fieldsOf({
    date: dateField.optional(),
    days: oneOf(ANALYTICS_RANGES.map(String))
        .default(String(ANALYTICS_RANGES[0]))
        .transform(Number),
});

/** Pearson's r of whole numbers, or null under 14 pairs or where either side never varies. */
export const pearson = (xs, ys) => {
    if (xs.length < FEWEST_PAIRS) return null;
    const [xMean, yMean] = [mean(xs), mean(ys)];
    let [together, xSpread, ySpread] = [0, 0, 0];
    for (let index = 0; index < xs.length; index += 1) {
        const x = xs[index] - xMean;
        const y = ys[index] - yMean;
        together += x * y;
        xSpread += x * x;
        ySpread += y * y;
    }
    return xSpread > 0 && ySpread > 0 ? together / Math.sqrt(xSpread * ySpread) : null;
};

/** Of r as it is shown, so that the word and the figure beside it always agree. */
export const strengthOf = (r) =>
    STRENGTHS.find(([, least]) => Number(Math.abs(r).toFixed(2)) >= least)[0];

// Before an athlete's first log there is no load to speak of, not even zero.
const loadSinceFirstLog = ({ loads, firstLogDay }, day) =>
    firstLogDay !== null && day >= firstLogDay ? (loads.get(day) ?? 0) : null;

/** The team's mean `readiness` and `load` on each of the `dayCount` days that end on `date`. */
export const teamTrend = (athletes, date, dayCount) => {
    const lastDays = athletes.map((athlete) => dayNumber(athlete.date));
    const valuesOn = (day, read) =>
        athletes.map(({ history }, index) => (day <= lastDays[index] ? read(history, day) : null));
    const meanOf = (read) =>
        overDays(date, dayCount, (day) => mean(withoutGaps(valuesOn(day, read))));
    return {
        readiness: meanOf(({ checkIns }, day) => checkIns.get(day)?.readiness ?? null),
        load: meanOf(loadSinceFirstLog),
    };
};

/** `{ item, r, n }` for each item, over daily check-ins since `from` whose next day is finished. */
export const nextDayCorrelations = (athletes, from) => {
    const first = dayNumber(from);
    const checkIns = [];
    const loads = [];
    for (const { history, date } of athletes) {
        const today = dayNumber(date);
        for (let day = first; day + 1 < today; day += 1) {
            const checkIn = history.checkIns.get(day);
            const load = loadSinceFirstLog(history, day + 1);
            if (!checkIn || load === null) continue;
            checkIns.push(checkIn);
            loads.push(load);
        }
    }
    return WELLNESS_ITEMS.map((item) => {
        const answers = checkIns.map((checkIn) => checkIn[item]);
        return { item, r: pearson(answers, loads), n: loads.length };
    });
};

/** Where a forecast of performance ends against `now`, and how many days from now it is highest. */
export const outlookOf = (now, forecast) => {
    const course = [now, ...forecast];
    return {
        change: course[course.length - 1] - now,
        daysToPeak: course.indexOf(Math.max(...course)),
    };
};
