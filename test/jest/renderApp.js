import { createMemoryApi } from '@plimsoll/dev/memoryApi/index.js';
import { STARTING_CONTROLS } from '@plimsoll/dev/standIns/controls.js';
import { createListeners } from '@plimsoll/dev/standIns/listeners.js';
import {
    createMemoryStorage,
    createMemoryTokenStore,
} from '@plimsoll/dev/standIns/memoryDevice.js';
import { createNotifications } from '@plimsoll/dev/standIns/notifications.js';
import { storeSignIn } from '@plimsoll/dev/standIns/testLogin.js';
import App from '@plimsoll/mobile/App.js';
import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { createStore } from 'zustand/vanilla';

export const TODAY = '2027-01-12';

configure({ asyncUtilTimeout: 10_000 });

/**
 * Renders the whole App with React Native's own components, on the in-memory API and fake timers,
 * at 09:00 on TODAY. It is signed in as a user with `profile`, unless that is null.
 * `prepare(api, user, token)` runs before it opens.
 */
export const renderApp = async ({ profile, prepare } = {}) => {
    jest.useFakeTimers({ now: new Date(`${TODAY}T09:00`) });
    const api = createMemoryApi({ clock: () => Date.now() });
    const connections = createListeners();
    const controls = createStore(() => STARTING_CONTROLS);
    const services = {
        serverUrl: 'https://plimsoll.example',
        httpAdapter: api.adapter,
        storage: createMemoryStorage(),
        tokenStore: createMemoryTokenStore(),
        connectivity: { subscribe: connections.add },
        notifications: createNotifications(controls),
        DatePicker: (props) => props.isVisible && <View testID="date-picker" {...props} />,
        RichTextEditor: ({ onChange }) => <View testID="editor" onChange={onChange} />,
    };
    const signIn = profile === null ? {} : api.signUp(profile);
    if (signIn.token) await storeSignIn(services, signIn);
    prepare?.(api, signIn.user, signIn.token);
    render(<App services={services} />);

    const finger = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
    return {
        api,
        services,
        controls,
        /** The user's records on the API. */
        stored: (collection) =>
            api.handle({ method: 'get', path: `/${collection}`, token: signIn.token }).body.items,
        tap: async (name) =>
            finger.press(await screen.findByRole(/button|radio|checkbox|tab/, { name })),
        fill: async (label, text) => finger.paste(await screen.findByLabelText(label), text),
    };
};
