import { appleSignIn } from './appleSignIn.js';
import { createWatchLink } from './watchLink.js';

export const createPlatformServices = (settings) => ({
    platformSignIn: settings.appleSignIn ? appleSignIn : undefined,
    watchLink: createWatchLink(),
});
