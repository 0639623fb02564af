import { toWords } from '../cells/text.js';
import { remember } from '../remember.js';
import { DERIVED, HEADER_RULES, HINT } from './headerRules.js';

/** How surely a header, in words, names the field. 0 if it doesn't. */
export const rankHeader = (field, words) => {
    const { not, ranks, mayNameThePlan } = HEADER_RULES[field];
    const [rank = 0] = ranks.find(([, pattern]) => pattern.test(words)) ?? [];
    if (rank === 0 || not?.test(words)) return 0;
    return !mayNameThePlan && DERIVED.test(words) ? 0 : rank;
};

/** Makes the function that counts the different fields a row names, a cell counting for one. */
export const createFieldCounter = () => {
    const fieldsNamedBy = remember((cell) => {
        const words = toWords(cell);
        return Object.keys(HEADER_RULES).filter((field) => rankHeader(field, words) > HINT);
    });
    return (cells) => {
        const named = new Set();
        for (const cell of cells) {
            const field = fieldsNamedBy(cell).find((candidate) => !named.has(candidate));
            if (field) named.add(field);
        }
        return named.size;
    };
};
