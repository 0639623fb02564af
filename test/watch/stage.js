import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { startEpoch } from '@plimsoll/backend/models/restores.js';
import { addDays, isoTime } from '@plimsoll/core';
import { TODAY } from '../support/testServer.js';

const EXERCISES = [
    { name: 'Back squat', sets: 4, reps: '5', load: '80 kg', restSec: 180, notes: 'Full depth' },
    { name: 'Mobility' },
];

const pairWatch = async (server, athlete) => ({
    serverUrl: server.url,
    token: athlete.token,
    payload: JSON.stringify({
        serverUrl: server.url,
        token: (await athlete.post('/auth/watch-token')).token,
        userId: athlete.id,
        today: await athlete.get('/today'),
        sentAt: isoTime(server.clock()),
    }),
});

const SCENES = {
    'new-athlete': async (server) => pairWatch(server, await server.newAthlete()),

    /** After pairing: 28 days at load 300, one at 900, and a workout for today. */
    'athlete-in-training': async (server) => {
        const coach = await server.newCoach();
        const team = await coach.createTeam();
        const athlete = await server.newAthlete({ team });
        const phone = await pairWatch(server, athlete);
        for (let day = -28; day < 0; day++) await athlete.log({ date: addDays(TODAY, day) });
        await athlete.log({ minutes: 180 });
        const template = await coach.write('templates', { name: 'Strength', exercises: EXERCISES });
        await coach.post('/assignments', {
            id: randomUUID(),
            templateId: template.id,
            teamId: team.id,
            date: TODAY,
            plannedRpe: 7,
            plannedMinutes: 60,
        });
        return phone;
    },

    /** As if from a backup made before anyone had checked in or added a preset. */
    restore: async (server) => {
        await server.query('delete from check_ins');
        await server.query('delete from timer_presets where seconds not in (60, 90, 120)');
        await startEpoch(server.context.db);
        return {};
    },
};

/** Lets the Swift tests set a scene on the server, by posting to its name. */
export const startStage = async (server) => {
    const listener = createServer(async (request, response) => {
        try {
            server.clock.set();
            response.end(JSON.stringify(await SCENES[request.url.slice(1)](server)));
        } catch (error) {
            response.writeHead(500).end(error.message);
        }
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    return { url: `http://127.0.0.1:${listener.address().port}`, stop: () => listener.close() };
};
