/**
 * One user's unsent writes, oldest first.
 *
 * A write is on disk before `add` resolves, and leaves only when the server has answered it or the
 * user discards it. An entry is `{ position, collection, write, clockOffset, snapshot?, refusal? }`;
 * one with a refusal is kept aside, and no longer sent.
 */
import { createStore } from 'zustand/vanilla';

/** A name that outlasts a restart, after which a free position is used again. */
export const nameOfEntry = ({ write }) => `${write.id} ${write.updatedAt}`;

const stateOf = (entries) => {
    const ordered = [...entries.values()].sort((a, b) => a.position - b.position);
    return {
        waiting: ordered.filter(({ refusal }) => !refusal),
        refused: ordered.filter(({ refusal }) => refusal),
    };
};

export const openQueue = async (folder) => {
    const entries = new Map((await folder.read()).map(([, entry]) => [entry.position, entry]));
    const store = createStore(() => stateOf(entries));
    let lastPosition = [...entries.keys()].reduce((a, b) => Math.max(a, b), 0);

    const replace = async (entry) => {
        await folder.write({ [entry.position]: entry });
        store.setState(stateOf(entries.set(entry.position, entry)));
    };

    const remove = async ({ position }) => {
        await folder.remove([position]);
        entries.delete(position);
        store.setState(stateOf(entries));
    };

    return {
        store,
        replace,
        remove,
        add: (entry) => replace({ ...entry, position: (lastPosition += 1) }),
        /** Removes the refused write of that name, if it is still there. */
        dismiss: async (name) => {
            const entry = store.getState().refused.find((one) => nameOfEntry(one) === name);
            if (entry) await remove(entry);
        },
    };
};
