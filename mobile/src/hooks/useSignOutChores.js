import { useEffect } from 'react';
import { useMe, useServices, useStores } from '../context/appContexts.js';

/** Leaves nothing of a signed-out user on the watch, the lock screen or the server's push list. */
export const useSignOutChores = () => {
    const { connectivity, notifications, watchLink } = useServices();
    const { session } = useStores();
    const isSignedOut = !useMe();

    useEffect(() => {
        if (!isSignedOut) return;
        watchLink?.send('');
        notifications.cancelAll();
    }, [isSignedOut, notifications, watchLink]);

    useEffect(() => {
        session.reportSignOuts();
        return connectivity.subscribe((isOnline) => isOnline && session.reportSignOuts());
    }, [connectivity, session]);
};
