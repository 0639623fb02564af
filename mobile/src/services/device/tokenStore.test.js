import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import * as keychain from 'react-native-keychain';
import { createTokenStore } from './tokenStore.js';

jest.mock('react-native-keychain', () => {
    const items = new Map();
    return {
        ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
        STORAGE_TYPE: { AES_GCM_NO_AUTH: 'keystore' },
        setGenericPassword: jest.fn(async (_, password, { service }) =>
            items.set(service, { password }),
        ),
        getGenericPassword: async ({ service }) => items.get(service) ?? false,
        resetGenericPassword: async ({ service }) => items.delete(service),
        getAllGenericPasswordServices: async () => [...items.keys()],
    };
});

const store = createTokenStore(createAsyncStorage('first installation'));

test('a token is read back, and is stored for this device only', async () => {
    await store.write('secret');

    expect(await store.read()).toBe('secret');
    expect(keychain.setGenericPassword.mock.lastCall[2].accessible).toBe('this device only');
});

test('clearing leaves nothing in the keychain', async () => {
    await store.write('secret');
    await store.clear();

    expect(await store.read()).toBeNull();
    expect(await keychain.getAllGenericPasswordServices()).toEqual([]);
});

test('a reinstalled app starts signed out, though the keychain kept the token', async () => {
    await store.write('secret');

    expect(await createTokenStore(createAsyncStorage('second installation')).read()).toBeNull();
});

test('a write that the keychain declines is an error', async () => {
    keychain.setGenericPassword.mockResolvedValueOnce(false);

    await expect(store.write('secret')).rejects.toThrow('did not store');
});
