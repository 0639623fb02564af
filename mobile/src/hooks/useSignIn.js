import { useEffect, useState } from 'react';
import { fetchSignInMethods, requestCode } from '../api/auth.js';
import { useServices, useStores } from '../context/appContexts.js';
import { useAction } from './useAction.js';

/** The ways to sign in that both the server and this device have. Email is always one. */
export const useSignInMethods = () => {
    const { platformSignIn, connectivity } = useServices();
    const { session } = useStores();
    const [methods, setMethods] = useState({ sms: false, platforms: [] });

    useEffect(() => {
        // Offline there is nothing to add, and asking for a code will say why.
        const ask = () => fetchSignInMethods(session.publicApi).then(setMethods, () => {});
        ask();
        return connectivity.subscribe(ask);
    }, [session, connectivity]);

    const platform = platformSignIn?.platform;
    return {
        hasSms: methods.sms,
        platform: methods.platforms.includes(platform) ? platform : null,
    };
};

export const useCodeRequest = (options) => {
    const { session } = useStores();
    return useAction((address) => requestCode(session.publicApi, address), options);
};

export const usePlatformSignIn = () => {
    const { platformSignIn } = useServices();
    const { session } = useStores();
    return useAction(async () => {
        const idToken = await platformSignIn.getIdToken();
        if (idToken) await session.signIn({ platform: platformSignIn.platform, idToken });
    });
};
