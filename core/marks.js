// A mark is a result's time, distance, weight or score, as athletes write it.
import { readAmount } from './marks/amounts.js';
import { tidy, writeDecimal } from './marks/decimals.js';
import { readFeetAndInches, writeFeetAndInches } from './marks/feetAndInches.js';
import { isClockTime, readTime, writeTime } from './marks/times.js';
import { unitRules } from './marks/units.js';
import { NO_MARK_STATUSES } from './personalRecords.js';

export {
    defaultBetterIs,
    likelyUnit,
    MARK_UNITS,
    markExamples,
    standardUnit,
} from './marks/units.js';

export const LARGEST_MARK = 1_000_000_000;

const LONGEST_TEXT = 100;

const OTHER_CODES = { DSQ: 'DQ', X: 'FOUL', SCRATCH: 'SCR' };

// What a results sheet prints after a mark: the wind, a qualification, a record.
const SHEET_NOTES = /( ?(\([+-]?\d[.,]\d( ?m\/s)?\)|\(?([ps]b|[pnwoc]r|q|w)\)?))+$/;

// Phones curl quotes and lengthen dashes as they are typed.
const plainText = (text) =>
    text
        .toLowerCase()
        .replace(/[‘’′´`]/g, "'")
        .replace(/[“”″]|''/g, '"')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/\s+/g, ' ')
        .trim();

const readStatus = (text) => {
    const code = text.replace(/[. ]/g, '').toUpperCase();
    return NO_MARK_STATUSES.find((status) => status === (OTHER_CODES[code] ?? code));
};

const readValue = (text, rules) => {
    if (rules.unit === 's') return { value: readTime(text) };
    if (rules.unit === 'in') return { value: readFeetAndInches(text) };
    return readAmount(text, rules) ?? {};
};

const readMark = (text, rules) => {
    const status = readStatus(text);
    if (status) return { status };
    const isWithUnit = text.endsWith(rules.unit.toLowerCase());
    const { value, error } = readValue(isWithUnit ? text : text.replace(SHEET_NOTES, ''), rules);
    if (error) return { error };
    return value != null && Math.abs(value) <= LARGEST_MARK ? { value: tidy(value) } : null;
};

/** `{ value }`, `{ status }` for a code such as DNF, or `{ error }` with an example. */
export const parseMark = (text, unit) => {
    const rules = unitRules(unit);
    const mark = text.length <= LONGEST_TEXT && readMark(plainText(text), rules);
    const examples = rules.examples.join(' or ');
    return mark || { error: `Type ${rules.wanted}, such as ${examples}, or a code such as DNF.` };
};

/** A result's mark as it is typed, without the unit. `parseMark` reads it back unchanged. */
export const markText = ({ value, status, unit: name }) => {
    if (value == null) return status ?? '';
    const { unit, decimals } = unitRules(name);
    if (unit === 's') return writeTime(value);
    return unit === 'in' ? writeFeetAndInches(value) : writeDecimal(value, decimals);
};

/** "10.85 s", "4:05.32", "7.45 m", `21' 3.5"` or "DNF". */
export const formatMark = (result) => {
    const { unit } = unitRules(result.unit);
    const showsItsUnit = unit === 'in' || (unit === 's' && isClockTime(result.value ?? 0));
    return result.value == null || showsItsUnit ? markText(result) : `${markText(result)} ${unit}`;
};
