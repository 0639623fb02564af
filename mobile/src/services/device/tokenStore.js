import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.plimsoll.session';

export const tokenStore = {
    async read() {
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
    },

    async clear() {
        await resetGenericPassword({ service });
    },
};
