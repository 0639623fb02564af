import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '../context/appContexts.js';
import { useStoreInView } from './useStoreInView.js';

/**
 * The server's last answer to `fetch(api)`, kept under `key`: `{ data, error }`, and with an error
 * the data's `fetchedAt`. It is fetched again when its screen comes into view, and on every refresh
 * while it stays there. A falsy key fetches nothing. A fetch that brings no news draws nothing,
 * unless `isFetching` is asked for `withProgress`.
 */
export const useSnapshot = (key, fetch, { withProgress } = {}) => {
    const { snapshots } = useWorkspace();
    const screen = useContext(NavigationContext);
    const refresh = useEffectEvent(() => {
        if (screen?.isFocused() ?? true) snapshots.refresh(key, fetch);
    });

    useEffect(() => {
        if (!key) return undefined;
        refresh();
        let onFocus;
        const stops = [
            () => clearTimeout(onFocus),
            // Not at once, so that the screen is drawn before the request is made.
            screen?.addListener('focus', () => (onFocus = setTimeout(() => refresh()))),
            snapshots.store.subscribe(
                (now, before) => now.revision !== before.revision && refresh(),
            ),
        ];
        return () => stops.forEach((stop) => stop?.());
    }, [key, screen, snapshots]);

    const select = useShallow(({ entries }) => {
        const { data, error, fetchedAt, isFetching } = entries[key] ?? {};
        return {
            data,
            error,
            fetchedAt: error && fetchedAt,
            isFetching: withProgress && isFetching,
        };
    });
    return useStoreInView(snapshots.store, select);
};
