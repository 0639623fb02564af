import { renderApp } from '@plimsoll/test/jest/renderApp.js';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { v4 as newId } from 'uuid';

test('an athlete can go back from the team step, and then join and reach Home', async () => {
    const app = await renderApp({ profile: { roles: [], displayName: '', sport: '' } });
    const { token } = app.api.signUp({ roles: ['coach'], displayName: 'Marit' });
    const request = { method: 'put', path: `/teams/${newId()}`, body: { name: 'Juniors' }, token };
    const team = app.api.handle(request).body;

    await app.tap(/Athlete/);
    await app.fill('Display name', 'Ingrid');
    await app.fill('Sport', 'Rowing');
    await app.tap('Continue');
    await app.tap('Back');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ingrid');
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await app.tap('Continue');
    await screen.findByLabelText('Invite code');
    const [, pressAndroidBack] = listening.mock.lastCall;
    await act(async () => expect(pressAndroidBack()).toBe(true));
    await app.tap('Continue');
    await app.fill('Invite code', team.inviteCode);
    await app.tap('Find team');
    expect(await screen.findByText('Coached by Marit')).toBeVisible();
    await app.tap('Join team');

    expect(await screen.findByText('Check in to see readiness.')).toBeOnTheScreen();
    expect(app.stored('memberships')).toMatchObject([{ teamName: 'Juniors' }]);
});
