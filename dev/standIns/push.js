import { v4 as newId } from 'uuid';

const POLL_MS = 1000;

/** A PushService with a made-up token, which delivers what the dev server's push sender was given. */
export const createPushWith =
    ({ controls, dev, notifications }) =>
    ({ storePushToken }) => {
        const getToken = async () => {
            if (controls.getState().permission !== 'granted') return null;
            controls.setState(({ pushToken = `dev-push-${newId()}` }) => ({ pushToken }));
            return controls.getState().pushToken;
        };

        const poll = async (listener) => {
            const { pushToken } = controls.getState();
            const pushes = pushToken && (await dev.get(`/pushes/${pushToken}`).catch(() => null));
            if (!pushes || pushes.length === controls.getState().pushesSeen) return;
            const fresh = pushes.slice(controls.getState().pushesSeen);
            controls.setState({ pushesSeen: pushes.length });
            for (const { title, body, data } of fresh)
                listener({ id: newId(), title, body, data, tapped: false });
        };

        return {
            requestPermission: notifications.requestPermission,
            getToken,
            registerToken: async () => {
                const token = await getToken();
                if (token) await storePushToken({ token, platform: 'dev' });
            },
            onMessage: (listener) => {
                const timer = setInterval(() => poll(listener), POLL_MS);
                return () => clearInterval(timer);
            },
        };
    };
