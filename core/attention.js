// Whom a coach should talk to first, and why.
import { addDays } from './days.js';
import { reportIn } from './pain.js';
import { itemsAtWorst } from './readiness.js';
import { groupBy } from './statistics.js';
import { answerAgainstUsual, isWellBelowUsual } from './usual.js';
import { acwrOn, CHRONIC_DAYS, zoneOf } from './workload.js';

/** The most pressing first. */
const ATTENTION_REASONS = ['pain', 'lowest_answer', 'below_usual', 'load_spike'];

/** How many days of load, up to today, the test for a spike looks at. */
export const SPIKE_WINDOW_DAYS = CHRONIC_DAYS + 2;

const isHigh = (acwr) => zoneOf(acwr) === 'high_risk';

/** The same pain on several days is one reason, with its latest date. */
export const painReasons = ({ date, reports }) => {
    if (reports.length === 0) return [];
    const current = reports.filter((checkIn) => checkIn.date === date || !checkIn.seen);
    const alike = groupBy(current, (checkIn) => JSON.stringify(reportIn(checkIn)));
    return [...alike.values()].map(([latest]) => ({
        code: 'pain',
        date: latest.date,
        ...reportIn(latest),
    }));
};

const answerReasons = ({ date, history, checkIn }) =>
    itemsAtWorst(checkIn).map((item) => ({
        code: 'lowest_answer',
        ...answerAgainstUsual(history, date, checkIn, item),
    }));

const readinessReasons = ({ checkIn: { readiness, hoursSlept = null }, usual }) =>
    usual && isWellBelowUsual(readiness, usual)
        ? [{ code: 'below_usual', value: readiness, usual: usual.mean, hoursSlept }]
        : [];

// Yesterday's, because today's reads low until the athlete has trained.
const spikeReasons = ({ date, history, yesterday = addDays(date, -1) }) => {
    const value = acwrOn(history, yesterday);
    const hasCrossed = isHigh(value) && !isHigh(acwrOn(history, addDays(date, -2)));
    return hasCrossed ? [{ code: 'load_spike', value }] : [];
};

/**
 * Why a coach should talk to an athlete, most pressing first. `morning` holds the `date`, its daily
 * `checkIn` and `usual` (each may be null), the `history`, and `reports`: the last 7 days' check-ins
 * of any kind with pain or illness, newest first, each marked `seen` or not.
 */
export const attentionReasons = (morning) => [
    ...painReasons(morning),
    ...(morning.checkIn ? [...answerReasons(morning), ...readinessReasons(morning)] : []),
    ...spikeReasons(morning),
];

const rankOf = ({ reasons: [{ code }] }) => ATTENTION_REASONS.indexOf(code);

/** Orders `{ reasons }` by their first reason, and then by how many they have. */
export const mostPressingFirst = (a, b) =>
    rankOf(a) - rankOf(b) || b.reasons.length - a.reasons.length;
