import { useCallback, useEffect } from 'react';
import { create } from 'zustand';
import { useServices } from '../context/appContexts.js';
import { useForeground } from './useForeground.js';

// One for the device, so that an answer on any screen reaches everything that waits for it.
const useLastHeard = create(() => ({ permission: null, isPunctual: true }));

/**
 * `permission` is 'granted', 'denied' or 'undetermined', and null until the system has said. It is
 * read again whenever the app returns to the front. `ask` resolves with the user's answer.
 */
export const useNotificationPermission = () => {
    const { notifications } = useServices();

    const hear = useCallback(
        async (answer) => {
            const [permission, isPunctual] = await Promise.all([
                answer,
                notifications.isPunctual(),
            ]);
            useLastHeard.setState({ permission, isPunctual });
            return permission;
        },
        [notifications],
    );
    const read = useCallback(() => hear(notifications.getPermission()), [hear, notifications]);
    const ask = useCallback(() => hear(notifications.requestPermission()), [hear, notifications]);

    useEffect(() => {
        read();
    }, [read]);
    useForeground(read);

    return {
        permission: useLastHeard(({ permission }) => permission),
        isPunctual: useLastHeard(({ isPunctual }) => isPunctual),
        ask,
        openSettings: () => notifications.openSettings().then(read),
        openAlarmSettings: () => notifications.openAlarmSettings(),
    };
};
