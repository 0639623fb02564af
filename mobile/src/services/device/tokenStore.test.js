import * as keychain from 'react-native-keychain';
import { tokenStore } from './tokenStore.js';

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
