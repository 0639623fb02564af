import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.plimsoll.session';

// iOS keeps keychain items when an app is deleted, and a reinstall must not start signed in.
const HAS_TOKEN = 'hasToken';

export const createTokenStore = (installation) => ({
    async read() {
        if (!(await installation.getItem(HAS_TOKEN))) return null;
        const credentials = await getGenericPassword({ service });
        return credentials ? credentials.password : null;
    },

    async write(token) {
        const saved = await setGenericPassword('session', token, {
            service,
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        if (!saved) throw new Error('The keychain did not store the session token.');
        await installation.setItem(HAS_TOKEN, 'true');
    },

    async clear() {
        await Promise.all([installation.removeItem(HAS_TOKEN), resetGenericPassword({ service })]);
    },
});
