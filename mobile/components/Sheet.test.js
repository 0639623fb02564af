import { renderApp } from '@plimsoll/test/jest/renderApp.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useRef, useState } from 'react';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import Input from './forms/Input.js';
import Sheet from './Sheet.js';

// The window of these tests is 640 high.
const KEYBOARD = { endCoordinates: { screenY: 400, height: 240 } };

const keyboard = (event) => act(async () => DeviceEventEmitter.emit(event, KEYBOARD));

const roomOfSheet = () => {
    let view = screen.getByLabelText('Tags');
    while (view.type !== 'View' || !view.props.onLayout) view = view.parent;
    return view;
};

const openBuilder = async () => {
    const app = await renderApp({ profile: { roles: ['coach'] } });
    for (const name of [/Sessions/, 'Templates', 'New template']) await app.tap(name);
    return app;
};

afterEach(() => jest.restoreAllMocks());

test('a sheet puts away the keyboard of the form beneath it', async () => {
    const app = await openBuilder();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await app.tap('Add exercise');
    expect(dismiss).toHaveBeenCalled();
});

test("a sheet stands clear of a keyboard that stays open, such as the journal's", async () => {
    const app = await renderApp();
    for (const name of [/Journal/, 'New entry']) await app.tap(name);
    await keyboard('keyboardDidShow');
    await app.tap('Add tags');
    expect(roomOfSheet()).toHaveStyle({ marginBottom: 240 });

    await keyboard('keyboardDidHide');
    expect(roomOfSheet()).toHaveStyle({ marginBottom: 0 });
});

test('a screen reader reaches only the topmost sheet, and can dismiss it', async () => {
    const app = await openBuilder();
    await app.tap('Add exercise');
    const inReach = () =>
        ['Save', 'Add', 'Discard'].filter((name) => screen.queryByRole('button', { name }));
    expect(inReach()).toEqual(['Add']);

    await app.fill('Exercise', 'Squat');
    fireEvent(screen.getByLabelText('Add exercise'), 'accessibilityEscape');
    expect(inReach()).toEqual(['Discard']);
    await app.tap('Discard');
    expect(inReach()).toEqual(['Save']);
});

test("a box in a sheet holds what was typed from the first render on, and then its owner's value", async () => {
    jest.useFakeTimers();
    const held = [];
    const Owner = () => {
        const [text, setText] = useState('');
        const box = useRef(null);
        useLayoutEffect(() => {
            if (text) held.push(box.current.props.value);
        }, [text]);
        return (
            <Sheet title="Code" onClose={() => {}}>
                <Input
                    ref={box}
                    label="Box"
                    value={text}
                    onChangeText={(typed) => setText(typed.toUpperCase())}
                />
            </Sheet>
        );
    };
    render(<Owner />, { wrapper: Portal.Host });
    fireEvent.changeText(await screen.findByLabelText('Box'), 'a');

    expect(held).toEqual(['a']);
    expect(screen.getByLabelText('Box')).toHaveDisplayValue('A');
});
