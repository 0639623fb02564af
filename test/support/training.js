import { randomUUID } from 'node:crypto';
import { collections } from '@plimsoll/backend/models/records.js';
import { addDays, lastDays } from '@plimsoll/core';

/** Load 300 on each of the 28 days that end `daysAgo` before the athlete's today. */
export const trainSteadily = async (athlete, daysAgo = 1) => {
    // Oldest first, so that no moment on the way looks like a spike.
    for (const date of lastDays(addDays(athlete.today(), -daysAgo), 28))
        await athlete.log({ date });
};

/** Enough to take a steady athlete's ACWR over 1.5. */
export const spike = (athlete) => athlete.log({ rpe: 10, minutes: 300 });

/** Stores an assignment directly, for tests of what happens to one afterwards. */
export const plantAssignment = async ({ context }, coach, athlete, date = athlete.today()) => {
    const [id, templateId, batchId] = [randomUUID(), randomUUID(), randomUUID()];
    const createdAt = coach.stamp();
    const session = {
        name: 'Hills',
        exercises: [],
        plannedRpe: 7,
        plannedMinutes: 60,
        templateId,
        batchId,
    };
    const state = {
        skipped: false,
        logged: false,
        status: 'assigned',
        createdAt,
        updatedAt: createdAt,
    };
    await collections.assignments.swap(
        context.db,
        athlete.id,
        { id, date, coachId: coach.id, ...session, ...state },
        null,
    );
    return id;
};

/** A coach with a push token, their team, one athlete on it, and what reaches the coach. */
export const newSquad = async (server, { tier = 'pro', hasPush = true, ...profile } = {}) => {
    const coach = await server.newCoach({ tier });
    if (hasPush) await coach.put('/push-tokens', { token: coach.id, platform: 'ios' });
    const team = await coach.createTeam();
    const settled = (read) => () => server.settle().then(read);
    return {
        coach,
        team,
        athlete: await server.newAthlete({ team, ...profile }),
        alerts: settled(async () => (await coach.get('/alerts')).items),
        pushes: settled(() =>
            server.pushOutbox.sent.filter(({ tokens }) =>
                tokens.some(({ token }) => token === coach.id),
            ),
        ),
        mails: settled(() => server.smtp.received.filter(({ to }) => to === coach.email)),
    };
};
