// tentap is tiptap in a web view, so in a browser tiptap itself stands in for it.
import { isBlankBody, JOURNAL_FORMATS } from '@plimsoll/core';
import { editorCss } from '@plimsoll/mobile/src/services/device/editorCss.js';
import {
    HEADING_LEVEL,
    withAllowedLinks,
} from '@plimsoll/mobile/src/services/device/editorFormats.js';
import { FONTS } from '@plimsoll/mobile/src/theme/index.js';
import { Editor } from '@tiptap/core';
import { Placeholder } from '@tiptap/extensions';
import StarterKit from '@tiptap/starter-kit';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

// Only what the phone's page loads.
const KIT = StarterKit.configure({
    code: false,
    codeBlock: false,
    horizontalRule: false,
    trailingNode: false,
    link: { openOnClick: false },
});

const FONT_CSS = `
    .ProseMirror { font: 16px/1.5 '${FONTS.regular}'; }
    .ProseMirror :is(strong, h1, h2, h3, h4, h5, h6) { font-family: '${FONTS.bold}'; font-weight: 400; }
`;

const toggle = (editor, format) => {
    const command = `toggle${format[0].toUpperCase()}${format.slice(1)}`;
    const heading = { level: HEADING_LEVEL, ...editor.getAttributes('heading') };
    // The command's own focus waits for a frame, and keys typed before that would be lost.
    editor.view.focus();
    editor.commands[command](format === 'heading' ? heading : undefined);
};

const TiptapEditor = ({ initialBody, label, colors, onChange, onFormatsChange, ref }) => {
    const frame = useRef(null);
    const tiptap = useRef(null);
    const reportBody = useEffectEvent(({ editor }) => onChange(withAllowedLinks(editor.getJSON())));
    const reportFormats = useEffectEvent(({ editor }) =>
        onFormatsChange(JOURNAL_FORMATS.filter((format) => editor.isActive(format))),
    );
    const opening = useEffectEvent(() => ({
        content: initialBody,
        autofocus: isBlankBody(initialBody),
        editorProps: {
            attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label },
        },
    }));

    useEffect(() => {
        const editor = new Editor({
            ...opening(),
            element: frame.current,
            extensions: [KIT, Placeholder],
            onUpdate: (event) => reportBody(event),
            onTransaction: (event) => reportFormats(event),
        });
        tiptap.current = editor;
        return () => editor.destroy();
    }, []);

    useImperativeHandle(ref, () => ({
        toggle: (format) => toggle(tiptap.current, format),
        undo: () => tiptap.current.commands.undo(),
    }));

    return (
        <>
            <style>{editorCss(colors) + FONT_CSS}</style>
            <div
                ref={frame}
                style={{ flex: '1 1 0', overflowY: 'auto', '--label': JSON.stringify(label) }}
            />
        </>
    );
};

export default TiptapEditor;
