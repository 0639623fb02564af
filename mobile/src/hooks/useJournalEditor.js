import { isBlankEntry } from '@plimsoll/core';
import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../context/appContexts.js';
import { messageText } from '../i18n/format.js';
import { JOURNAL } from '../stores/journalDrafts.js';
import { useAction, useReportFailure } from './useAction.js';
import { useDraftKeeper } from './useJournalDrafts.js';
import { useRecord } from './useRecords.js';
import { useToday } from './useToday.js';

/** The entry that the route's `id` or `refused` names. However the screen is left, it is saved. */
export const useJournalEditor = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { confirm } = usePrompts();
    const reportFailure = useReportFailure();
    const keeper = useDraftKeeper();
    const opening = { ...useRoute().params, date: useToday() };
    const [draft, setDraft] = useState(() => keeper.open(opening));
    const [isOnDisk, setOnDisk] = useState(true);
    const { id } = draft;
    const entry = useRecord(JOURNAL, id);
    // The phone's editor reports a change some time after it, even once the screen is left.
    const latest = useRef(draft);
    const isDeleted = useRef(false);

    const saveOrReport = useCallback(
        () => keeper.save(id).catch(reportFailure),
        [keeper, id, reportFailure],
    );
    useFocusEffect(useCallback(() => saveOrReport, [saveOrReport]));

    const change = (changes) => {
        if (isDeleted.current) return;
        latest.current = keeper.edit(latest.current, changes);
        setDraft(latest.current);
        keeper.keep(latest.current).then(
            () => setOnDisk(true),
            () => setOnDisk(false),
        );
        if (!navigation.isFocused()) saveOrReport();
    };

    const leave = () => navigation.isFocused() && navigation.goBack();
    const save = useAction(() => keeper.save(id), { onDone: leave });
    const remove = useAction(async () => {
        if (!(await confirm(t('journal.deleteQuestion', { returnObjects: true })))) return;
        await keeper.remove(latest.current);
        isDeleted.current = true;
        leave();
    });

    const handleDone = () => {
        if (entry && isBlankEntry(draft)) return remove.run();
        // A refused write is sent again even if nothing in it has changed.
        if (draft.replaces) change({});
        return save.run();
    };

    const problem = keeper.problemWith(draft);
    const refusal = problem && t('journal.keptAsDraft', { problem: messageText(problem) });
    return {
        draft,
        warning: isOnDisk ? refusal : t('journal.diskFull'),
        change,
        handleDone,
        handleDelete: entry || !isBlankEntry(draft) ? remove.run : null,
    };
};
