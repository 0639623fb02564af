import { formatMark, markText, resultFormSchema, resultGroupKey } from '@plimsoll/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePrompts, useStores } from '../context/appContexts.js';
import { useRecordForm } from './useRecordForm.js';
import { useRecord } from './useRecords.js';
import { useEntries } from './useResults.js';
import { useToday } from './useToday.js';

// A new result for an entry's event and day is that entry's, or the coach's mark would double it.
const useMatchingEntry = ({ control, setValue }, entries) => {
    const typed = useWatch({ control });
    const match = entries?.find(
        (entry) =>
            !entry.result &&
            entry.date === typed.date &&
            resultGroupKey(entry) === resultGroupKey(typed),
    );
    const isFree = Boolean(entries);
    useEffect(() => {
        if (isFree) setValue('entryId', match?.id ?? null);
    }, [isFree, match?.id, setValue]);
    return match;
};

/** `isFixed`: the event, unit and date are a competition's, and only the mark can change. */
export const useResultForm = ({ id, values, refused } = {}) => {
    const { t } = useTranslation();
    const { clock } = useStores();
    const { notify } = usePrompts();
    const record = useRecord('results', id);
    const start = refused?.write ?? record ?? values ?? {};
    const entries = useEntries(start.date);

    const handleSaved = (saved) =>
        notify(
            saved.isPr && !record?.isPr
                ? t('results.form.savedPr', { mark: formatMark(saved) })
                : t('results.form.saved'),
        );
    const editing = useRecordForm('results', {
        blank: {
            event: '',
            unit: 's',
            betterIs: 'lower',
            date: useToday(),
            entryId: null,
            mark: markText(start),
        },
        record,
        schema: resultFormSchema(clock.now()),
        onSaved: handleSaved,
    });

    const given = entries?.find((entry) => entry.id === start.entryId);
    const matching = useMatchingEntry(editing.form, id || start.entryId ? undefined : entries);
    return {
        ...editing,
        record,
        entry: given ?? matching,
        isFixed: Boolean(entries ? given : start.entryId),
    };
};
