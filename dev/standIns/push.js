import { v4 as newId } from 'uuid';
import { createListeners } from './listeners.js';

const POLL_MS = 1000;

/**
 * A PushService with a made-up token, which delivers what the dev server's push sender was given.
 * The control `tappedPush` holds a push that was tapped outside the app, until the app listens.
 */
export const createPushWith =
    ({ controls, dev, notifications }) =>
    ({ storePushToken }) => {
        const messages = createListeners();
        let listening = 0;
        let timer;

        const getToken = async () => {
            if (controls.getState().permission !== 'granted') return null;
            controls.setState(({ pushToken = `dev-push-${newId()}` }) => ({ pushToken }));
            return controls.getState().pushToken;
        };

        const poll = async () => {
            const { pushToken, tappedPush } = controls.getState();
            if (tappedPush) {
                controls.setState({ tappedPush: null });
                messages.emit({ ...tappedPush, tapped: true });
            }
            const pushes = pushToken && (await dev.get(`/pushes/${pushToken}`).catch(() => null));
            if (!pushes || pushes.length === controls.getState().pushesSeen) return;
            const fresh = pushes.slice(controls.getState().pushesSeen);
            controls.setState({ pushesSeen: pushes.length });
            for (const { title, body, data } of fresh)
                messages.emit({ id: newId(), title, body, data, tapped: false });
        };

        return {
            requestPermission: notifications.requestPermission,
            getToken,
            registerToken: async () => {
                const token = await getToken();
                if (token) await storePushToken({ token, platform: 'dev' });
            },
            onMessage: (listener) => {
                const remove = messages.add(listener);
                listening += 1;
                if (listening === 1) {
                    timer = setInterval(poll, POLL_MS);
                    queueMicrotask(poll);
                }
                return () => {
                    remove();
                    listening -= 1;
                    if (listening === 0) clearInterval(timer);
                };
            },
        };
    };
