import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

// Android 13 and later ask the user, but report "denied" before the question too.
const FIRST_API_LEVEL_THAT_ASKS = 33;
const HAS_ASKED = 'hasAskedForNotifications';

export const isPunctual = async () => {
    if (Platform.OS !== 'android') return true;
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
};

export const createNotificationPermission = (installation) => {
    const androidCanStillAsk = async () =>
        Platform.OS === 'android' &&
        Platform.Version >= FIRST_API_LEVEL_THAT_ASKS &&
        !(await installation.getItem(HAS_ASKED));

    const toPermission = async ({ authorizationStatus }) => {
        if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
        if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
        return (await androidCanStillAsk()) ? 'undetermined' : 'denied';
    };

    return {
        getPermission: async () => toPermission(await notifee.getNotificationSettings()),

        async requestPermission() {
            const settings = await notifee.requestPermission();
            await installation.setItem(HAS_ASKED, 'true');
            return toPermission(settings);
        },

        openSettings: () =>
            Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

        isPunctual,
        openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    };
};
