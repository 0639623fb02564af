import { randomUUID } from 'node:crypto';
import { judgeFinishedDays } from '@plimsoll/backend/controllers/judging.js';
import { grantPlan } from '@plimsoll/backend/controllers/plans.js';
import { users } from '@plimsoll/backend/database/schema/accounts.js';
import { dayInZone, MS_PER_DAY } from '@plimsoll/core';
import { signUpActor } from './actor.js';
import { athleteRecords } from './athleteRecords.js';
import { COACHES } from './club.js';
import { seedCompetitions } from './competitions.js';
import { isDemoAddress } from './logins.js';
import { seedPlanning } from './planning.js';
import { seedReplies } from './replies.js';

const seedAthlete = async (server, [name, story], { today, timeZone }) => {
    const athlete = await signUpActor(server, { name, roles: ['athlete'], timeZone });
    for (const [collection, fields] of athleteRecords({ name, story }, today))
        await athlete.write(collection, fields);
    return athlete;
};

/** Returns the coaches, each with its `teams`, each with its `athletes`. */
export const seedDemoClub = async (server, timeZone = 'UTC') => {
    const { context } = server;
    const today = dayInZone(context.clock(), timeZone);
    const coaches = [];
    for (const { name, tier, teams } of COACHES) {
        const coach = {
            ...(await signUpActor(server, { name, roles: ['coach'], timeZone })),
            tier,
            teams: [],
        };
        await grantPlan(context, {
            email: coach.email,
            tier,
            until: context.clock() + 300 * MS_PER_DAY,
        });
        for (const [teamName, roster] of Object.entries(teams)) {
            const team = await coach.put(`/teams/${randomUUID()}`, { name: teamName });
            const athletes = await Promise.all(
                roster.map((entry) => seedAthlete(server, entry, { today, timeZone })),
            );
            for (const athlete of athletes) await athlete.post('/join', { code: team.inviteCode });
            coach.teams.push({ ...team, athletes });
        }
        for (const seed of [seedPlanning, seedCompetitions, seedReplies]) await seed(coach, today);
        coaches.push(coach);
    }
    await judgeFinishedDays(context);
    return coaches;
};

/** Keeps the demo club relative to today, unless anyone else has an account. Says what it did. */
export const refreshDemoClub = async (server, timeZone) => {
    const { db, clock } = server.context;
    const accounts = await db.select().from(users);
    if (!accounts.every(({ email }) => isDemoAddress(email))) {
        return 'This database has accounts of its own, so no demo club was seeded.';
    }
    const isFromToday = ({ createdAt }) =>
        dayInZone(Date.parse(createdAt), timeZone) === dayInZone(clock(), timeZone);
    if (accounts.length > 0 && accounts.every(isFromToday))
        return 'The demo club is as you left it.';
    await db.delete(users);
    await seedDemoClub(server, timeZone);
    return 'Seeded the demo club.';
};
