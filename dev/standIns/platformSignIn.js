/** Signs in as `platformAccount`, with an ID token from the dev server's OpenID issuer. */
export const createPlatformSignIn = ({ controls, dev }) => ({
    platform: 'apple',
    getIdToken: () => dev.post('/id-token', { email: controls.getState().platformAccount }),
});
