import { foldText } from '../text.js';

/** What is left of a name without its case, accents, spaces and "Last, First" order. */
export const nameKey = (name) => {
    const ordered = name.normalize('NFKC').split(',').reverse().join(' ');
    return foldText(ordered).replace(/[\s\p{Pd}\p{C}._'’]/gu, '') || name;
};
