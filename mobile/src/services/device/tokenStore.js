import {
    ACCESSIBLE,
    ERROR_CODE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.plimsoll.session';

let hasJustFailed = false;

// Android reports a keystore that is busy and a key that is lost for good under one code. So the
// first failure asks the user to try again, and the second gives the token up.
const giveUpIfLost = (error) => {
    if (hasJustFailed && error.code === ERROR_CODE.INTERNAL_ERROR) return false;
    hasJustFailed = true;
    throw error;
};

export const tokenStore = {
    async read() {
        const credentials = await getGenericPassword({ service }).catch(giveUpIfLost);
        hasJustFailed = false;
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
