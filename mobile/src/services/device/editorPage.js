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
import { editorCss } from './editorCss.js';

// iOS's own body font follows the user's text size.
export const pageCss = (colors) => `
    body { background: ${colors.background}; font: 16px sans-serif; font: -apple-system-body; }
    ${editorCss(colors)}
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
