// The expected list is worked out here from the season's rows, with none of core's functions.
import { mapInParallel } from '../mapInParallel.js';

const ITEMS = ['sleep', 'energy', 'soreness', 'mood'];

const dayOf = ({ date }) => Date.parse(date) / 86_400_000;
const total = (values) => values.reduce((a, b) => a + b, 0);
const scoreOf = (row) => Math.round((total(ITEMS.map((item) => row[item])) - 4) * 6.25);
const within = (rows, first, last) => rows.filter(({ day }) => day >= first && day <= last);

// In whole numbers, so that a score exactly on the threshold needs no tolerance.
const isBelowUsual = (checkIns, { day, score }) => {
    const scores = within(checkIns, day - 28, day - 1).map((one) => one.score);
    const n = scores.length;
    const gap = total(scores) - n * score;
    const spread = n * total(scores.map((one) => one ** 2)) - total(scores) ** 2;
    return n >= 14 && 8 * gap >= 75 * n && 4 * gap ** 2 * (n - 1) >= 9 * n * spread;
};

const isLoadHigh = (sessions, day) => {
    const loadOver = (days) =>
        total(within(sessions, day - days + 1, day).map(({ rpe, minutes }) => rpe * minutes));
    return sessions.some((one) => one.day <= day - 21) && 8 * loadOver(7) > 3 * loadOver(28);
};

const expectedDays = (season, athlete) => {
    const rowsIn = (rows) =>
        rows.filter((row) => row.athlete === athlete).map((row) => ({ ...row, day: dayOf(row) }));
    const sessions = rowsIn(season.sessions);
    const checkIns = rowsIn(season.wellness).map((row) => ({ ...row, score: scoreOf(row) }));
    return checkIns.map((checkIn) => {
        const { date, day } = checkIn;
        const reasons = [
            ITEMS.some((item) => checkIn[item] === 1) && 'lowest_answer',
            isBelowUsual(checkIns, checkIn) && 'below_usual',
            isLoadHigh(sessions, day - 1) && !isLoadHigh(sessions, day - 2) && 'load_spike',
        ];
        return { athlete, date, expected: reasons.filter(Boolean).join() };
    });
};

export default async ({ season, coach, team, athletes }) => {
    const dates = [...new Set(season.wellness.map(({ date }) => date))];
    const briefs = new Map(
        await mapInParallel(dates, async (date) => [
            date,
            await coach.get(`/teams/${team.id}/brief?date=${date}`),
        ]),
    );
    const listedFor = ({ athlete, date }) => {
        const entry = briefs.get(date).attention.find(({ id }) => id === athletes.get(athlete).id);
        return [...new Set(entry?.reasons.map(({ code }) => code))].join();
    };

    const days = [...athletes.keys()]
        .flatMap((athlete) => expectedDays(season, athlete))
        .map((day) => ({ ...day, listed: listedFor(day) }));
    const problems = days
        .filter(({ listed, expected }) => listed !== expected)
        .map(
            ({ athlete, date, listed, expected }) =>
                `${athlete} on ${date}: [${listed}], expected [${expected}]`,
        );
    const held = days.filter(({ listed }) => listed).length;
    const [count, all, agreeing] = [held, days.length, days.length - problems.length].map(
        (figure) => figure.toLocaleString('en'),
    );
    const share = ((100 * held) / days.length).toFixed(1);
    return {
        summary: `Attention: the list holds ${count} of ${all} check-in days (${share}%), and ${agreeing} agree with a separate calculation`,
        problems,
    };
};
