import { createMemoryApi } from '@plimsoll/dev/memoryApi/index.js';
import { createMemoryStorage } from '@plimsoll/dev/standIns/memoryDevice.js';
import * as keychain from 'react-native-keychain';
import { openStores } from '../../stores/index.js';
import { tokenStore } from './tokenStore.js';

jest.mock('react-native-keychain', () => {
    const items = new Map();
    return {
        ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
        ERROR_CODE: { INTERNAL_ERROR: 'E_INTERNAL_ERROR' },
        STORAGE_TYPE: { AES_GCM_NO_AUTH: 'keystore' },
        setGenericPassword: jest.fn(async (_, password, { service }) =>
            items.set(service, { password }),
        ),
        getGenericPassword: jest.fn(async ({ service }) => items.get(service) ?? false),
        resetGenericPassword: async ({ service }) => items.delete(service),
        getAllGenericPasswordServices: async () => [...items.keys()],
    };
});

const failNextRead = (code) =>
    keychain.getGenericPassword.mockRejectedValueOnce(Object.assign(new Error(code), { code }));

test('a token is read back, and is stored for this device only', async () => {
    await tokenStore.write('secret');

    expect(await tokenStore.read()).toBe('secret');
    expect(keychain.setGenericPassword.mock.lastCall[2].accessible).toBe('this device only');
});

test('clearing leaves nothing in the keychain', async () => {
    await tokenStore.write('secret');
    await tokenStore.clear();

    expect(await tokenStore.read()).toBeNull();
    expect(await keychain.getAllGenericPasswordServices()).toEqual([]);
});

test('a write that the keychain declines is an error', async () => {
    keychain.setGenericPassword.mockResolvedValueOnce(false);

    await expect(tokenStore.write('secret')).rejects.toThrow('did not store');
});

test('a token that stays unreadable leads to sign-in, and unsent writes are still there', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-12T09:00') });
    const api = createMemoryApi({ clock: () => Date.now() });
    const services = { storage: createMemoryStorage(), tokenStore, httpAdapter: api.adapter };
    const signIn = api.signUp();
    const { session: earlier } = await openStores(services);
    await earlier.begin(signIn);
    await earlier.store.getState().workspace.writer.save('rest-days', { date: '2027-01-11' });

    failNextRead('E_INTERNAL_ERROR');
    await expect(openStores(services)).rejects.toThrow('E_INTERNAL_ERROR');
    failNextRead('E_INTERNAL_ERROR');
    const { session } = await openStores(services);
    expect(session.store.getState().user).toBeNull();
    expect(await keychain.getAllGenericPasswordServices()).toEqual([]);

    await session.begin(signIn);
    expect(session.store.getState().workspace.queue.store.getState().waiting).toHaveLength(1);
});

test('a failure that passes, or an iPhone that is still locked, costs no token', async () => {
    await tokenStore.write('secret');
    const locked = 'E_AUTH_INTERACTION_NOT_ALLOWED';
    for (const codes of [['E_INTERNAL_ERROR'], ['E_INTERNAL_ERROR'], [locked, locked]]) {
        for (const code of codes) {
            failNextRead(code);
            await expect(tokenStore.read()).rejects.toThrow(code);
        }
        expect(await tokenStore.read()).toBe('secret');
    }
});
