import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { StepAsideContext } from '../context/appContexts.js';
import { useUnsavedChanges } from './useUnsavedChanges.js';

/**
 * Asks before a screen with unsaved changes is left. Once they are saved, call the `leave` that it
 * returns. That closes the screen, also if a slow save has outlasted the user's visit; `leave(goOn)`
 * navigates with `goOn` instead, if they are still there.
 */
export const useLeaveGuard = (hasChanges) => {
    const navigation = useNavigation();
    const { key: source } = useRoute();
    const stepAside = useContext(StepAsideContext);
    const mayDiscard = useUnsavedChanges(hasChanges);
    const isReleased = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        if (isReleased.current || (await mayDiscard())) navigation.dispatch(data.action);
    });

    const close = () =>
        navigation.dispatch(({ key: target }) => ({ ...StackActions.pop(), source, target }));
    return (goOn) => {
        isReleased.current = true;
        if (goOn && navigation.isFocused()) goOn();
        else if (stepAside) stepAside(close);
        else close();
    };
};
