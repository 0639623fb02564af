import { renderApp } from '@plimsoll/test/jest/renderApp.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { followTimeZone } from './timeZone.js';

test("after a flight, Home and the reminder follow the phone's zone, although Date does not", async () => {
    const listeners = new Set();
    AppState.addEventListener.mockImplementation((_type, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
    const zone = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
    zone.mockReturnValue({ timeZone: 'Europe/London' });
    followTimeZone();
    const app = await renderApp();
    await app.tap('Settings');
    fireEvent.press(await screen.findByRole('switch', { name: 'Daily reminder' }));
    await app.tap('Back');

    zone.mockReturnValue({ timeZone: 'Asia/Tokyo' });
    jest.setSystemTime(Date.parse('2027-01-13T06:00+09:00'));
    await act(async () => [...listeners].forEach((listener) => listener('active')));

    expect(screen.getByText('Wednesday 13 January')).toBeOnTheScreen();
    expect(screen.getByText(/^Morning, /)).toBeOnTheScreen();
    await waitFor(() =>
        expect(Math.min(...app.controls.getState().scheduled.map(({ at }) => at))).toBe(
            Date.parse('2027-01-13T07:30+09:00'),
        ),
    );
});
