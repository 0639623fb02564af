import { recordSchema, suggestTags, tagsInUse, withTypedTags } from '@plimsoll/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../context/appContexts.js';
import { JOURNAL } from '../stores/journalDrafts.js';
import { useNewestFirst } from './useRecords.js';

const MOST_SUGGESTIONS = 8;

/** `add(text)` answers whether the tags were taken. If not, what was typed stays, with an error. */
export const useTagInput = (tags, onChange) => {
    const { t } = useTranslation();
    const { clock } = useStores();
    const entries = useNewestFirst(JOURNAL);
    const [{ typed, error }, setInput] = useState({ typed: '' });
    const known = useMemo(
        () => [
            ...tagsInUse(entries).map(({ name }) => name),
            ...t('journal.tags.starters', { returnObjects: true }),
        ],
        [entries, t],
    );

    const add = (text) => {
        const schema = recordSchema(JOURNAL, clock.now()).shape.tags;
        const parsed = schema.safeParse(withTypedTags(tags, text, known));
        setInput(parsed.success ? { typed: '' } : { typed, error: parsed.error.issues[0] });
        if (parsed.success && text !== '') onChange(parsed.data);
        return parsed.success;
    };

    return {
        typed,
        error,
        suggestions: suggestTags(tags, typed, known).slice(0, MOST_SUGGESTIONS),
        type: (text) => setInput({ typed: text }),
        add,
    };
};
