import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createStorefront } from '../standIns/billing.js';
import { STARTING_CONTROLS } from '../standIns/controls.js';
import { createNetwork } from '../standIns/network.js';
import { createNotifications } from '../standIns/notifications.js';
import { createPlatformSignIn } from '../standIns/platformSignIn.js';
import { createPushWith } from '../standIns/push.js';
import BrowserDatePicker from './BrowserDatePicker.js';
import { createBrowserSharing, browserFilePicker } from './browserFiles.js';
import TiptapEditor from './TiptapEditor.js';

const TOKEN_KEY = 'plimsoll-token';

export const controls = createStore(
    persist(() => STARTING_CONTROLS, { name: 'plimsoll-controls' }),
);

const { dev, ...network } = createNetwork(controls, location.origin);
const notifications = createNotifications(controls);
setInterval(notifications.deliverDue, 1000);

export const storefront = createStorefront({ controls, dev });

export const browserServices = {
    ...network,
    serverUrl: location.origin,
    storage: createAsyncStorage('plimsoll'),
    tokenStore: {
        read: async () => localStorage.getItem(TOKEN_KEY),
        write: async (token) => localStorage.setItem(TOKEN_KEY, token),
        clear: async () => localStorage.removeItem(TOKEN_KEY),
    },
    notifications,
    sharing: createBrowserSharing(controls),
    filePicker: browserFilePicker,
    DatePicker: BrowserDatePicker,
    RichTextEditor: TiptapEditor,
    platformSignIn: createPlatformSignIn({ controls, dev }),
    watchLink: { send: (watchPayload) => controls.setState({ watchPayload }) },
    createBilling: storefront.createBilling,
    createPush: createPushWith({ controls, dev, notifications }),
};
for (const name of controls.getState().without) delete browserServices[name];
