import { useJournalDrafts } from './useJournalDrafts.js';
import { useQueue } from './useSync.js';

/** How many of the user's changes exist on this device alone. */
export const useUnsentCount = () => {
    const { waiting, refused } = useQueue();
    return waiting.length + refused.length + useJournalDrafts().length;
};
