import {
    BlockquoteBridge,
    BoldBridge,
    BulletListBridge,
    CoreBridge,
    HardBreakBridge,
    HeadingBridge,
    HistoryBridge,
    ItalicBridge,
    LinkBridge,
    OrderedListBridge,
    PlaceholderBridge,
    StrikeBridge,
    UnderlineBridge,
} from '@10play/tentap-editor';

export const pageCss = ({ text, hint, background, link }) => `
    body {
        background: ${background};
        color: ${text};
        font: 16px sans-serif;
        font: -apple-system-body;
        line-height: 1.5;
    }
    a { color: ${link}; }
    blockquote { border-left: 3px solid ${hint}; margin-left: 0; padding-left: 12px; }
    p { margin: 0 0 8px; }
    .ProseMirror { box-sizing: border-box; padding: 16px; }
    .is-editor-empty:first-child::before {
        color: ${hint};
        content: var(--label);
        float: left;
        height: 0;
        pointer-events: none;
    }
`;

/** Only the nodes and marks that the server accepts, so that a paste can bring no other. */
export const createBridges = (css) => [
    CoreBridge.configureCSS(css),
    BlockquoteBridge.configureCSS(''),
    PlaceholderBridge.configureCSS(''),
    BoldBridge,
    BulletListBridge,
    HardBreakBridge,
    HeadingBridge,
    HistoryBridge,
    ItalicBridge,
    LinkBridge,
    OrderedListBridge,
    StrikeBridge,
    UnderlineBridge,
];

/** tentap's own placeholder option is put between quotes unescaped: an apostrophe blanks the page. */
export const labelScript = (label) => `{
    const label = ${JSON.stringify(label)};
    document.body.style.setProperty('--label', JSON.stringify(label));
    document.querySelector('.ProseMirror').setAttribute('aria-label', label);
} true;`;
