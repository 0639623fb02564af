import { renderApp } from '@plimsoll/test/jest/renderApp.js';
import { screen } from '@testing-library/react-native';

test.each([
    ['dailyReminder', ['athlete'], 'Save check-in'],
    ['logReminder', ['athlete'], 'Yesterday'],
    ['dailyReminder', ['coach', 'athlete'], 'Save check-in'],
])('a %s that starts the app for the roles %j opens its screen', async (type, roles, sight) => {
    const { services } = await renderApp({ profile: { roles } });
    // The device reports the launching tap the moment that the app listens, within its first render.
    services.notifications.onPress = (listener) => {
        listener({ type });
    };
    expect(await screen.findByText(sight)).toBeOnTheScreen();
});
