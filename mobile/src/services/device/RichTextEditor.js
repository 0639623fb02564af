import { CoreEditorActionType, RichText, useEditorBridge } from '@10play/tentap-editor';
import { isBlankBody } from '@plimsoll/core';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { activeFormats, toggleFormat, withAllowedLinks } from './editorFormats.js';
import { createBridges, labelScript, pageCss } from './editorPage.js';

const RichTextEditor = ({ initialBody, label, colors, onChange, onFormatsChange, ref }) => {
    const [page, setPage] = useState({ key: 0, body: initialBody });
    const latestBody = useRef(initialBody);
    const css = pageCss(colors);

    const editor = useEditorBridge({
        bridgeExtensions: useMemo(() => createBridges(css), [css]),
        initialContent: page.body,
        autofocus: isBlankBody(page.body),
        disableColorHighlight: true,
        theme: { webview: { backgroundColor: colors.background } },
        onChange: async () => {
            latestBody.current = withAllowedLinks(await editor.getJSON());
            onChange(latestBody.current);
        },
    });

    useImperativeHandle(ref, () => ({
        toggle: (format) => toggleFormat(editor, format),
        undo: () => editor.undo(),
    }));

    const restyle = useEffectEvent(() => editor.injectCSS(css));
    useEffect(() => restyle(), [css]);

    const handleMessage = ({ nativeEvent }) => {
        const { type, payload } = JSON.parse(nativeEvent.data);
        if (type === CoreEditorActionType.EditorReady) editor.injectJS(labelScript(label));
        if (type === CoreEditorActionType.StateUpdate) onFormatsChange(activeFormats(payload));
    };

    // Short of memory, the system ends a web view's process and leaves the page blank.
    const handlePageLost = () => setPage({ key: page.key + 1, body: latestBody.current });

    return (
        <RichText
            key={page.key}
            editor={editor}
            exclusivelyUseCustomOnMessage={false}
            onMessage={handleMessage}
            onContentProcessDidTerminate={handlePageLost}
            onRenderProcessGone={handlePageLost}
        />
    );
};

export default RichTextEditor;
