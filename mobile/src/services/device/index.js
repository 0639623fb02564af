import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createConnectivity } from './connectivity.js';
import DatePicker from './DatePicker.js';
import { filePicker } from './filePicker.js';
import { createNotifications } from './notifications.js';
// With no extension, so that React Native takes the .ios.js or the .android.js file.
import { createPlatformServices } from './platformServices';
import RichTextEditor from './RichTextEditor.js';
import { createSharing } from './sharing.js';
import { createTokenStore } from './tokenStore.js';

/**
 * Call it once, as the entry point loads: Android delivers a notification's tap before any screen.
 *
 * @param {{ serverUrl: string, appleSignIn?: boolean, googleWebClientId?: string }} settings
 * @returns {import('../interfaces.js').Services}
 */
export const createDeviceServices = (settings) => {
    // Facts about this installation, kept apart from the records that a sign-out clears.
    const installation = createAsyncStorage('installation');

    return {
        serverUrl: settings.serverUrl,
        storage: createAsyncStorage('plimsoll'),
        tokenStore: createTokenStore(installation),
        connectivity: createConnectivity(settings.serverUrl),
        notifications: createNotifications(installation),
        sharing: createSharing(),
        filePicker,
        DatePicker,
        RichTextEditor,
        ...createPlatformServices(settings),
    };
};
