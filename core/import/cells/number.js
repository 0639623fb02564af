import { tidy } from './text.js';

/** A pattern for an unsigned number, with a decimal point or comma. */
export const NUMBER = String.raw`(?:\d+(?:[.,]\d+)?|[.,]\d+)(?:e[+-]?\d{1,2})?`;

const WHOLE_CELL = new RegExp(`^[+-]?${NUMBER}$`);

export const toNumber = (digits) => Number(digits.replace(',', '.'));

/** The cell's number, or null. A comma is always a decimal one: no rating reaches a thousand. */
export const parseNumber = (cell) => {
    const text = tidy(cell);
    return WHOLE_CELL.test(text) ? toNumber(text) : null;
};
