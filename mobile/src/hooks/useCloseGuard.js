import { useUnsavedChanges } from './useUnsavedChanges.js';

/** A sheet's `onClose` that first asks whether to discard unsaved changes. */
export const useCloseGuard = (hasChanges, onClose) => {
    const mayDiscard = useUnsavedChanges(hasChanges);
    return async () => {
        if (!hasChanges || (await mayDiscard())) onClose();
    };
};
