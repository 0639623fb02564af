import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Polls until `probe` gives something truthy, and returns that. */
export const waitUntil = async (probe) => {
    const deadline = performance.now() + PATIENCE_MS;
    while (performance.now() < deadline) {
        const found = await probe();
        if (found) return found;
        await sleep(25);
    }
    throw new Error(`This never came true: ${probe}`);
};
