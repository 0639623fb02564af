/** What is heard a second time keeps its identity, so that nothing is drawn again for it. */
export const isSameJson = (held, heard) =>
    held !== undefined &&
    // A write's answer and a list give the same fields in different orders.
    Object.keys({ ...held, ...heard }).every(
        (field) => JSON.stringify(held[field]) === JSON.stringify(heard[field]),
    );
