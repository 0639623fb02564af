import { appleAuth } from '@invertase/react-native-apple-authentication';

export const appleSignIn = {
    platform: 'apple',

    async getIdToken() {
        try {
            const { identityToken } = await appleAuth.performRequest({
                requestedOperation: appleAuth.Operation.LOGIN,
                requestedScopes: [appleAuth.Scope.EMAIL],
            });
            if (!identityToken) throw new Error('Apple answered without an identity token.');
            return identityToken;
        } catch (error) {
            if (error.code === appleAuth.Error.CANCELED) return null;
            throw error;
        }
    },
};
