import { isAllowedLink } from '@plimsoll/core';

export const HEADING_LEVEL = 2;

/** For each of the toolbar's formats: its field in tentap's state, and how to switch it. */
const FORMATS = {
    bold: { field: 'isBoldActive', toggle: (editor) => editor.toggleBold() },
    italic: { field: 'isItalicActive', toggle: (editor) => editor.toggleItalic() },
    underline: { field: 'isUnderlineActive', toggle: (editor) => editor.toggleUnderline() },
    heading: {
        field: 'headingLevel',
        toggle: (editor) =>
            editor.toggleHeading(editor.getEditorState().headingLevel ?? HEADING_LEVEL),
    },
    bulletList: { field: 'isBulletListActive', toggle: (editor) => editor.toggleBulletList() },
    orderedList: { field: 'isOrderedListActive', toggle: (editor) => editor.toggleOrderedList() },
    blockquote: { field: 'isBlockquoteActive', toggle: (editor) => editor.toggleBlockquote() },
};

export const toggleFormat = (editor, format) => FORMATS[format].toggle(editor);

export const activeFormats = (state) =>
    Object.keys(FORMATS).filter((format) => state[FORMATS[format].field]);

const isAllowed = (mark) => mark.type !== 'link' || isAllowedLink(mark.attrs.href);

/** The editor also makes tel:, ftp: and relative links, for which the server refuses an entry. */
export const withAllowedLinks = ({ marks = [], content, ...node }) => ({
    ...node,
    ...(marks.some(isAllowed) && { marks: marks.filter(isAllowed) }),
    ...(content && { content: content.map(withAllowedLinks) }),
});
