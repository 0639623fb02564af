import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

const CHANGES = ['keyboardWillHide', 'keyboardDidHide', 'keyboardDidShow'];

/**
 * How far a keyboard that was already open reaches above `bottom`, until it next changes.
 * KeyboardAvoidingView hears only of one that opens after it has mounted.
 */
export const useInheritedKeyboard = (bottom) => {
    const [top, setTop] = useState(null);
    useLayoutEffect(() => {
        if (!Keyboard.isVisible()) return undefined;
        setTop(Keyboard.metrics().screenY);
        const listening = CHANGES.map((name) => Keyboard.addListener(name, () => setTop(null)));
        return () => listening.forEach((subscription) => subscription.remove());
    }, []);
    return top ? Math.max(0, bottom - top) : 0;
};
