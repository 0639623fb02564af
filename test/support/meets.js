import { randomUUID } from 'node:crypto';
import { entryIdOf } from '@plimsoll/core';
import { TODAY } from './testServer.js';

export const SPRINT = { event: '60 m', unit: 's', betterIs: 'lower' };

/** A Pro coach's competition, with Ingrid and Tom entered in the 60 m. */
export const aMeet = async (server, { date = TODAY } = {}) => {
    const coach = await server.newCoach({ tier: 'pro' });
    const team = await coach.createTeam();
    const ingrid = await server.newAthlete({ team });
    const tom = await server.newAthlete({ team, displayName: 'Tom Berg' });
    const eventId = randomUUID();
    const path = `/competitions/${randomUUID()}`;
    const eventPath = `${path}/events/${eventId}`;
    const details = { teamId: team.id, name: 'Winter Open', date, location: 'Bergen' };
    const event = { ...SPRINT, athleteIds: [ingrid.id, tom.id] };
    await coach.put(path, details);
    await coach.put(eventPath, event);
    const entryId = (athlete) => entryIdOf(eventId, athlete.id);

    return {
        coach,
        team,
        ingrid,
        tom,
        path,
        eventPath,
        details,
        event,
        entryId,
        /** The athlete's line on the coach's sheet. */
        lineOf: async (athlete) =>
            (await coach.get(path)).entries.find(({ id }) => id === entryId(athlete)),
        coachTypes: (athlete, fields) =>
            coach.write('entry-results', { id: entryId(athlete), ...fields }),
        athleteTypes: (athlete, fields) =>
            athlete.write('results', {
                ...SPRINT,
                date: TODAY,
                entryId: entryId(athlete),
                ...fields,
            }),
    };
};
