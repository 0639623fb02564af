import { LIMITS } from '@plimsoll/core';
import { renderApp } from '@plimsoll/test/jest/renderApp.js';
import { screen } from '@testing-library/react-native';

const chooseFile = async (readText) => {
    const filePicker = { pick: async () => ({ name: 'log.csv', size: 0, readText }) };
    const app = await renderApp();
    app.services.filePicker = filePicker;
    for (const name of ['Import your past training', 'Choose a CSV file']) await app.tap(name);
};

test('a file that is not UTF-8 is refused with the way to save it', async () => {
    await chooseFile(() => Promise.reject(new Error('Invalid continuation byte')));
    expect(await screen.findByText(/save it as "CSV UTF-8"/)).toBeOnTheScreen();
});

test('a file of unknown size that proves too large is refused on the phone', async () => {
    await chooseFile(async () => ' '.repeat(LIMITS.importBytes + 1));
    expect(await screen.findByText(/at most 10 MB/)).toBeOnTheScreen();
});
