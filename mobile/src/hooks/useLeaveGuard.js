import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../context/appContexts.js';

/**
 * Asks before a screen with unsaved changes is left. Once they are saved, call the `leave` that it
 * returns. That closes the screen, also if a slow save has outlasted the user's visit; `leave(goOn)`
 * navigates with `goOn` instead, if they are still there.
 */
export const useLeaveGuard = (hasChanges) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { key: source } = useRoute();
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

    return (goOn) => {
        isReleased.current = true;
        if (goOn && navigation.isFocused()) goOn();
        else navigation.dispatch(({ key: target }) => ({ ...StackActions.pop(), source, target }));
    };
};
