import { seedDemoClub } from '@plimsoll/dev/demo/seed.js';
import { lastDays } from '@plimsoll/core';
import { newPlanningSquad } from '../support/planning.js';
import { TODAY } from '../support/testServer.js';

const LONGEST_NAME = 'Maria Alexandra Featherstone de la Cruz-Abernathy Villalobos';
const LONGEST_TEAM = 'Northern Regional Development Squad, Sprints and Hurdles U20';

const newCrowdedSquad = async (server) => {
    const { coach, team, athletes, assign } = await newPlanningSquad(server, {
        names: [LONGEST_NAME],
    });
    const [athlete] = athletes;
    await coach.put(`/teams/${team.id}`, { name: LONGEST_TEAM });
    for (const [index, date] of lastDays(TODAY, 30).entries())
        await athlete.log({ date, minutes: index > 22 ? 600 : 120, rpe: 10 });
    await athlete.checkIn({ soreness: 1, ill: true, painArea: 'hamstring', painSide: 'both' });
    await assign();
    return coach;
};

/** `people` has, for each `who` of a walk, a function that gives whoever holds the phone. */
export const gatherCast = async (server) => {
    const [elite, free] = await seedDemoClub(server);
    const crowded = await newCrowdedSquad(server);
    await server.settle();
    const people = {
        visitor: () => null,
        athlete: () => elite.teams[0].athletes[0],
        coach: () => elite,
        free: () => free,
        long: () => crowded,
        unnamed: () => server.newAthlete({ roles: undefined }),
        'new-athlete': () => server.newAthlete({ email: 'ingrid@example.com' }),
        'new-coach': () => server.newCoach({ email: 'marit@example.com', tier: 'elite' }),
    };
    return { people, inviteCode: elite.teams[1].inviteCode };
};
