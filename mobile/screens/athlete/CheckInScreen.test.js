import { renderApp, TODAY } from '@plimsoll/test/jest/renderApp.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { v4 as newId } from 'uuid';

const ANSWERS = ['Sleep quality: Good', 'Energy: Good', 'Soreness: Some', 'Mood: Great'];

test('no answer is preselected, and saving waits for all four', async () => {
    const app = await renderApp();
    await app.tap('Check in');
    expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
    for (const answer of ANSWERS) {
        expect(screen.getByRole('button', { name: 'Save check-in' })).toBeDisabled();
        await app.tap(answer);
    }
    await app.tap('Save check-in');

    expect(await screen.findByLabelText('Readiness 75 of 100')).toBeVisible();
    await waitFor(() =>
        expect(app.stored('check-ins')).toMatchObject([
            { date: TODAY, readiness: 75, hoursSlept: null },
        ]),
    );
});

test('a check-in that the disk refuses says so, and keeps its answers', async () => {
    const app = await renderApp();
    for (const name of ['Check in', ...ANSWERS]) await app.tap(name);
    app.services.storage.isFull = () => true;
    await app.tap('Save check-in');

    expect(await screen.findByText(/Check its free space/)).toBeOnTheScreen();
    expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(4);
    expect(app.stored('check-ins')).toEqual([]);
});

test('pain is saved with its side, and Home then offers the reminder and asks about yesterday', async () => {
    const app = await renderApp();
    const pain = ['Pain or illness', 'Head', 'Left', 'Done'];
    for (const name of ['Check in', ...ANSWERS, ...pain, 'Save check-in']) await app.tap(name);
    expect(
        await screen.findByText('Pain: head, left side. Have it looked at before you train.'),
    ).toBeOnTheScreen();

    for (const name of ['Remind me', 'Rested']) await app.tap(name);
    await waitFor(() => expect(app.stored('rest-days')).toHaveLength(1));
    expect(app.stored('check-ins')).toMatchObject([{ painArea: 'head', painSide: 'left' }]);
    expect(app.controls.getState().scheduled).toHaveLength(27);
});

test("checking in before the first sync erases nothing that the day's earlier check-in said", async () => {
    const earlier = { hoursSlept: 6, notes: 'Dizzy', painArea: 'knee', painSide: 'left' };
    const answers = { date: TODAY, kind: 'daily', sleep: 1, energy: 1, soreness: 1, mood: 1 };
    const app = await renderApp({
        prepare: (api, _user, token) => {
            const body = { ...answers, ...earlier, updatedAt: new Date(Date.now() - 60_000) };
            api.handle({ method: 'put', path: `/check-ins/${newId()}`, body, token });
            api.offline = true;
        },
    });
    const pain = ['Pain or illness', 'Head', 'Done'];
    for (const name of ['Check in', ...ANSWERS, ...pain, 'Save check-in']) await app.tap(name);
    app.api.offline = false;
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(app.stored('check-ins')).toMatchObject([
        { ...earlier, readiness: 75, painArea: 'head', painSide: null },
    ]);
});

test('pain that is reported before training gets its advice on Home too', async () => {
    const app = await renderApp();
    const pain = ['Pain or illness', 'Chest', 'Done'];
    for (const name of [/^Training/, /before training/i, ...ANSWERS, ...pain, 'Save check-in'])
        await app.tap(name);
    await app.tap(/^Home/);

    expect(
        await screen.findByText('Pain: chest. Have it looked at before you train.'),
    ).toBeVisible();
});

test("a form left untouched overnight takes the morning's answers, and leaves yesterday alone", async () => {
    AppState.addEventListener.mockClear();
    const app = await renderApp();
    for (const name of ['Check in', ...ANSWERS, 'Save check-in']) await app.tap(name);
    await act(() => jest.advanceTimersByTimeAsync(2000));
    await app.tap('Edit check-in');
    jest.setSystemTime(new Date('2027-01-13T07:00'));
    await act(async () => {
        for (const [, listener] of [...AppState.addEventListener.mock.calls]) listener('active');
    });
    for (const name of [...ANSWERS, 'Mood: Low', 'Save check-in']) await app.tap(name);

    await waitFor(() =>
        expect(app.stored('check-ins')).toMatchObject([
            { date: TODAY, mood: 5 },
            { date: '2027-01-13', mood: 2 },
        ]),
    );
});
