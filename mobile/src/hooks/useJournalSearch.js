import { earliestFirst, journalSearchOver, searchTermsIn, tagsInUse } from '@plimsoll/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { JOURNAL } from '../stores/journalDrafts.js';
import { useJournalDrafts } from './useJournalDrafts.js';
import { useNewestFirst } from './useRecords.js';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 100;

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

// Drawing cards is most of a search's time, so it shows one screenful until that is scrolled.
const useShown = (found, terms) => {
    const [more, setMore] = useState({});
    const limit = more.terms === terms ? more.limit : FIRST_SHOWN;
    // A cleared search starts with a screenful too.
    const wasSearching = useDeferredValue(terms.length > 0);
    const shown = terms.length > 0 || wasSearching ? found.slice(0, limit) : found;
    const showMore = () =>
        shown.length < found.length && setMore({ terms, limit: limit + MORE_SHOWN });
    return { shown, showMore };
};

export const useJournalSearch = () => {
    const entries = useEntries();
    const [query, setQuery] = useState('');
    const [tagKey, chooseTag] = useState('');
    const search = useMemo(() => journalSearchOver(entries), [entries]);
    const tags = useMemo(() => tagsInUse(entries), [entries]);
    const terms = useMemo(() => searchTermsIn(query), [query]);
    // A tag that has left its last entry filters nothing.
    const tag = tags.find(({ key }) => key === tagKey);
    const found = useMemo(
        () => search(terms).filter((entry) => !tag || tag.entries.has(entry)),
        [search, terms, tag],
    );
    return {
        count: entries.length,
        found,
        query,
        setQuery,
        terms,
        tags,
        tag,
        chooseTag,
        clear: () => {
            setQuery('');
            chooseTag('');
        },
        ...useShown(found, terms),
    };
};
