import { useTranslation } from 'react-i18next';
import { usePrompts } from '../context/appContexts.js';

/** A sheet's `onClose` that first asks whether to discard unsaved changes. */
export const useCloseGuard = (hasChanges, onClose) => {
    const { t } = useTranslation();
    const { confirm } = usePrompts();
    return async () => {
        if (!hasChanges || (await confirm(t('common.discardChanges', { returnObjects: true }))))
            onClose();
    };
};
