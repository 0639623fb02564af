/** How an entry looks while it is edited. It needs no native module, so any tiptap page can use it. */
export const editorCss = ({ text, hint, link }) => `
    .ProseMirror {
        box-sizing: border-box;
        min-height: 100%;
        padding: 16px;
        color: ${text};
        caret-color: ${link};
        line-height: 1.5;
        outline: none;
    }
    .ProseMirror a { color: ${link}; }
    .ProseMirror p { margin: 0 0 8px; }
    .ProseMirror li p { margin-bottom: 4px; }
    .ProseMirror :is(ul, ol) { margin: 0 0 8px; padding-left: 24px; }
    .ProseMirror :is(h1, h2, h3, h4, h5, h6) { margin: 0 0 8px; font-size: 1.35em; line-height: 1.3; }
    .ProseMirror * + :is(h1, h2, h3, h4, h5, h6) { margin-top: 16px; }
    .ProseMirror blockquote { margin: 0 0 8px; padding-left: 12px; border-left: 3px solid ${hint}; }
    .ProseMirror .is-editor-empty:first-child::before {
        color: ${hint};
        content: var(--label);
        float: left;
        height: 0;
        pointer-events: none;
    }
`;
