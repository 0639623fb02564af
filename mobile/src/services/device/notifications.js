import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { createNotificationPermission, isPunctual } from './notificationPermission.js';
import { watchPresses } from './notificationPresses.js';

const channelId = 'plimsoll';

// notifee refuses a time that has passed, and iOS rounds a trigger down to its second.
const SHORTEST_WAIT_MS = 1000;

// On Android notifee reads titles and bodies as HTML, and ours hold people's names.
const asPlainText = (text) =>
    Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

const toNotification = async ({ id, title, body, data = {} }) => {
    await notifee.createChannel({
        id: channelId,
        name: i18next.t('device.notificationChannel'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
    });

    return {
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        data,
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
        ios: { sound: 'default' },
    };
};

const show = async (message) => {
    await notifee.displayNotification(await toNotification(message));
};

const schedule = async (message, at) => {
    const notification = await toNotification(message);
    // notifee silently drops an exact alarm that the user has not allowed. Late beats never.
    const type = (await isPunctual())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

    if (at - Date.now() < SHORTEST_WAIT_MS) {
        await notifee.cancelTriggerNotification(message.id);
        await notifee.displayNotification(notification);
        return;
    }
    await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        alarmManager: { type },
    });
};

export const createNotifications = (installation) => {
    // Scheduling takes several native calls, and a cancel that follows must not overtake them.
    let previous = Promise.resolve();
    const inTurn = (work) => (previous = previous.then(work, work));

    return {
        ...createNotificationPermission(installation),
        show: (message) => inTurn(() => show(message)),
        schedule: (message, at) => inTurn(() => schedule(message, at)),
        cancel: (ids) => inTurn(() => notifee.cancelAllNotifications(ids)),
        cancelAll: () => inTurn(() => notifee.cancelAllNotifications()),
        onPress: watchPresses(),
    };
};
