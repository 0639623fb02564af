import { foldText } from '../text.js';

const ID_TAG_LENGTH = 6;

/** What is left of a name without its case, accents, spaces and "Last, First" order. */
export const nameKey = (name) => {
    const ordered = name.normalize('NFKC').split(',').reverse().join(' ');
    return foldText(ordered).replace(/[\s\p{Pd}\p{C}._'’]/gu, '') || name;
};

/**
 * Each member's id, to a name that no other member has: namesakes get the end of their id.
 * Questions offer these, and the export writes them, so that its rows find their owners again.
 */
export const memberLabels = (members) => {
    const uses = new Map();
    for (const { displayName } of members) uses.set(displayName, (uses.get(displayName) ?? 0) + 1);
    return new Map(
        members.map(({ id, displayName }) => [
            id,
            uses.get(displayName) > 1
                ? `${displayName} (${id.slice(-ID_TAG_LENGTH)})`
                : displayName,
        ]),
    );
};
