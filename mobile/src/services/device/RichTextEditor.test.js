import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import RichTextEditor from './RichTextEditor.js';

// tentap is the real one. Only its web view is replaced, by a record of what the page is told.
const mockActions = [];
jest.mock('react-native-webview', () => {
    class Page extends require('react').Component {
        postMessage = (message) => mockActions.push(JSON.parse(message).payload);
        injectJavaScript = () => {};
        render = () => null;
    }
    return { __esModule: true, default: Page, WebView: Page };
});

// tentap has a module that needs a DOM. Metro's inline requires never load it; under Jest, which
// does, it stands down only if it finds this package.
jest.mock('expo-constants', () => ({}), { virtual: true });

const COLORS = { text: 'black', hint: 'grey', background: 'white', link: 'blue' };

const bodyOf = (...content) => ({ type: 'doc', content: [{ type: 'paragraph', content }] });
const word = (text, ...marks) => ({ type: 'text', text, ...(marks.length > 0 && { marks }) });
const link = (href) => ({ type: 'link', attrs: { href } });

const page = () => screen.UNSAFE_getByType(WebView);

const pageSays = (type, payload) =>
    act(async () =>
        page().props.onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } }),
    );

const edit = async (content) => {
    await pageSays('content-update');
    await pageSays('send-json-back', { content, messageId: mockActions.at(-1).payload.messageId });
};

/** The globals that the page starts from. */
const pageSetup = () => {
    const window = {};
    new Function('window', page().props.injectedJavaScriptBeforeContentLoaded)(window);
    return window;
};

let props;

beforeEach(() => {
    props = { ref: createRef(), onChange: jest.fn(), onFormatsChange: jest.fn() };
    render(
        <RichTextEditor
            {...props}
            initialBody={bodyOf(word('Hills'))}
            label="Today's entry"
            colors={COLORS}
        />,
    );
});

test('the page loads only what the server accepts', () => {
    expect(pageSetup().whiteListBridgeExtensions.sort().join(' ')).toBe(
        'blockquote bold bulletList doc hardBreak heading italic link orderedList placeholder ' +
            'strike underline undoRedo',
    );
});

test('a link that the server would refuse keeps its text and its other marks', async () => {
    const kept = [
        word('site', link('https://club.example')),
        word('me', link('mailto:a@b.example')),
    ];
    await edit(
        bodyOf(...kept, word('call', link('tel:123'), { type: 'bold' }), word('up', link('/top'))),
    );

    expect(props.onChange.mock.lastCall).toStrictEqual([
        bodyOf(...kept, word('call', { type: 'bold' }), word('up')),
    ]);
});

test.each(['bold', 'italic', 'underline', 'heading', 'bulletList', 'orderedList', 'blockquote'])(
    'the toolbar switches %s',
    (format) => {
        props.ref.current.toggle(format);

        expect(mockActions.at(-1).type).toBe(`toggle-${format}`);
    },
);

test('undo reaches the page', () => {
    props.ref.current.undo();

    expect(mockActions.at(-1).type).toBe('undo');
});

test('a pasted heading of another level shows as a heading, and switches off in one tap', async () => {
    await pageSays('stateUpdate', { isBoldActive: true, isItalicActive: false, headingLevel: 4 });
    props.ref.current.toggle('heading');

    expect(props.onFormatsChange).toHaveBeenLastCalledWith(['bold', 'heading']);
    expect(mockActions.at(-1)).toEqual({ type: 'toggle-heading', payload: 4 });
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'after %s a new page opens with the latest text',
    async (event) => {
        const lost = page().instance;
        await edit(bodyOf(word('Hills, then strides')));
        fireEvent(page(), event);

        expect(page().instance).not.toBe(lost);
        expect(pageSetup().initialContent).toEqual(bodyOf(word('Hills, then strides')));
    },
);
