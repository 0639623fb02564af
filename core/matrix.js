import { addDays, lastDays } from './days.js';
import { dailyValues, readinessOn } from './history.js';
import { riskOn } from './risk.js';
import { groupBy, mean } from './statistics.js';
import { CHRONIC_DAYS, lastNightsWorkload, workloadOn } from './workload.js';

const MATRIX_DAYS = 7;

/** What a history must hold. The extra day of load is for last night's ACWR. */
export const MATRIX_WINDOW = { loadDays: CHRONIC_DAYS + 1, checkInDays: MATRIX_DAYS };

const GROUPS = ['high', 'moderate', 'silent', 'low'];

/** The risk level, except that silence must not pass for low risk. */
export const matrixGroupOf = ({ risk, silent }) => (silent && risk === 'low' ? 'silent' : risk);

/** `{ group, athletes }` for each group that has any, the most urgent first. */
export const matrixGroups = (athletes) => {
    const grouped = groupBy(athletes, matrixGroupOf);
    return GROUPS.filter((group) => grouped.has(group)).map((group) => ({
        group,
        athletes: grouped.get(group),
    }));
};

// East of the coach, today's check-in can be on a date that has no column yet.
const readinessAhead = ({ history, date }, lastColumn) =>
    date > lastColumn ? readinessOn(history, date) : null;

const rowOf = (athlete, lastColumn, yesterday) => {
    const { id, displayName, availability, history, date } = athlete;
    const { acwr, zone, provisional } = workloadOn(history, date);
    const { risk, silent } = riskOn(history, date, acwr);
    return {
        id,
        displayName,
        availability,
        date,
        readiness: dailyValues(history, lastColumn, MATRIX_DAYS, 'readiness'),
        readinessAhead: readinessAhead(athlete, lastColumn),
        acwr,
        zone,
        provisional,
        lastNight: lastNightsWorkload(history, date, yesterday, zone),
        risk,
        silent,
    };
};

/**
 * The 7 days that end on `date`. Each of `athletes` has a `history`, and the `date` to be judged on.
 * `trend` is each day's mean readiness among those who checked in.
 */
export const matrixOf = (athletes, date) => {
    const days = lastDays(date, MATRIX_DAYS);
    const yesterdays = {};
    const dayBefore = (day) => (yesterdays[day] ??= addDays(day, -1));
    const rows = athletes.map((athlete) => rowOf(athlete, date, dayBefore(athlete.date)));
    const scoresIn = (column) => rows.map(({ readiness }) => readiness[column]);
    return {
        days,
        trend: days.map((_, column) => mean(scoresIn(column).filter((score) => score !== null))),
        athletes: matrixGroups(rows).flatMap((group) => group.athletes),
    };
};
