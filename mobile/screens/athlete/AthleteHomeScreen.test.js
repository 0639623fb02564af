import { addDays, dailyCheckInId, lastDays, readinessOf } from '@plimsoll/core';
import { renderApp, TODAY } from '@plimsoll/test/jest/renderApp.js';
import { screen } from '@testing-library/react-native';
import { v4 as newId } from 'uuid';

const openWith = (collection, recordsOf) =>
    renderApp({
        prepare: (api, user) => {
            for (const record of recordsOf(user))
                api.plant(collection, user.id, {
                    updatedAt: `${record.date}T00:00:00.000Z`,
                    ...record,
                });
        },
    });

test.each([
    [7, 'Last night: 2.60 (High risk). It reads lower until you train today.'],
    [28, 'Last night: 0.60 (Undertraining).'],
])('a hard session %i days ago gives "%s"', async (daysAgo, line) => {
    const log = (ago, minutes) => ({
        id: newId(),
        date: addDays(TODAY, -ago),
        type: 'training',
        rpe: 5,
        minutes,
        load: 5 * minutes,
    });
    await openWith('logs', () => [log(daysAgo, 200), log(25, 140), log(1, 60)]);

    expect(await screen.findByText(line)).toBeOnTheScreen();
});

test.each([
    [1, /^Soreness takes most off your score today/],
    [15, /You are more sore than usual/],
])('after %i check-ins, a low score for soreness reads as more of it', async (count, line) => {
    await openWith('check-ins', (user) =>
        lastDays(TODAY, count).map((date) => {
            const answers = { sleep: 4, energy: 4, soreness: date === TODAY ? 2 : 4, mood: 4 };
            const id = dailyCheckInId(user.id, date);
            return { id, date, kind: 'daily', ...answers, readiness: readinessOf(answers) };
        }),
    );

    expect(await screen.findByText(line)).toBeOnTheScreen();
});
