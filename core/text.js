// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
    ø: 'o',
    æ: 'ae',
    œ: 'oe',
    ß: 'ss',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ı: 'i',
};

/** For comparing and searching without regard to case or accents. */
export const foldText = (text) =>
    text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[øæœßłđðþı]/g, (letter) => PLAIN_LETTERS[letter]);

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
export const isStorableText = (text) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

/** Reads `7.5` or `7,5`; anything else is null. */
export const parseDecimal = (text) =>
    /^\s*-?(\d+[.,]?\d*|[.,]\d+)\s*$/.test(text) ? Number(text.replace(',', '.')) : null;
