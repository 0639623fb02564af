import { notFound, Refusal } from '@plimsoll/core';
import { accountRoutes, publicRoutes } from './accountRoutes.js';
import { recordRoutes, templateRoutes } from './recordRoutes.js';
import { membershipRoutes, teamRoutes } from './teamRoutes.js';

const openTo = (access, ...tables) =>
    tables.flatMap(Object.entries).map(([call, handle]) => ({
        access,
        handle,
        pattern: new RegExp(`^${call.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    }));

const ROUTES = [
    ...openTo('public', publicRoutes),
    ...openTo('user', accountRoutes, recordRoutes, membershipRoutes),
    ...openTo('coach', teamRoutes, templateRoutes),
];

const admitCaller = (store, token, access) => {
    const session = store.live('sessions').find(({ id }) => id === token);
    if (!session) throw new Refusal('signed_out', 'Sign in again.');
    const user = store.find('users', session.userId, session.userId);
    if (access === 'coach' && !user.roles.includes('coach'))
        throw new Refusal('forbidden', 'This needs the coach role.');
    return user;
};

export const route = ({ method, path, ...request }) => {
    const call = `${method.toUpperCase()} ${decodeURIComponent(path)}`;
    const { access, handle, pattern } = ROUTES.find((one) => one.pattern.test(call)) ?? {};
    if (!handle) throw notFound('address');
    const user = access === 'public' ? null : admitCaller(request.store, request.token, access);
    return handle({ ...request, user, params: { ...pattern.exec(call).groups } });
};
