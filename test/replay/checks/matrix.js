// The expected levels are worked out from the season's rows, with none of core's formulas.
import { groupBy } from '@plimsoll/core';
import { mapInParallel } from '../mapInParallel.js';

const LEVELS = ['high', 'moderate', 'low'];

const dayOf = (date) => Date.parse(date) / 86_400_000;
const total = (rows) => rows.reduce((sum, { value }) => sum + value, 0);

const loadOf = ({ rpe, minutes }) => rpe * minutes;
const readinessOf = ({ sleep, energy, soreness, mood }) =>
    Math.floor(((sleep + energy + soreness + mood - 4) * 100 + 8) / 16);

/** Each athlete's `{ day, value }`, oldest first. */
const seriesOf = (rows, valueOf) =>
    groupBy(
        rows
            .map((row) => ({ athlete: row.athlete, day: dayOf(row.date), value: valueOf(row) }))
            .sort((a, b) => a.day - b.day),
        ({ athlete }) => athlete,
    );

const levelOn = (today, scores, loads = []) => {
    const last = (count, rows) => rows.filter(({ day }) => day <= today && day > today - count);
    const hasAcwr = loads.length > 0 && today - loads[0].day >= 21;
    const acwrExceeds = (tenths) =>
        hasAcwr && 40 * total(last(7, loads)) > tenths * total(last(28, loads));
    const recent = last(3, scores);
    if (acwrExceeds(15) || total(recent) < 50 * recent.length) return 'high';
    return acwrExceeds(13) || recent.at(-1).value < 65 ? 'moderate' : 'low';
};

export default async ({ season: { sessions, wellness }, coach, team, athletes }) => {
    const loads = seriesOf(sessions, loadOf);
    const scores = seriesOf(wellness, readinessOf);
    const dates = [...groupBy(wellness, ({ date }) => date)];

    const byDate = await mapInParallel(dates, async ([date, checkIns]) => {
        const matrix = await coach.get(`/teams/${team.id}/matrix?date=${date}`);
        return checkIns.map(({ athlete }) => ({
            where: `${athlete} on ${date}`,
            served: matrix.athletes.find(({ id }) => id === athletes.get(athlete).id)?.risk,
            expected: levelOn(dayOf(date), scores.get(athlete), loads.get(athlete)),
        }));
    });

    const days = byDate.flat();
    const tally = LEVELS.map((level) => {
        const count = days.filter(({ served }) => served === level).length;
        return `${count.toLocaleString('en')} ${level}`;
    });
    return {
        summary: `Matrix: ${tally.join(', ')} on the days with a check-in`,
        problems: days
            .filter(({ served, expected }) => served !== expected)
            .map(({ where, served, expected }) => `${where}: ${served}, expected ${expected}`),
    };
};
