import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { watchPresses } from './notificationPresses.js';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const data = { screen: 'CheckIn' };
const notification = { id: 'reminder', data };
const listener = jest.fn();
let onPress;

const emit = (source, type) => source.mock.lastCall[0]({ type, detail: { notification } });

beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'android');
    listener.mockClear();
    notifee.getInitialNotification.mockResolvedValue(null);
    onPress = watchPresses();
});

test('a tap is reported, and a delivery or a dismissal is not', () => {
    onPress(listener);
    emit(notifee.onForegroundEvent, EventType.DELIVERED);
    emit(notifee.onForegroundEvent, EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();

    emit(notifee.onForegroundEvent, EventType.PRESS);
    expect(listener.mock.calls).toEqual([[data]]);
});

test('a tap with nobody listening waits for the next subscriber', () => {
    const gone = jest.fn();
    onPress(gone)();
    emit(notifee.onBackgroundEvent, EventType.PRESS);
    onPress(listener);

    expect(gone).not.toHaveBeenCalled();
    expect(listener.mock.calls).toEqual([[data]]);
});

test.each([
    ['only as the initial notification', EventType.DELIVERED],
    ['as an event too', EventType.PRESS],
])('the launching tap is reported once when it arrives %s', async (_, type) => {
    notifee.getInitialNotification.mockResolvedValue({ notification });
    emit(notifee.onBackgroundEvent, type);

    const unsubscribe = onPress(listener);
    await jest.advanceTimersByTimeAsync(60_000);
    unsubscribe();
    onPress(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([[data]]);
});

test('a later notification with the same id can be tapped again', () => {
    onPress(listener);
    emit(notifee.onBackgroundEvent, EventType.PRESS);
    jest.advanceTimersByTime(5000);
    emit(notifee.onBackgroundEvent, EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(2);
});
