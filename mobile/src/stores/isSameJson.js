/** What is heard a second time keeps its identity, so that nothing is drawn again for it. */
export const isSameJson = (held, heard) =>
    held !== undefined && JSON.stringify(held) === JSON.stringify(heard);
