import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts, useWorkspace } from '../context/appContexts.js';
import { isShowing } from './isShowing.js';

/**
 * Opens the forms that had unsaved changes when the app was ended, or its session was. Answers
 * whether that is done.
 */
export const useReopenForms = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formDrafts } = useWorkspace();
    const { notify } = usePrompts();
    const [isDone, setDone] = useState(false);

    const reopen = useEffectEvent((drafts) => {
        for (const [index, { id, fields, ...form }] of drafts.entries()) {
            // The user may have been quicker, and opened the same form blank.
            const isOpen = index === 0 && isShowing(navigation, form);
            const open = isOpen ? StackActions.replace : StackActions.push;
            navigation.dispatch(open(form.screen, { ...form.params, draft: { id, fields } }));
        }
        if (drafts.length > 0) notify(t('common.changesKept'), 'caution');
        setDone(true);
    });
    useEffect(() => {
        let isSignedIn = true;
        formDrafts
            .leftBehind()
            // If the disk can't be read, they wait for the next start.
            .catch(() => [])
            .then((drafts) => isSignedIn && reopen(drafts));
        return () => {
            isSignedIn = false;
        };
    }, [formDrafts]);
    return isDone;
};
