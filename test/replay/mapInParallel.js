import { atOnce } from '../support/samples.js';

const CALLS_AT_ONCE = 8;

/** Like `map` over a slow call, a few at a time. */
export const mapInParallel = async (items, call) => {
    const results = [];
    const waiting = items.entries();
    await atOnce(CALLS_AT_ONCE, async () => {
        for (const [index, item] of waiting) results[index] = await call(item);
    });
    return results;
};
