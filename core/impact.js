// What one more session would do to an athlete's ACWR.
import { withPlanned } from './history.js';
import { plannedLoadOf, stillDue } from './load.js';
import { acwrOf, daysUntilAcwr, loadSums, zoneOf } from './workload.js';

const LOADED_ZONES = ['caution', 'high_risk'];
const MINUTES_STEP = 5;
const LIGHTEST = { plannedRpe: 2, plannedMinutes: 20 };

/**
 * The two sums behind ACWR on `date`, if what is still due is done as planned and the other days
 * are rest. Null while the history is too short for an ACWR.
 */
export const expectedLoads = (history, assignments, { today, date }) => {
    if (daysUntilAcwr(history, date) > 0) return null;
    return loadSums(withPlanned(history, stillDue(assignments, today)), date);
};

const acwrWith = (loads, added) =>
    loads ? acwrOf({ sum7: loads.sum7 + added, sum28: loads.sum28 + added }) : null;

export const impactOf = (loads, session) => {
    const acwr = acwrWith(loads, 0);
    const projectedAcwr = acwrWith(loads, plannedLoadOf(session));
    return { acwr, zone: zoneOf(acwr), projectedAcwr, projectedZone: zoneOf(projectedAcwr) };
};

/** Whether the session leaves the athlete in caution or high risk. */
export const isOverloading = ({ projectedZone }) => LOADED_ZONES.includes(projectedZone);

/** Those in caution or high risk first, highest ratio first. The rest keep their order. */
export const mostLoadedFirst = (a, b) => {
    const weigh = (impact) => (isOverloading(impact) ? impact.projectedAcwr : 0);
    return weigh(b) - weigh(a);
};

// Time goes first, down to half, so that the session keeps its character for as long as it can.
const stepDown = ({ plannedRpe, plannedMinutes }, whole) => {
    const shorter = MINUTES_STEP * Math.ceil(plannedMinutes / MINUTES_STEP - 1);
    const canShorten = shorter >= LIGHTEST.plannedMinutes;
    const canEase = plannedRpe > LIGHTEST.plannedRpe;
    if (canShorten && (!canEase || 2 * shorter >= whole.plannedMinutes))
        return { plannedRpe, plannedMinutes: shorter };
    return canEase ? { plannedRpe: plannedRpe - 1, plannedMinutes } : null;
};

/**
 * The most of a session that keeps the athlete out of caution, or else an easy 20 minutes. Null if
 * the session is that light already.
 */
export const lightenedSession = (loads, session) => {
    let lighter = stepDown(session, session);
    while (lighter && isOverloading(impactOf(loads, lighter)) && stepDown(lighter, session))
        lighter = stepDown(lighter, session);
    return lighter;
};
