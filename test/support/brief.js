import { newSquad } from './training.js';

export const HAMSTRING = { painArea: 'hamstring', painSide: 'left' };

/** `newSquad`, with its coach's morning: the brief, and what can be done from it. */
export const newBriefSquad = async (server, options) => {
    const squad = await newSquad(server, options);
    const { coach, team } = squad;
    const brief = (date) => coach.get(`/teams/${team.id}/brief${date ? `?date=${date}` : ''}`);
    return {
        ...squad,
        brief,
        addAthlete: (displayName, profile) => server.newAthlete({ team, displayName, ...profile }),
        /** Each athlete to talk to, as their name and the codes of their reasons. */
        talkTo: async (date) =>
            (await brief(date)).attention.map(({ displayName, reasons }) => [
                displayName,
                ...reasons.map(({ code }) => code),
            ]),
        markSeen: (checkIns) => coach.post(`/teams/${team.id}/seen`, { checkIns }),
        respond: ({ athleteId, id }, body) =>
            coach.call('put', `/athletes/${athleteId}/responses/${id}`, body),
        remind: () => coach.call('post', `/teams/${team.id}/reminders`),
    };
};

/** Gives the person a push token, and returns a reader of the pushes that reached it. */
export const listenForPushes = async (server, person) => {
    await person.put('/push-tokens', { token: person.id, platform: 'ios' });
    return async () => {
        await server.settle();
        return server.pushOutbox.sent.filter(({ tokens }) =>
            tokens.some(({ token }) => token === person.id),
        );
    };
};
