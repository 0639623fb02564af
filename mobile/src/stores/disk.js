/**
 * JSON values on the device's storage. One `write` is all or nothing, and no stored string comes
 * near the 1 MB that Android can read back: a long value is kept as `count:part`, `key#1`, `key#2`…
 */
import { takeTurns } from './takeTurns.js';

// At most 3 bytes each in UTF-8.
const PART_LENGTH = 250_000;

const partKey = (key, index) => (index === 0 ? key : `${key}#${index}`);

const ownerOf = (storedKey) => storedKey.replace(/#\d+$/, '');

const split = (text) => {
    const parts = [];
    for (let start = 0; start < text.length; start += parts.at(-1).length) {
        // Half of a surrogate pair would not survive the trip through UTF-8.
        const splitsPair = text.codePointAt(start + PART_LENGTH - 1) > 0xffff;
        parts.push(text.slice(start, start + PART_LENGTH - Number(splitsPair)));
    }
    return parts;
};

const encode = ([key, value]) =>
    split(JSON.stringify(value)).map((part, index, { length }) => [
        partKey(key, index),
        index === 0 ? `${length}:${part}` : part,
    ]);

const decode = (key, stored) => {
    const count = parseInt(stored[key], 10);
    const text = Array.from({ length: count }, (_, index) => stored[partKey(key, index)]).join('');
    return JSON.parse(text.slice(text.indexOf(':') + 1));
};

export const openDisk = async (storage) => {
    const storedKeys = new Set(await storage.getAllKeys());
    const inTurn = takeTurns();

    const storedKeysOf = (keys) => {
        const wanted = new Set(keys);
        return [...storedKeys].filter((storedKey) => wanted.has(ownerOf(storedKey)));
    };

    const erase = async (doomed) => {
        if (doomed.length > 0) await storage.removeMany(doomed);
        for (const storedKey of doomed) storedKeys.delete(storedKey);
    };

    const read = async (keys) => {
        const stored = await storage.getMany(storedKeysOf(keys));
        return keys.map((key) => (stored[key] ? decode(key, stored) : undefined));
    };

    const write = async (entries) => {
        const parts = Object.fromEntries(entries.flatMap(encode));
        const spare = storedKeysOf(entries.map(([key]) => key)).filter((key) => !(key in parts));
        await storage.setMany(parts);
        for (const storedKey of Object.keys(parts)) storedKeys.add(storedKey);
        // The value is saved by now. Spare parts are never read, and go with the next write.
        await erase(spare).catch(() => {});
    };

    const folder = (prefix, signal) => {
        const keyOf = (name) => prefix + name;
        const inside = () => [...storedKeys].filter((storedKey) => storedKey.startsWith(prefix));
        const change = (job) =>
            inTurn(() => (signal?.aborted ? Promise.reject(new Error('Signed out.')) : job()));
        return {
            names: () =>
                inside()
                    .filter((key) => key === ownerOf(key))
                    .map((key) => key.slice(prefix.length)),
            /** `[name, value]` pairs, of the whole folder unless names are given. */
            async read(names = this.names()) {
                const values = names.length > 0 ? await inTurn(() => read(names.map(keyOf))) : [];
                return names
                    .map((name, index) => [name, values[index]])
                    .filter(([, value]) => value !== undefined);
            },
            write: (values) =>
                change(() =>
                    write(Object.entries(values).map(([name, value]) => [keyOf(name), value])),
                ),
            remove: (names) => change(() => erase(storedKeysOf(names.map(keyOf)))),
            clear: () => inTurn(() => erase(inside())),
            /** Once `until` is aborted, a late answer can't write into the folder. */
            folder: (name, until = signal) => folder(`${keyOf(name)}/`, until),
        };
    };

    return folder('v1/');
};
