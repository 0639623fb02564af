import { renderApp } from '@plimsoll/test/jest/renderApp.js';
import { screen } from '@testing-library/react-native';
import Greeting from '../home/Greeting.js';
import RestTimerBar from '../restTimer/RestTimerBar.js';

jest.mock('../home/Greeting.js');
jest.mock('../restTimer/RestTimerBar.js');

test.each([
    ['a screen that fails to render leaves the rest of the app working', Greeting, 1],
    ['a failure outside any screen leaves the app open', RestTimerBar, 0],
])('%s, and can be tried again', async (_title, part, settingsButtons) => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    part.mockImplementation(() => {
        throw new Error('Broken');
    });
    const app = await renderApp();
    expect(await screen.findByText("This couldn't be shown")).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Settings' })).toHaveLength(settingsButtons);

    part.mockReset();
    await app.tap('Try again');
    expect(await screen.findByText('Check in to see readiness.')).toBeOnTheScreen();
});
