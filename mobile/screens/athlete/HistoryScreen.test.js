import { dailyCheckInId, lastDays } from '@plimsoll/core';
import { renderApp, TODAY } from '@plimsoll/test/jest/renderApp.js';
import { fireEvent, screen } from '@testing-library/react-native';

// With this width each of seven days has 40 points, and the first day's centre is at 60.
const LAYOUT = { nativeEvent: { layout: { width: 338 } } };

const ANSWERS = { kind: 'daily', sleep: 4, energy: 4, soreness: 4, mood: 4, readiness: 75 };

const plantWeek = (api, user) => {
    for (const date of lastDays(TODAY, 7)) {
        const [id, updatedAt] = [dailyCheckInId(user.id, date), `${date}T06:00:00.000Z`];
        api.plant('check-ins', user.id, { id, date, updatedAt, ...ANSWERS });
    }
};

const touch = (chart, x, { slide = 0 } = {}) => {
    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: x, pageX: x, pageY: 300 } });
    fireEvent(chart, 'responderRelease', { nativeEvent: { pageX: x, pageY: 300 - slide } });
};

test('a tap on a chart opens that day, and a swipe across it does not', async () => {
    const app = await renderApp({ prepare: plantWeek });
    await app.tap(/History/);
    await app.tap('7 days');
    const chart = await screen.findByRole('img', { name: /Readiness: last 75/ });
    fireEvent(chart, 'layout', LAYOUT);
    expect(screen.getByText('Thu', { includeHiddenElements: true })).toBeOnTheScreen();

    touch(chart, 100, { slide: 80 });
    expect(screen.queryByText('Thu 7 Jan 2027')).toBeNull();
    touch(chart, 100);
    expect(await screen.findByText('Thu 7 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Readiness: 75')).toBeOnTheScreen();
    expect(screen.getByText(/^Performance is a model estimate/)).toBeOnTheScreen();
});
