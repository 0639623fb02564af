// The server's records as last heard, tombstones included, on disk by collection and month.
import { addDays, groupBy, SYNCED_COLLECTIONS } from '@plimsoll/core';
import { createStore } from 'zustand/vanilla';
import { isSameJson } from './isSameJson.js';
import { takeTurns } from './takeTurns.js';

const CURSORS = 'cursors';
// Enough for every figure on Home.
export const RECENT_DAYS = 35;

const shelfOf = (collection, record) =>
    `${collection}/${record.deleted ? 'deleted' : (record.date?.slice(0, 7) ?? 'undated')}`;

// The first month of logs is among them, because ACWR counts from the first log.
const shelvesForHome = (shelves, today) => {
    const recent = addDays(today, -RECENT_DAYS).slice(0, 7);
    const firstLogs = shelves.filter((shelf) => shelf.startsWith('logs/')).sort()[0];
    return shelves.filter((shelf) => {
        const [collection, month] = shelf.split('/');
        return (
            shelf === firstLogs ||
            (collection !== 'journal-entries' && month !== 'deleted' && month >= recent)
        );
    });
};

/** Opens with what Home needs, so that ten years start as fast as one. `loadAll` reads the rest. */
export const openRecordCache = async (folder, today) => {
    const inTurn = takeTurns();
    const store = createStore(() => ({
        records: Object.fromEntries(SYNCED_COLLECTIONS.map((name) => [name, new Map()])),
        cursors: {},
        isWhole: false,
    }));

    const load = async (names, isWhole) => {
        const { [CURSORS]: cursors = store.getState().cursors, ...shelves } = Object.fromEntries(
            await folder.read(names),
        );
        const records = { ...store.getState().records };
        for (const [collection, group] of groupBy(
            Object.keys(shelves),
            (shelf) => shelf.split('/')[0],
        )) {
            records[collection] = new Map(records[collection]);
            for (const record of group.flatMap((shelf) => shelves[shelf]))
                records[collection].set(record.id, record);
        }
        store.setState({ records, cursors, isWhole });
    };

    const shelves = folder.names().filter((name) => name !== CURSORS);
    const first = shelvesForHome(shelves, today);
    const rest = shelves.filter((shelf) => !first.includes(shelf));
    await load([CURSORS, ...first], rest.length === 0);
    const loadRest = () => store.getState().isWhole || load(rest, true);

    const keep = async (collection, heard, { cursor, isEverything }) => {
        await loadRest();
        const before = store.getState();
        const old = before.records[collection];
        const items = heard.filter((item) => isEverything || !isSameJson(old.get(item.id), item));
        const replaced = isEverything ? [...old.values()] : items.map(({ id }) => old.get(id));
        const touched = new Map(
            [...replaced, ...items]
                .filter(Boolean)
                .map((record) => [shelfOf(collection, record), []]),
        );
        const records = touched.size === 0 ? old : new Map(isEverything ? [] : old);
        for (const item of items) records.set(item.id, item);
        if (records !== old)
            for (const record of records.values())
                touched.get(shelfOf(collection, record))?.push(record);

        const cursors = cursor ? { ...before.cursors, [collection]: cursor } : before.cursors;
        await folder.write({ ...Object.fromEntries(touched), [CURSORS]: cursors });
        store.setState({ cursors, records: { ...before.records, [collection]: records } });
        await folder.remove([...touched.keys()].filter((shelf) => touched.get(shelf).length === 0));
    };

    return {
        store,
        loadAll: () => inTurn(loadRest),
        keepCursorOfAll: (all) =>
            inTurn(async () => {
                const cursors = { ...store.getState().cursors, all };
                await folder.write({ [CURSORS]: cursors });
                store.setState({ cursors });
            }),
        /** The records and their cursor reach the disk together, and only then the screen. */
        keep: (collection, items, options = {}) => inTurn(() => keep(collection, items, options)),
    };
};
