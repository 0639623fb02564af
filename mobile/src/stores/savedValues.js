import { createStore } from 'zustand/vanilla';

export const valuesUnder = (prefix, values) =>
    Object.keys(values).flatMap((name) => (name.startsWith(prefix) && values[name]) || []);

/** Named values that outlast the app. `set` shows at once, and resolves when it is on disk. */
export const openSavedValues = async (folder) => {
    const store = createStore(() => ({}));
    store.setState(Object.fromEntries(await folder.read()));
    return {
        store,
        get: (name) => store.getState()[name],
        set: (name, value) => {
            store.setState({ [name]: value });
            return value === undefined ? folder.remove([name]) : folder.write({ [name]: value });
        },
    };
};
