import { createStore } from 'zustand/vanilla';
import { eraseAccount, fetchAccount, updateAccount } from '../api/account.js';
import { closeSession, fetchWatchToken, openSession } from '../api/auth.js';
import { createHttp } from '../api/http.js';
import { takeTurns } from './takeTurns.js';
import { belongingsOn, cachesOn, openWorkspace } from './workspace.js';

/**
 * Who is signed in. The store holds `{ user, workspace, wasEnded }`, the last being true when the
 * server ended the session. The token store holds `{ token, watchToken, userId, retired }`: `retired` are
 * tokens of sign-outs that the server has yet to hear of.
 */
export const openSessionStore = async ({ services, disk, clock }) => {
    const { tokenStore } = services;
    const store = createStore(() => ({ user: null, workspace: null, wasEnded: false }));
    const caches = cachesOn(disk);
    const inTurn = takeTurns();
    let secrets = JSON.parse(await tokenStore.read()) ?? { retired: [] };

    const keepSecrets = (change) => {
        secrets = { ...secrets, ...change };
        return secrets.token || secrets.retired.length > 0
            ? tokenStore.write(JSON.stringify(secrets))
            : tokenStore.clear();
    };

    const leave = async ({ wasEnded = false, retired = secrets.retired } = {}) => {
        store.getState().workspace?.close();
        store.setState({ user: null, workspace: null, wasEnded });
        // If either fails, the next start sees that the other is gone and finishes the job.
        await caches.clear().catch(() => {});
        await keepSecrets({ token: undefined, watchToken: undefined, userId: undefined, retired });
    };

    const connect = createHttp({
        ...services,
        awaitServerDate: clock.awaitServerDate,
        onSignedOut: (token) =>
            inTurn(() => token && token === secrets.token && leave({ wasEnded: true })),
    });

    const enter = async (user) => {
        const isCoach = () => Boolean(store.getState().user?.roles.includes('coach'));
        const workspace = await openWorkspace({ ...secrets, disk, clock, connect, isCoach });
        store.setState({ user, workspace, wasEnded: false });
    };

    const begin = ({ token, user }) =>
        inTurn(async () => {
            await leave();
            await caches.write({ [user.id]: user });
            await keepSecrets({ token, userId: user.id });
            await enter(user);
        });

    const adoptUser = async (request) => {
        const { workspace } = store.getState();
        const user = await request(workspace.api);
        await inTurn(async () => {
            if (store.getState().workspace !== workspace) return;
            if (JSON.stringify(user) === JSON.stringify(store.getState().user)) return;
            store.setState({ user });
            await caches.write({ [user.id]: user });
        });
        return user;
    };

    /** Until the server hears of a sign-out, it would go on sending that user's pushes here. */
    const reportSignOuts = async () => {
        for (const token of secrets.retired) {
            const isOver = await closeSession(connect(token)).then(
                () => true,
                (error) => error.isRefusal,
            );
            if (isOver)
                await inTurn(() =>
                    keepSecrets({ retired: secrets.retired.filter((other) => other !== token) }),
                );
        }
    };

    const [[, savedUser] = []] = secrets.token ? await caches.read([secrets.userId]) : [];
    // iOS keeps the keychain when the app is deleted, so a token can be all that is left.
    await (savedUser
        ? enter(savedUser)
        : leave({ retired: [...secrets.retired, secrets.token].filter(Boolean) }));

    return {
        store,
        publicApi: connect(),
        begin,
        reportSignOuts,
        signIn: async (proof) => begin(await openSession(connect(), proof)),
        refreshUser: () => adoptUser(fetchAccount),
        updateUser: (fields) => adoptUser((api) => updateAccount(api, fields)),

        getWatchToken: async () => {
            const { token, watchToken: kept } = secrets;
            if (kept) return kept;
            const { token: watchToken } = await fetchWatchToken(connect(token));
            await inTurn(() => secrets.token === token && keepSecrets({ watchToken }));
            return watchToken;
        },

        signOut: async () => {
            await inTurn(() =>
                leave({ retired: [...secrets.retired, secrets.token].filter(Boolean) }),
            );
            reportSignOuts();
        },

        deleteAccount: async () => {
            const { token, userId } = secrets;
            // Not the workspace's connection: the 401 of a sync that overtakes this would abort it.
            await eraseAccount(connect(token));
            await inTurn(() => leave());
            await belongingsOn(disk, userId).clear();
        },
    };
};
