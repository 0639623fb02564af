import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/jest/renderApp.js';

// A browser has no screen-reader actions, so only here can they be tried.
test("a screen reader moves an exercise with its row's actions", async () => {
    const { tap, fill, stored } = await renderApp({ profile: { roles: ['coach'] } });
    await tap(/Sessions/);
    await tap('Templates');
    await tap('New template');
    await fill('Name', 'Legs');
    for (const name of ['Squat', 'Lunge']) {
        await tap('Add exercise');
        await fill('Exercise', name);
        await tap('Add');
    }

    const row = await screen.findByRole('button', { name: /Lunge/ });
    expect(row.props.accessibilityActions).toEqual([{ name: 'up', label: 'Move Lunge up' }]);
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'up' } });
    await tap('Save');
    await waitFor(() =>
        expect(stored('templates')).toMatchObject([
            { exercises: [{ name: 'Lunge' }, { name: 'Squat' }] },
        ]),
    );
});
