import { MONTHS } from './calendarWords.js';
import { NUMBER, parseNumber, toNumber } from './number.js';
import { tidy, toWords } from './text.js';

const OUT_OF = new RegExp(`^(${NUMBER}) ?(?:/|out of|of) ?(\\d+)$`);
// A digit may not come next: "3-4" and "3 or 4" are two answers, not a labelled one.
const NUMBER_FIRST = new RegExp(
    `^(?<number>${NUMBER})(?![^\\p{L}]*(?:(?:or|to|and) )?\\d)(?<label>.+)$`,
    'u',
);
const NUMBER_LAST = new RegExp(`^(?<label>[^\\d<>]*[ (=:])(?<number>${NUMBER})\\)?$`);

/**
 * A rating as forms save it: "4", "4 - Good", "Good (4)", "4/5" or just "Good".
 * Gives `{ number, label, outOf }`, each where the cell has it, or null.
 */
export const parseAnswer = (cell) => {
    const number = parseNumber(cell);
    if (number !== null) return { number };

    const text = tidy(cell);
    const share = OUT_OF.exec(text);
    if (share) return { number: toNumber(share[1]), outOf: Number(share[2]) };

    const labelled = (NUMBER_FIRST.exec(text) ?? NUMBER_LAST.exec(text))?.groups;
    if (labelled) {
        const label = toWords(labelled.label);
        // Excel turns "3-4" into "3-Apr", and a form's checkboxes give "4 - Good;5 - Great".
        const isTwoAnswers = MONTHS.has(label) || /[;,] ?\d+ ?[-=:.] ?\D/.test(labelled.label);
        return isTwoAnswers ? null : { number: toNumber(labelled.number), label };
    }

    return text === '' || /^#|\d/.test(text) ? null : { label: toWords(text) || text };
};
