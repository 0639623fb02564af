import { addDays, daysBetween, lastDays } from './days.js';
import { presentValues } from './history.js';
import { RECENT_DAYS } from './risk.js';
import { sum } from './statistics.js';
import { acwrOn, CHRONIC_DAYS, zoneOf } from './workload.js';

export const ALERT_STATES = ['open', 'acknowledged', 'resolved'];

const UNDERTRAINING_DAYS = 7;
const DECLINE_BASELINE_DAYS = 28;
const DECLINE_POINTS = 15;
const QUIET_DAYS = 3;

/** How many days, up to the judged one, the tests below can look at. */
export const ALERT_WINDOW_DAYS = CHRONIC_DAYS + UNDERTRAINING_DAYS + QUIET_DAYS;

const acwrWithin = (zone, history, date) => {
    const acwr = acwrOn(history, date);
    return zoneOf(acwr) === zone ? acwr : null;
};

const CONDITIONS = {
    overtraining: (history, date) => acwrWithin('high_risk', history, date),
    undertraining: (history, date) => {
        const isLow = (day) => acwrWithin('undertraining', history, day) !== null;
        const holds = isLow(date) && lastDays(date, UNDERTRAINING_DAYS).every(isLow);
        return holds ? acwrOn(history, date) : null;
    },
    wellness_decline: (history, date) => {
        const recent = presentValues(history, date, RECENT_DAYS, 'readiness');
        if (recent.length === 0) return null;
        const baseline = presentValues(history, date, DECLINE_BASELINE_DAYS, 'readiness');
        // One division, so that a drop of exactly 15 is not lost to rounding.
        const drop =
            (sum(baseline) * recent.length - sum(recent) * baseline.length) /
            (recent.length * baseline.length);
        return drop >= DECLINE_POINTS ? drop : null;
    },
};

export const ALERT_TYPES = Object.keys(CONDITIONS);

/** The ACWR, or the drop in readiness, while the condition holds on that date; otherwise null. */
export const alertValueOn = (type, history, date) => CONDITIONS[type](history, date);

/** An episode ends after three days in a row, all later than it last held, without the condition. */
export const episodeIsOver = ({ type, lastHeldOn }, history, date) =>
    lastDays(date, QUIET_DAYS).every(
        (day) => day > lastHeldOn && alertValueOn(type, history, day) === null,
    );

/**
 * Whether a condition that holds on `date` is still this episode. One can outlast its end when
 * nights go unjudged, as they do while the coach is on Free or the server is down.
 */
export const episodeReaches = (episode, history, date) =>
    daysBetween(episode.lastHeldOn, date) <= CHRONIC_DAYS &&
    !episodeIsOver(episode, history, addDays(date, -1));
