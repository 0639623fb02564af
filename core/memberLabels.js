const ID_TAG_LENGTH = 6;

/**
 * Each member's id, to a name that no other member has: namesakes get the end of their id.
 * The roster, the import's questions and the export all use these, so that each names one athlete.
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
