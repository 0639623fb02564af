import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

// iOS drops a context that is set before its session is active or the watch has the app.
const SECOND_CHANCES = ['paired', 'installed', 'reachability'];

export const createWatchLink = () => {
    let context = null;

    for (const event of SECOND_CHANCES) {
        watchEvents.addListener(event, (isAvailable) => {
            if (isAvailable && context) updateApplicationContext(context);
        });
    }

    return {
        send(payload) {
            context = { payload };
            updateApplicationContext(context);
        },
    };
};
