import { isLive, LIMITS } from '@plimsoll/core';

/** Everything that the in-memory API knows: records, by collection, owner and id. */
export const createCollections = () => {
    const rows = new Map();
    const changeNumbers = new Map();
    let idCount = 0;

    const rowsOf = (collection, ownerId) =>
        [...rows.values()].filter(
            (row) => row.collection === collection && (!ownerId || row.ownerId === ownerId),
        );
    const cursorOf = (ownerId) => String(changeNumbers.get(ownerId) ?? 0);

    return {
        cursorOf,

        newId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,

        find: (collection, ownerId, id) => rows.get(`${collection} ${ownerId} ${id}`)?.record,

        /** Oldest first. Without an owner, everyone's. */
        live: (collection, ownerId) =>
            rowsOf(collection, ownerId)
                .map(({ record }) => record)
                .filter(isLive),

        save(collection, ownerId, record) {
            const changeNumber = Number(cursorOf(ownerId)) + 1;
            changeNumbers.set(ownerId, changeNumber);
            rows.set(`${collection} ${ownerId} ${record.id}`, {
                collection,
                ownerId,
                changeNumber,
                record,
            });
            return record;
        },

        changesSince(collection, ownerId, cursor = 0) {
            const changed = rowsOf(collection, ownerId)
                .filter(({ changeNumber }) => changeNumber > Number(cursor))
                .sort((a, b) => a.changeNumber - b.changeNumber);
            const page = changed.slice(0, LIMITS.pageSize);
            const more = changed.length > page.length;
            return {
                items: page.map(({ record }) => record),
                cursor: more ? String(page.at(-1).changeNumber) : cursorOf(ownerId),
                more,
            };
        },

        erase(matches) {
            for (const [key, row] of rows) if (matches(row)) rows.delete(key);
        },
    };
};
