import { earliestFirst, journalSearchOver, searchTermsIn, tagsInUse } from '@plimsoll/core';
import { useCallback, useMemo, useState } from 'react';
import { JOURNAL } from '../stores/journalDrafts.js';
import { useJournalDrafts } from './useJournalDrafts.js';
import { useNewestFirst } from './useRecords.js';

/** Newest first, beneath any drafts that couldn't be saved. */
const useEntries = () => {
    const saved = useNewestFirst(JOURNAL);
    const drafts = useJournalDrafts();
    return useMemo(
        () => [
            ...drafts
                .map((draft) => ({ ...draft, isDraft: true }))
                .sort((a, b) => earliestFirst(b, a)),
            ...saved.filter(({ id }) => !drafts.some((draft) => draft.id === id)),
        ],
        [saved, drafts],
    );
};

/** `matches` are `{ found, terms }`: the entries that the search leaves, and the words to mark. */
export const useJournalSearch = () => {
    const entries = useEntries();
    const [query, setQuery] = useState('');
    const [tagKey, chooseTag] = useState('');
    const search = useMemo(() => journalSearchOver(entries), [entries]);
    const tags = useMemo(() => tagsInUse(entries), [entries]);
    // A tag that has left its last entry filters nothing.
    const tag = tags.find(({ key }) => key === tagKey);
    const matches = useMemo(() => {
        const terms = searchTermsIn(query);
        const found = search(terms);
        return { terms, found: tag ? found.filter((entry) => tag.entries.has(entry)) : found };
    }, [search, query, tag]);
    const clear = useCallback(() => {
        setQuery('');
        chooseTag('');
    }, []);
    return useMemo(
        () => ({ count: entries.length, matches, query, setQuery, tags, tag, chooseTag, clear }),
        [entries, matches, query, tags, tag, clear],
    );
};
