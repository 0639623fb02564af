import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../context/appContexts.js';

/** Asks before a screen with unsaved changes is left. Call what it returns once they are saved. */
export const useLeaveGuard = (hasChanges) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { confirm, noteUnsavedForm } = usePrompts();
    const isReleased = useRef(false);

    useEffect(() => (hasChanges ? noteUnsavedForm() : undefined), [hasChanges, noteUnsavedForm]);
    usePreventRemove(hasChanges, async ({ data }) => {
        if (
            isReleased.current ||
            (await confirm(t('common.discardChanges', { returnObjects: true })))
        ) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isReleased.current = true;
    };
};
