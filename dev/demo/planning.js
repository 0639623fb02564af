import { randomUUID } from 'node:crypto';
import { addDays, startOfWeek } from '@plimsoll/core';
import { TRAINING_WEEK } from './club.js';

const WEEKS_FROM_NOW = [-1, 0, 1];

// Athletes whom the coach is looking after from today on, by name.
const LOOKED_AFTER = {
    'Maya Okafor': {
        availability: 'modified',
        own: { plannedRpe: 3, plannedMinutes: 40, note: 'Bike and upper body only.' },
    },
};

const assignWeeks = async (coach, team, templates, today) => {
    const lookedAfter = team.athletes.filter(({ name }) => LOOKED_AFTER[name]);
    for (const { id, name } of lookedAfter) {
        const { availability } = LOOKED_AFTER[name];
        await coach.put(`/teams/${team.id}/members/${id}`, { availability });
    }
    const adjustments = lookedAfter.map(({ id, name }) => ({
        athleteId: id,
        ...LOOKED_AFTER[name].own,
    }));
    for (const week of WEEKS_FROM_NOW) {
        for (const [index, { weekday, rpe, minutes }] of TRAINING_WEEK.entries()) {
            const date = addDays(startOfWeek(today), 7 * week + weekday);
            await coach.post('/assignments', {
                id: randomUUID(),
                templateId: templates[index].id,
                teamId: team.id,
                date,
                plannedRpe: rpe,
                plannedMinutes: minutes,
                adjustments: date >= today ? adjustments : [],
            });
        }
    }
};

// A session without a log was skipped, except yesterday's, which is left for the coach to chase.
const answerAssignments = async (athlete, today) => {
    const [assignments, logs] = await Promise.all([
        athlete.get('/assignments'),
        athlete.get('/logs'),
    ]);
    for (const { id, date } of assignments.items) {
        const log = logs.items.find((one) => one.date === date);
        if (log) await athlete.write('logs', { ...log, assignmentId: id });
        else if (date < addDays(today, -1))
            await athlete.write('assignments', { id, status: 'skipped' });
    }
};

export const seedPlanning = async (coach, today) => {
    const templates = [];
    for (const { name, exercises } of TRAINING_WEEK)
        templates.push(await coach.write('templates', { name, exercises }));
    for (const team of coach.teams) {
        await assignWeeks(coach, team, templates, today);
        await Promise.all(team.athletes.map((athlete) => answerAssignments(athlete, today)));
    }
};
