import { randomUUID } from 'node:crypto';
import { grantPlan } from '@plimsoll/backend/controllers/plans.js';
import { admit } from '@plimsoll/backend/controllers/signIn.js';
import { dayInZone, isoTime, MS_PER_DAY } from '@plimsoll/core';
import { apiClient } from './apiClient.js';

/** An API client with a user's everyday actions. Every stamp is later than the one before. */
export const personWith = ({ url, clock }, token, user) => {
    const client = apiClient(url, token);
    let lastStamp = 0;
    const stamp = () => isoTime((lastStamp = Math.max(clock(), lastStamp + 1)));
    const today = () => dayInZone(clock(), user.timeZone);
    const write = (collection, { id = randomUUID(), ...fields }) =>
        client.put(`/${collection}/${id}`, { updatedAt: stamp(), ...fields });

    return {
        ...user,
        ...client,
        stamp,
        today,
        write,
        erase: (collection, id) => client.delete(`/${collection}/${id}?updatedAt=${stamp()}`),
        /** Readiness 75, unless `fields` say otherwise. */
        checkIn: (fields) =>
            write('check-ins', {
                date: today(),
                kind: 'daily',
                sleep: 4,
                energy: 4,
                soreness: 4,
                mood: 4,
                ...fields,
            }),
        /** Load 300, unless `fields` say otherwise. */
        log: (fields) =>
            write('logs', { date: today(), type: 'training', minutes: 60, rpe: 5, ...fields }),
        join: (team) => client.post('/join', { code: team.inviteCode }),
        createTeam: (name = 'Sprint group') => client.put(`/teams/${randomUUID()}`, { name }),
    };
};

/** Makers of signed-in, onboarded users on a server: `{ url, context }`. */
export const peopleOn = ({ url, context }) => {
    const { clock } = context;

    const signUp = async ({ email = `${randomUUID()}@example.com`, ...profile }) => {
        const { token } = await admit(context, { email });
        const user = await apiClient(url, token).put('/me', { sport: 'Athletics', ...profile });
        return personWith({ url, clock }, token, user);
    };

    const setTier = ({ email }, tier) =>
        grantPlan(context, { email, tier, until: clock() + 365 * MS_PER_DAY });

    return {
        setTier,

        newAthlete: async ({ team, ...profile } = {}) => {
            const athlete = await signUp({
                displayName: 'Ingrid Dahl',
                roles: ['athlete'],
                ...profile,
            });
            if (team) await athlete.join(team);
            return athlete;
        },

        newCoach: async ({ tier, ...profile } = {}) => {
            const coach = await signUp({
                displayName: 'Marit Solheim',
                roles: ['coach'],
                ...profile,
            });
            if (tier) await setTier(coach, tier);
            return coach;
        },
    };
};
