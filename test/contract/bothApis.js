import { describe } from 'node:test';
import { isoTime } from '@plimsoll/core';
import { createMemoryApi } from '@plimsoll/dev/memoryApi/index.js';
import { apiClient } from '../support/apiClient.js';
import { serverForTests } from '../support/testServer.js';

const inMemory = (clock) => {
    const api = createMemoryApi({ clock });
    return {
        codeFor: () => api.lastCode,
        callerWith: (token) => async (method, url, body) => {
            const [path, search] = url.split('?');
            return api.handle({
                method,
                path,
                query: Object.fromEntries(new URLSearchParams(search)),
                token,
                body,
            });
        },
    };
};

/** Describes `suite` twice: on the real server, and on the in-memory API. */
export const onBothApis = async (suite) => {
    const { url, smtp, clock } = await serverForTests();
    const apis = {
        'the server': {
            codeFor: smtp.lastCodeFor,
            callerWith: (token) => apiClient(url, token).call,
        },
        'the in-memory API': inMemory(clock),
    };
    const start = clock();
    let people = 0;

    for (const [name, { codeFor, callerWith }] of Object.entries(apis)) {
        const nobody = callerWith();
        const signIn = async (email) => {
            const { requestId } = (await nobody('post', '/auth/code', { email })).body;
            const { token, user } = (
                await nobody('post', '/auth/sign-in', { requestId, code: codeFor(email) })
            ).body;
            return { ...user, call: callerWith(token) };
        };
        const signUp = async (role = 'athlete') => {
            const person = await signIn(`person${(people += 1)}@example.com`);
            await person.call('put', '/me', { displayName: 'Ada', sport: 'Judo', roles: [role] });
            return person;
        };
        const stampAt = (seconds) => isoTime(start + seconds * 1000);
        describe(name, () => suite({ nobody, codeFor, signIn, signUp, stampAt }));
    }
};
