import { randomUUID } from 'node:crypto';
import { addDays } from '@plimsoll/core';
import { SAMPLES } from './samples.js';
import { TODAY } from './testServer.js';

export const inDays = (count) => addDays(TODAY, count);

/** An athlete's live assignments, earliest first. */
export const workoutsOf = async (athlete) =>
    (await athlete.get('/assignments')).items
        .filter(({ deleted }) => !deleted)
        .sort((a, b) => a.date.localeCompare(b.date));

export const workoutDatesOf = async (athlete) =>
    (await workoutsOf(athlete)).map(({ date }) => date);

/** A coach with a template and a team, whose athletes join in order and take pushes. */
export const newPlanningSquad = async (server, { tier = 'pro', names = ['Ada', 'Bo'] } = {}) => {
    const coach = await server.newCoach({ tier });
    const team = await coach.createTeam();
    const template = await coach.write('templates', SAMPLES.templates);
    const athletes = [];
    for (const displayName of names) {
        const athlete = await server.newAthlete({ team, displayName });
        await athlete.put('/push-tokens', { token: athlete.id, platform: 'ios' });
        athletes.push(athlete);
    }
    /** Today, for the whole team, at a load of 420. */
    const draft = (fields) => ({
        id: randomUUID(),
        templateId: template.id,
        teamId: team.id,
        date: TODAY,
        plannedRpe: 7,
        plannedMinutes: 60,
        ...fields,
    });
    return {
        coach,
        team,
        template,
        athletes,
        draft,
        assign: (fields) => coach.post('/assignments', draft(fields)),
        list: () => coach.get(`/teams/${team.id}/assignments?from=${inDays(-30)}&to=${inDays(90)}`),
        noticesTo: async ({ id }) => {
            await server.settle();
            return server.pushOutbox.sent
                .filter(({ tokens }) => tokens.some(({ token }) => token === id))
                .map(({ data }) => `${data.type} ${data.date}`)
                .sort();
        },
    };
};
