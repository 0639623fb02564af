/** The part of async-storage that the app uses. Writes fail while `isFull()` says so. */
export const createMemoryStorage = (values = new Map()) => {
    const storage = {
        values,
        isFull: () => false,
        getAllKeys: async () => [...values.keys()],
        getMany: async (keys) =>
            Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
        setMany: async (entries) => {
            if (storage.isFull()) throw new Error('The disk is full.');
            for (const [key, value] of Object.entries(entries)) values.set(key, value);
        },
        removeMany: async (keys) => {
            if (storage.isFull()) throw new Error('The disk is full.');
            for (const key of keys) values.delete(key);
        },
    };
    return storage;
};

export const createMemoryTokenStore = (kept = null) => ({
    read: async () => kept,
    write: async (token) => {
        kept = token;
    },
    clear: async () => {
        kept = null;
    },
});
