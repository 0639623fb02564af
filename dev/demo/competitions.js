import { randomUUID } from 'node:crypto';
import { addDays, defaultBetterIs, hasFeature, startOfWeek } from '@plimsoll/core';
import { randomFrom } from './random.js';

const PROGRAMME = [
    { event: '60 m', unit: 's', usual: 7.7, noMark: 'FS' },
    { event: '200 m', unit: 's', usual: 24.8, noMark: 'DNF' },
    { event: 'Long jump', unit: 'm', usual: 5.8, noMark: 'NM' },
];

const markFor = ({ displayName, event, betterIs, record }) => {
    const { usual, noMark } = PROGRAMME.find((one) => one.event === event);
    const random = randomFrom(`${displayName} ${event}`);
    if (random.chance(0.06)) return { status: noMark };
    const shortfall =
        ((random.chance(0.25) ? -0.012 : 0.018) + random.wobble(0.009)) *
        (betterIs === 'lower' ? 1 : -1);
    return { value: Number(((record?.value ?? usual) * (1 + shortfall)).toFixed(2)) };
};

// Each athlete does two of the three events.
const planMeet = async (coach, team, details) => {
    const path = `/competitions/${randomUUID()}`;
    let meet = await coach.put(path, { ...details, teamId: team.id });
    for (const [turn, { event, unit }] of PROGRAMME.entries()) {
        meet = await coach.put(`${path}/events/${randomUUID()}`, {
            event,
            unit,
            betterIs: defaultBetterIs(unit),
            athleteIds: team.athletes
                .filter((_, index) => (index + 2) % 3 !== turn)
                .map(({ id }) => id),
        });
    }
    return meet;
};

export const seedCompetitions = async (coach, today) => {
    if (!hasFeature(coach.tier, 'competitions')) return;
    const saturday = (weeks) => addDays(startOfWeek(today), 5 + 7 * weeks);
    for (const team of coach.teams) {
        const past = await planMeet(coach, team, {
            name: 'Fjord Open',
            location: 'Bergen',
            date: saturday(-2),
        });
        for (const entry of past.entries)
            await coach.put(`/entry-results/${entry.id}`, {
                ...markFor(entry),
                updatedAt: `${past.date}T16:00:00Z`,
            });
        await planMeet(coach, team, {
            name: 'Regional Championships',
            location: 'Stavanger',
            date: saturday(1),
        });
    }
};
