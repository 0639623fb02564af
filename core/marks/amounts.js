import { parseDecimal } from '../text.js';

const NUMBER_THEN_UNIT = /^(-?[\d., ]*\d) ?(.*)$/;
const METRES_THEN_CENTIMETRES = /^(\d+) ?m ?(\d\d)$/;
const ONE_COMMA_GROUP = /^-?[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const SPACE_GROUPS = /^-?[1-9]\d{0,2}( \d{3})+([.,]\d+)?$/;

/** `{ value }`, `{ error }` where it could be two numbers, or null. */
export const readAmount = (text, { unit, names, isSigned, commaIsThousands }) => {
    const plain = unit === 'm' ? text.replace(METRES_THEN_CENTIMETRES, '$1.$2') : text;
    const [, digits, suffix] = NUMBER_THEN_UNIT.exec(plain) ?? [];
    if (!digits || (digits.startsWith('-') && !isSigned)) return null;
    if (suffix && suffix !== unit.toLowerCase() && !names?.test(suffix)) return null;

    const ungrouped = digits.replace(/,/g, '');
    if (ONE_COMMA_GROUP.test(digits) && !commaIsThousands)
        return {
            error: `That comma reads two ways. Type ${ungrouped} or ${parseDecimal(digits)}.`,
        };
    if (COMMA_GROUPS.test(digits)) return { value: Number(ungrouped) };
    return { value: parseDecimal(SPACE_GROUPS.test(digits) ? digits.replace(/ /g, '') : digits) };
};
