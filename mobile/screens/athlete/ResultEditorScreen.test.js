import { renderApp } from '@plimsoll/test/jest/renderApp.js';
import { screen, waitFor } from '@testing-library/react-native';

test('an earlier event brings its own unit and direction, and a new best is flagged at once', async () => {
    const app = await renderApp();
    for (const name of [/^Results/, 'Add result', 'Other', 'Lower']) await app.tap(name);
    await app.fill('Unit', 'strokes');
    await app.fill('Event', '50 m stroke count');
    await app.fill('Result', '40');
    await app.tap('Save result');

    for (const name of ['Add result', '50 m stroke count']) await app.tap(name);
    await app.fill('Result', '38');
    expect(screen.getByText('Read as 38 strokes · a new PR by 2 strokes')).toBeOnTheScreen();
    await app.tap('Save result');
    expect(await screen.findByText('New PR: 38 strokes')).toBeOnTheScreen();

    await app.tap(/38\sstrokes/);
    expect(await screen.findByText('Progression')).toBeOnTheScreen();
    await waitFor(() =>
        expect(app.stored('results').filter(({ isPr }) => isPr)).toMatchObject([
            { value: 38, unit: 'strokes', betterIs: 'lower' },
        ]),
    );
});
