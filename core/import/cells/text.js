import { foldText } from '../../text.js';

// No date, number or rating is this long. The cap keeps every pattern quick on any input.
const MAX_VALUE_LENGTH = 200;
const MAX_WORDS_LENGTH = 400;
const PLACEHOLDER = /^(?:|[-–—?.]{1,3}|#?n\/?a|nan|null|\[\]|\{\})$/i;
const INVISIBLE = /\p{Cf}/gu;

/** Empty, or what people and programs write for "no value". */
export const isBlank = (cell) => PLACEHOLDER.test(cell.trim());

/** A short value in lower case, with plain digits, dashes and spaces. */
export const tidy = (cell) =>
    cell.length > MAX_VALUE_LENGTH
        ? ''
        : cell
              .replace(/[¼½¾]/g, (part) => ({ '¼': '.25', '½': '.5', '¾': '.75' })[part])
              .normalize('NFKC')
              .replace(INVISIBLE, '')
              .replace(/[‐-―−]/g, '-')
              .replace(/[‘’′]/g, "'")
              .replace(/\s+/g, ' ')
              .trim()
              .replace(/^'|^="(.*)"$/, '$1') // a spreadsheet's two ways to keep a value as text
              .toLowerCase();

/** "HRZone1Minutes", "hr_zone_1_minutes" and "HR zone 1 (minutes)" are "hr zone 1 minutes". */
export const toWords = (text) =>
    foldText(
        text
            .slice(0, MAX_WORDS_LENGTH)
            .normalize('NFKC')
            .replace(INVISIBLE, '')
            .replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll}{2})/gu, ' ')
            .replace(/(?<=\p{L})(?=\d)|(?<=\d)(?=\p{L})/gu, ' ')
            .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
            .trim(),
    );

// The characters before which csv-stringify's `escape_formulas` puts an apostrophe.
const ESCAPED_FORMULA = /^'+[=+\-@\t\r＝＋－＠]/;

export const unescapeFormula = (cell) => (ESCAPED_FORMULA.test(cell) ? cell.slice(1) : cell);

/** Text that already looks escaped gets one more apostrophe, so that its own comes back. */
export const protectApostrophe = (text) => (ESCAPED_FORMULA.test(text) ? `'${text}` : text);
