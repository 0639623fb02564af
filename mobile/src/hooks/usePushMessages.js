import { useEffect } from 'react';
import { useServices, useWorkspace } from '../context/appContexts.js';
import { useNotificationPermission } from './useNotificationPermission.js';
import { usePush } from './usePush.js';
import { useRefreshAll } from './useSync.js';

// Checked whenever the server has just been reached: that covers being offline, and a renewed token.
const keepRegistered = (push, sync) => {
    let registered;
    const register = async () => {
        if (!registered) await push.requestPermission();
        const token = await push.getToken();
        if (token !== registered) await push.registerToken();
        registered = token;
    };
    const tryToRegister = () => register().catch(() => {});
    tryToRegister();
    return sync.store.subscribe(
        ({ syncedAt }, before) => syncedAt !== before.syncedAt && tryToRegister(),
    );
};

/** Registers this device for pushes, and shows those that arrive while the app is in front. */
export const usePushMessages = () => {
    const push = usePush();
    const { notifications } = useServices();
    const { sync } = useWorkspace();
    const isAllowed = useNotificationPermission().permission === 'granted';
    const refreshAll = useRefreshAll();

    useEffect(
        () => (push && isAllowed ? keepRegistered(push, sync) : undefined),
        [push, isAllowed, sync],
    );

    useEffect(
        () =>
            push?.onMessage(({ tapped, ...message }) => {
                if (tapped) return;
                refreshAll();
                // If the system won't show it, the refresh still brings the news into the app.
                notifications.show(message).catch(() => {});
            }),
        [push, notifications, refreshAll],
    );
};
