/**
 * One round sends the queue and then fetches what changed. Rounds never overlap, so an older answer
 * can't overwrite a newer one. A failed round is tried again for ever, further and further apart.
 */
import { createStore } from 'zustand/vanilla';
import { pullChanges } from './pullChanges.js';
import { pushWrites } from './pushWrites.js';
import { takeTurns } from './takeTurns.js';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

// The jitter keeps a squad that lost signal together from returning together.
const retryDelay = (failures) =>
    Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * (0.5 + Math.random() / 2);

export const createSync = ({ signal, ...stores }) => {
    // `news` is the latest thing that the user should be told: a refusal, or a journal copy.
    const store = createStore(() => ({
        isRunning: false,
        isOffline: false,
        syncedAt: null,
        news: null,
    }));
    const parts = { ...stores, announce: (news) => store.setState({ news }) };
    const inTurn = takeTurns();
    let failures = 0;
    let retry;
    let nextRound;

    const round = async () => {
        nextRound = null;
        clearTimeout(retry);
        if (signal.aborted) return;
        store.setState({ isRunning: true });
        try {
            await pushWrites(parts);
            await pullChanges(parts);
            failures = 0;
            store.setState({ isRunning: false, isOffline: false, syncedAt: stores.clock.now() });
        } catch {
            store.setState({ isRunning: false, isOffline: true });
            if (!signal.aborted) retry = setTimeout(run, retryDelay(failures));
            failures += 1;
        }
    };

    /** Resolves, and never rejects, when a round that began after this call has ended. */
    const run = () => (nextRound ??= inTurn(round));

    signal.addEventListener('abort', () => clearTimeout(retry));
    return { store, run, between: inTurn };
};
