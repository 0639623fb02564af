import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

const whole = (state) => state;

/**
 * Like zustand's `useStore`, except that a tab which is out of view isn't drawn again for a change:
 * it catches up when it is next shown. Any render reads the store as it is now.
 */
export const useStoreInView = (store, select = whole) => {
    const tab = useContext(NavigationContext)?.getParent();
    const subscribe = useCallback(
        (onChange) => {
            const stops = [
                store.subscribe(() => (tab?.isFocused() ?? true) && onChange()),
                tab?.addListener('focus', onChange),
            ];
            return () => stops.forEach((stop) => stop?.());
        },
        [store, tab],
    );
    return useSyncExternalStore(subscribe, () => select(store.getState()));
};
