import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onTick` when the app returns to the front, and every `everyMs` while it stays there. */
export const useForeground = (onTick, everyMs) => {
    const tick = useEffectEvent(onTick);
    useEffect(() => {
        const subscription = AppState.addEventListener(
            'change',
            (state) => state === 'active' && tick(),
        );
        const timer =
            everyMs && setInterval(() => AppState.currentState === 'active' && tick(), everyMs);
        return () => {
            subscription.remove();
            clearInterval(timer);
        };
    }, [everyMs]);
};
