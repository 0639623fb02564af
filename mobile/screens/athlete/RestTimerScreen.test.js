import { createListeners } from '@plimsoll/dev/standIns/listeners.js';
import App from '@plimsoll/mobile/App.js';
import { renderApp } from '@plimsoll/test/jest/renderApp.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Vibration } from 'react-native';

/** On the timer's screen. Times are in seconds since `start`. */
const openTimer = async () => {
    const appStates = createListeners();
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((_type, listener) => ({
        remove: appStates.add(listener),
    }));
    const app = await renderApp();
    await app.tap(/^Training, tab/);
    await app.tap('Rest timer');

    let startedAt;
    const since = (time) => (time - startedAt) / 1000;
    const buzzes = [];
    Vibration.vibrate.mockImplementation(() => buzzes.push(since(Date.now())));

    return {
        ...app,
        buzzes,
        scheduled: () =>
            app.controls.getState().scheduled.map(({ title, at }) => [title, since(at)]),
        start: async () => {
            const preset = await screen.findByLabelText('Start Medium, 1:30');
            startedAt = Date.now();
            await act(async () => fireEvent.press(preset));
        },
        runUntil: (seconds) =>
            act(async () => jest.advanceTimersByTime(startedAt + seconds * 1000 - Date.now())),
        /** No timer fires on the way. */
        sleepUntil: (seconds) => jest.setSystemTime(startedAt + seconds * 1000),
        become: (state) =>
            act(async () => {
                AppState.currentState = state;
                appStates.emit(state);
            }),
    };
};

test('suspended for 60 s of a 90 s rest, 30 s remain and the cues come at 80 s and 90 s', async () => {
    const timer = await openTimer();
    await timer.start();
    expect(timer.scheduled()).toEqual([]);

    await timer.become('background');
    expect(timer.scheduled()).toEqual([
        ['10 seconds left', 80],
        ['Rest over', 90],
    ]);
    timer.sleepUntil(60);
    await timer.become('active');
    expect(screen.getByLabelText('0:30 left')).toBeOnTheScreen();
    expect(timer.scheduled()).toEqual([]);

    await timer.runUntil(120);
    expect(timer.buzzes).toEqual([80, 90]);
    expect(screen.getByLabelText('Rest over')).toBeOnTheScreen();
});

test('a cue that the system gave is not given again, though the app ran on or was closed', async () => {
    const timer = await openTimer();
    await timer.start();
    await timer.become('background');
    await timer.runUntil(82);
    screen.unmount();
    expect(timer.scheduled()).toContainEqual(['Rest over', 90]);

    await timer.become('active');
    render(<App services={timer.services} />);
    await screen.findByLabelText(/^Rest timer: 0:0/);
    await timer.runUntil(120);
    expect(timer.buzzes).toEqual([90]);
    expect(timer.scheduled()).toEqual([]);
});

test('adding time moves the cues, and stopping ends them', async () => {
    const timer = await openTimer();
    await timer.start();
    await timer.tap('+15 s');
    await timer.runUntil(100);
    await timer.tap('Stop');
    await timer.runUntil(103);
    await timer.become('background');
    expect(timer.scheduled()).toEqual([]);
    await timer.become('active');
    await timer.runUntil(120);
    expect(timer.buzzes).toEqual([95]);
});

test('it asks for notifications, and then for alarms while they could come late', async () => {
    const timer = await openTimer();
    const { notifications } = timer.services;
    notifications.isPunctual = async () => false;
    notifications.openAlarmSettings = async () => {
        notifications.isPunctual = async () => true;
    };
    await timer.tap('Allow');
    await timer.become('active');
    expect(timer.controls.getState().permission).toBe('granted');

    await timer.tap('Allow alarms');
    await timer.become('active');
    expect(screen.queryByText(/^Allow/)).toBeNull();
});
