import notifee, {
    AlarmType,
    AndroidNotificationSetting,
    AuthorizationStatus,
    TriggerType,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { Platform } from 'react-native';
import { createNotifications } from './notifications.js';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOW = Date.parse('2027-03-01T06:00:00Z');
const message = { id: 'rest', title: 'Rest is over', body: 'Next set' };

const installation = createAsyncStorage('installation');
const notifications = createNotifications(installation);

const givenPhone = (OS, version, status = 'AUTHORIZED', alarm = 'ENABLED') => {
    jest.replaceProperty(Platform, 'OS', OS);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const settings = {
        authorizationStatus: AuthorizationStatus[status],
        android: { alarm: AndroidNotificationSetting[alarm] },
    };
    notifee.getNotificationSettings.mockResolvedValue(settings);
    notifee.requestPermission.mockResolvedValue(settings);
};

beforeEach(async () => {
    jest.useFakeTimers({ now: NOW });
    jest.clearAllMocks();
    await installation.clear();
    givenPhone('android', 34);
});

test.each([
    ['ios', '18.0', 'NOT_DETERMINED', 'undetermined'],
    ['ios', '18.0', 'DENIED', 'denied'],
    ['ios', '18.0', 'PROVISIONAL', 'granted'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 33, 'DENIED', 'undetermined'],
    ['android', 33, 'AUTHORIZED', 'granted'],
])('before any question, %s %s reporting %s means %s', async (OS, version, status, permission) => {
    givenPhone(OS, version, status);

    expect(await notifications.getPermission()).toBe(permission);
});

test('a refusal on Android is still known after a restart', async () => {
    givenPhone('android', 34, 'DENIED');

    expect(await notifications.requestPermission()).toBe('denied');
    expect(await createNotifications(installation).getPermission()).toBe('denied');
});

test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE', true],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE', false],
])('with exact alarms %s, a message is scheduled once, as %s', async (alarm, type, isPunctual) => {
    givenPhone('android', 34, 'AUTHORIZED', alarm);
    await notifications.schedule(message, NOW + 90_000);

    expect(await notifications.isPunctual()).toBe(isPunctual);
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
        expect.objectContaining(message),
        {
            type: TriggerType.TIMESTAMP,
            timestamp: NOW + 90_000,
            alarmManager: { type: AlarmType[type] },
        },
    );
});

test('a message whose time has come is shown now, in place of the scheduled one', async () => {
    await notifications.schedule(message, NOW + 400);

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('rest');
    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining(message));
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('a cancel never overtakes the schedule before it, even a failing one', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('No room'));
    await Promise.allSettled([
        notifications.schedule(message, NOW + 90_000),
        notifications.cancel(['rest']),
    ]);

    expect(notifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
        notifee.createTriggerNotification.mock.invocationCallOrder[0],
    );
});

test.each([
    ['android', 'R&amp;B &lt;U17>'],
    ['ios', 'R&B <U17>'],
])('a name that looks like HTML stays text on %s', async (OS, sent) => {
    givenPhone(OS, 34);
    await notifications.show({ id: 'alert', title: 'R&B <U17>', body: 'R&B <U17>' });

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({ title: sent, body: sent });
});
