/** Wraps a one-argument function so that each distinct argument is worked out once. */
export const remember = (read) => {
    const known = new Map();
    return (key) => {
        let value = known.get(key);
        if (value === undefined && !known.has(key)) {
            value = read(key);
            known.set(key, value);
        }
        return value;
    };
};
