import { createGoogleSignIn } from './googleSignIn.js';

export const createPlatformServices = ({ googleWebClientId }) => ({
    platformSignIn: googleWebClientId ? createGoogleSignIn(googleWebClientId) : undefined,
});
