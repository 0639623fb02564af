import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

// Android can report the launching tap twice: as an event, and as the initial notification.
const SAME_TAP_MS = 3000;

/** Listens from now on, and holds a tap until the app subscribes. Returns the way to subscribe. */
export const watchPresses = () => {
    const listeners = new Set();
    let held = null;
    let last = null;
    let mayHaveMissedLaunch = Platform.OS === 'android';

    const report = (notification) => {
        held = listeners.size === 0 ? notification : null;
        if (held) return;
        if (last?.id === notification.id && Date.now() - last.at < SAME_TAP_MS) return;

        last = { id: notification.id, at: Date.now() };
        listeners.forEach((listener) => listener(notification.data ?? {}));
    };

    const handleEvent = async ({ type, detail }) => {
        if (type === EventType.PRESS) report(detail.notification);
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);

    return (listener) => {
        listeners.add(listener);
        if (held) report(held);
        if (mayHaveMissedLaunch) {
            mayHaveMissedLaunch = false;
            notifee
                .getInitialNotification()
                .then((launch) => launch && report(launch.notification));
        }
        return () => {
            listeners.delete(listener);
        };
    };
};
