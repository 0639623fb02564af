import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { usePrompts, useStores, useWorkspace } from '../context/appContexts.js';
import { createJournalDrafts, draftsAmong } from '../stores/journalDrafts.js';

/** A covered screen is given none, or it would render again at each key pressed in the editor. */
export const useJournalDrafts = () => {
    const isFocused = useIsFocused();
    return useStore(
        useWorkspace().local.store,
        useShallow((values) => (isFocused ? draftsAmong(values) : [])),
    );
};

export const useDraftKeeper = () => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const { clock } = useStores();
    const workspace = useWorkspace();
    const onCopied = useCallback(() => notify(t('journal.bothKept'), 'caution'), [notify, t]);
    return useMemo(
        () => createJournalDrafts({ ...workspace, clock, onCopied }),
        [workspace, clock, onCopied],
    );
};

/** Saves the drafts that a crash or a 401 left behind, and the open one when the app is put away. */
export const useSaveJournalDrafts = () => {
    const keeper = useDraftKeeper();
    useEffect(() => {
        keeper.saveAll();
        const subscription = AppState.addEventListener('change', keeper.saveAll);
        return () => subscription.remove();
    }, [keeper]);
};
