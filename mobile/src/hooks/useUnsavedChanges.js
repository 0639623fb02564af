import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../context/appContexts.js';

/**
 * Makes a change of role, or a sign-out, ask first while a form `hasChanges`. Returns the form's own
 * question, which resolves with whether they may be discarded.
 */
export const useUnsavedChanges = (hasChanges) => {
    const { t } = useTranslation();
    const { confirm, noteUnsavedForm } = usePrompts();
    useEffect(() => (hasChanges ? noteUnsavedForm() : undefined), [hasChanges, noteUnsavedForm]);
    return () => confirm(t('common.discardChanges', { returnObjects: true }));
};
