import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createConnectivity } from './connectivity.js';
import DatePicker from './DatePicker.js';
import { filePicker } from './filePicker.js';
import { createNotifications } from './notifications.js';
// With no extension, so that React Native takes the .ios.js or the .android.js file.
import { createPlatformServices } from './platformServices';
import RichTextEditor from './RichTextEditor.js';
import { createSharing } from './sharing.js';
import { followTimeZone } from './timeZone.js';
import { tokenStore } from './tokenStore.js';

/**
 * Call it once, as the entry point loads: Android delivers a notification's tap before any screen.
 *
 * @param {{ serverUrl: string, appleSignIn?: boolean, googleWebClientId?: string }} settings
 * @returns {import('../interfaces.js').Services}
 */
export const createDeviceServices = (settings) => {
    followTimeZone();
    return {
        serverUrl: settings.serverUrl,
        storage: createAsyncStorage('plimsoll'),
        tokenStore,
        connectivity: createConnectivity(settings.serverUrl),
        notifications: createNotifications(createAsyncStorage('installation')),
        sharing: createSharing(),
        filePicker,
        DatePicker,
        RichTextEditor,
        ...createPlatformServices(settings),
    };
};
