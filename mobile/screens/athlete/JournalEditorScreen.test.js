import { renderApp, TODAY } from '@plimsoll/test/jest/renderApp.js';
import { act, screen, waitFor } from '@testing-library/react-native';

const bodyOf = (text) => ({
    type: 'doc',
    content: [{ type: 'paragraph', content: [{ type: 'text', text }] }],
});

const startWriting = async () => {
    const app = await renderApp();
    await app.tap(/Journal/);
    await app.tap('New entry');
    const { onChange } = (await screen.findByTestId('editor')).props;
    return {
        ...app,
        type: (text) => act(async () => onChange(bodyOf(text))),
        expectStored: (text) =>
            waitFor(() =>
                expect(app.stored('journal-entries')).toMatchObject([
                    { date: TODAY, body: bodyOf(text) },
                ]),
            ),
    };
};

test('a change that the editor reports after Done is saved too', async () => {
    const app = await startWriting();
    await app.type('Hill');
    await app.tap('Done');
    await app.expectStored('Hill');
    await app.type('Hills');

    await app.expectStored('Hills');
    expect(await screen.findByText('Hills')).toBeOnTheScreen();
});

test('a full disk is said at once, and the text waits in the list until there is room', async () => {
    const app = await startWriting();
    app.services.storage.isFull = () => true;
    await app.type('Hills');
    expect(await screen.findByText(/can't store your text/)).toBeOnTheScreen();
    await app.tap('Back');
    expect(await screen.findByText(/Check its free space/)).toBeOnTheScreen();

    app.services.storage.isFull = () => false;
    await app.tap(/Not saved/);
    await app.tap('Done');
    expect(await screen.findByText('Hills')).toBeOnTheScreen();
    expect(screen.queryByText('Not saved')).toBeNull();
    await app.expectStored('Hills');
});

test('an entry that is begun during a search shows in the list', async () => {
    const app = await startWriting();
    await app.type('Hills');
    await app.tap('Done');
    await app.fill('Search your journal', 'hills');
    await app.tap('New entry');
    const { onChange } = (await screen.findByTestId('editor')).props;
    await act(async () => onChange(bodyOf('Tempo')));
    await app.tap('Done');

    expect(await screen.findByText('Tempo')).toBeOnTheScreen();
});
