import { Refusal } from '@plimsoll/core';
import { openAccount, startSession } from './accountRoutes.js';
import { axiosAdapter } from './axiosAdapter.js';
import { createCollections } from './collections.js';
import { route } from './router.js';

const ONBOARDED = { displayName: 'Ingrid Dahl', sport: 'Athletics', roles: ['athlete'] };

// As over a network, neither side can keep a reference into the other.
const carried = (value) => value && JSON.parse(JSON.stringify(value));

/** A stand-in for the server that needs no database, held to it by test/contract. */
export const createMemoryApi = ({ clock = Date.now } = {}) => {
    const store = createCollections();

    const api = {
        /** While true, `adapter` fails as a dead network does. */
        offline: false,

        /** The sign-in code that would have been sent last. */
        get lastCode() {
            return store.live('codes').at(-1)?.code;
        },

        handle({ query = {}, body, ...request }) {
            try {
                const answer = route({
                    ...request,
                    query,
                    body: carried(body),
                    store,
                    now: clock(),
                });
                return { status: answer ? 200 : 204, body: carried(answer) };
            } catch (error) {
                if (!(error instanceof Refusal)) throw error;
                return { status: error.status, body: error.toJSON() };
            }
        },

        /** A signed-in athlete, unless `profile` says otherwise. */
        signUp({ email = `${store.newId()}@example.com`, ...profile } = {}) {
            const user = { ...openAccount(store, { email }, clock()), ...ONBOARDED, ...profile };
            return carried(startSession(store, store.save('users', user.id, user)));
        },

        /** Stores a record as it is, such as an assignment, which no endpoint here makes. */
        plant: (collection, userId, record) => store.save(collection, userId, carried(record)),
    };
    return Object.assign(api, { adapter: axiosAdapter(api, clock) });
};
