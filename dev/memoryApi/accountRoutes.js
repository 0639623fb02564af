import {
    accountSchema,
    codeRequestSchema,
    DEFAULT_NOTIFICATIONS,
    invalidField,
    isoTime,
    parseOrRefuse,
    pushTokenSchema,
    signInSchema,
    STARTING_PRESETS,
} from '@plimsoll/core';

export const openAccount = (store, { email = null, phone = null }, now) => {
    const id = store.newId();
    const createdAt = isoTime(now);
    for (const preset of STARTING_PRESETS) {
        store.save('timer-presets', id, {
            ...preset,
            id: store.newId(),
            userId: id,
            createdAt,
            updatedAt: isoTime(0),
        });
    }
    return store.save('users', id, {
        id,
        authSubject: email ? `email:${email}` : `phone:${phone}`,
        email,
        phone,
        displayName: '',
        sport: '',
        roles: [],
        timeZone: 'UTC',
        notifications: DEFAULT_NOTIFICATIONS,
        createdAt,
    });
};

export const startSession = (store, user) => ({
    token: store.save('sessions', user.id, { id: store.newId(), userId: user.id }).id,
    user,
});

export const publicRoutes = {
    'GET /auth/methods': () => ({ email: true, sms: true, platforms: [] }),

    'POST /auth/code': ({ store, body }) => {
        const id = store.newId();
        store.save('codes', id, {
            ...parseOrRefuse(codeRequestSchema, body),
            id,
            code: `7${id.slice(-5)}`,
        });
        return { requestId: id };
    },

    'POST /auth/sign-in': ({ store, body, now }) => {
        const { requestId, code } = parseOrRefuse(signInSchema, body);
        const request = store.find('codes', requestId, requestId);
        if (!request || request.isUsed)
            throw invalidField('code', 'That code no longer works. Ask for a new one.');
        if (request.code !== code)
            throw invalidField('code', "That code isn't right. Check it and try again.");
        store.save('codes', requestId, { ...request, isUsed: true });
        const known = store
            .live('users')
            .find(({ email, phone }) => (email ?? phone) === (request.email ?? request.phone));
        return startSession(store, known ?? openAccount(store, request, now));
    },
};

export const accountRoutes = {
    'POST /auth/sign-out': ({ store, token }) => store.erase(({ record }) => record.id === token),

    'GET /me': ({ user }) => user,

    'PUT /me': ({ store, user, body }) => {
        const changes = parseOrRefuse(accountSchema, body);
        const notifications = { ...user.notifications, ...changes.notifications };
        return store.save('users', user.id, { ...user, ...changes, notifications });
    },

    'DELETE /me': ({ store, user }) =>
        store.erase(
            ({ collection, ownerId, record }) =>
                ownerId === user.id || (collection === 'memberships' && record.coachId === user.id),
        ),

    'PUT /push-tokens': ({ body }) => {
        parseOrRefuse(pushTokenSchema, body);
    },
};
