// Every coach here is on Free, so the paid endpoints only refuse.
import {
    hasRoom,
    INVITE_ALPHABET,
    INVITE_CODE_LENGTH,
    inviteSchema,
    isoTime,
    memberChangeSchema,
    needsUpgrade,
    notFound,
    overLimit,
    parseOrRefuse,
    PLAN_LIMITS,
    Refusal,
    teamSchema,
} from '@plimsoll/core';

const activeMemberships = (store, field, id) =>
    store.live('memberships').filter((one) => one.status === 'active' && one[field] === id);

const athleteIdsOf = (store, coachId) =>
    new Set(activeMemberships(store, 'coachId', coachId).map(({ athleteId }) => athleteId));

const newInviteCode = (store) =>
    store
        .newId()
        .slice(-INVITE_CODE_LENGTH)
        .replace(/\d/g, (digit) => INVITE_ALPHABET[digit]);

const requireInvite = (store, typed) => {
    const { code } = parseOrRefuse(inviteSchema, typed);
    const team = store.live('teams').find(({ inviteCode }) => inviteCode === code);
    if (!team) throw new Refusal('not_found', 'No team has that code. Check it with your coach.');
    const { id: teamId, name: teamName, coachId } = team;
    return {
        teamId,
        teamName,
        coachId,
        coachName: store.find('users', coachId, coachId).displayName,
    };
};

const paid = (feature) => () => {
    throw needsUpgrade(feature);
};

export const requireRoom = (store, coach, limit) => {
    if (!hasRoom('free', limit, store.live(limit, coach.id).length)) throw overLimit('free', limit);
};

export const membershipRoutes = {
    'GET /memberships': ({ store, user }) => ({
        items: activeMemberships(store, 'athleteId', user.id),
    }),

    'GET /invites/:code': ({ store, params }) => {
        const { teamName, coachName } = requireInvite(store, params);
        return { teamName, coachName };
    },

    'POST /join': ({ store, user, body, now }) => {
        const invite = requireInvite(store, body);
        const held = store.find('memberships', user.id, invite.teamId);
        if (held?.status === 'active') return held;
        const seated = athleteIdsOf(store, invite.coachId);
        if (!seated.has(user.id) && !hasRoom('free', 'athletes', seated.size))
            throw new Refusal('team_full', 'This team is full.');
        return store.save('memberships', user.id, {
            ...invite,
            id: invite.teamId,
            athleteId: user.id,
            status: 'active',
            availability: 'available',
            joinedAt: isoTime(now),
        });
    },

    'PUT /teams/:id/members/:athleteId': ({ store, user, params: { id, athleteId }, body }) => {
        const change = parseOrRefuse(memberChangeSchema, body);
        const held = store.find('memberships', athleteId, id);
        if (held?.status !== 'active' || ![athleteId, held.coachId].includes(user.id))
            throw notFound('member');
        return store.save('memberships', athleteId, { ...held, ...change });
    },
};

export const teamRoutes = {
    'GET /teams': ({ store, user }) => ({
        items: store.live('teams', user.id).map((team) => ({
            ...team,
            athleteCount: activeMemberships(store, 'teamId', team.id).length,
            athleteIds: activeMemberships(store, 'teamId', team.id).map(
                ({ athleteId }) => athleteId,
            ),
            sessionsToday: 0,
            readOnly: false,
        })),
    }),

    'PUT /teams/:id': ({ store, user, params: { id }, body, now }) => {
        const { name } = parseOrRefuse(teamSchema, body);
        const held = store.find('teams', user.id, id);
        if (!held) requireRoom(store, user, 'teams');
        const team = held ?? {
            id,
            coachId: user.id,
            inviteCode: newInviteCode(store),
            createdAt: isoTime(now),
        };
        return store.save('teams', user.id, { ...team, name });
    },

    'GET /plan': ({ store, user }) => ({
        tier: 'free',
        status: 'active',
        period: null,
        currentPeriodEnd: null,
        limits: PLAN_LIMITS.free,
        usage: {
            teams: store.live('teams', user.id).length,
            athletes: athleteIdsOf(store, user.id).size,
            templates: store.live('templates', user.id).length,
        },
        takesPurchases: false,
        operatorEmail: null,
    }),

    'GET /alerts': paid('alerts'),
    'PUT /alerts/:id': paid('alerts'),
    'GET /teams/:id/export': paid('export'),
};
