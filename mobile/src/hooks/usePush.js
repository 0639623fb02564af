import { storePushToken } from '../api/account.js';
import { useServices, useWorkspace } from '../context/appContexts.js';

const bySignIn = new WeakMap();

/** The PushService, or undefined in a build that has none. */
export const usePush = () => {
    const { createPush } = useServices();
    const { api } = useWorkspace();
    if (createPush && !bySignIn.has(api))
        bySignIn.set(api, createPush({ storePushToken: (token) => storePushToken(api, token) }));
    return bySignIn.get(api);
};
