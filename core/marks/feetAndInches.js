import { parseDecimal } from '../text.js';
import { tidy, writeDecimal } from './decimals.js';

const QUARTERS = { '¼': 0.25, '1/4': 0.25, '½': 0.5, '1/2': 0.5, '¾': 0.75, '3/4': 0.75 };

const FEET = "(\\d+) ?(?:(?:'|ft|feet|foot)(?: ?-(?=.))?|-(?=.)) ?";
const INCHES = '(\\d+(?:[.,]\\d+)?)(?: ?([¼½¾])| ([13]/4|1/2))? ?(?:"|in|inch|inches)?';
const SPELLING = new RegExp(`^(?:${FEET})?(?:${INCHES})?$`);

/** Inches, or null. */
export const readFeetAndInches = (text) => {
    const [whole, feet, digits = '0', sign, spelled] = SPELLING.exec(text) ?? [];
    if (!whole) return null;
    const inches = parseDecimal(digits) + (QUARTERS[sign ?? spelled] ?? 0);
    return feet && inches >= 12 ? null : 12 * (feet ?? 0) + inches;
};

export const writeFeetAndInches = (value) => {
    const feet = Math.floor(tidy(value) / 12);
    return feet > 0 ? `${feet}' ${writeDecimal(value - 12 * feet)}"` : `${writeDecimal(value)}"`;
};
