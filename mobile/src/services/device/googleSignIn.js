import { GoogleSignin, isCancelledResponse } from '@react-native-google-signin/google-signin';

export const createGoogleSignIn = (webClientId) => {
    GoogleSignin.configure({ webClientId });

    return {
        platform: 'google',

        async getIdToken() {
            await GoogleSignin.hasPlayServices();
            // Google would otherwise reuse the last account unasked, also on a shared phone.
            await GoogleSignin.signOut();

            const response = await GoogleSignin.signIn();
            if (isCancelledResponse(response)) return null;
            if (!response.data.idToken) throw new Error('Google answered without an ID token.');
            return response.data.idToken;
        },
    };
};
