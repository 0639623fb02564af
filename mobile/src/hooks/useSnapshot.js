import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../context/appContexts.js';

/**
 * The server's last answer to `fetch(api)`, kept under `key`: `{ data, fetchedAt, isFetching,
 * error }`. It is fetched again when its screen comes into view, and on every refresh while it
 * stays there. A falsy key fetches nothing.
 */
export const useSnapshot = (key, fetch) => {
    const { snapshots } = useWorkspace();
    const screen = useContext(NavigationContext);
    const refresh = useEffectEvent(() => {
        if (screen?.isFocused() ?? true) snapshots.refresh(key, fetch);
    });

    useEffect(() => {
        if (!key) return undefined;
        refresh();
        const stops = [
            screen?.addListener('focus', () => refresh()),
            snapshots.store.subscribe(
                (now, before) => now.revision !== before.revision && refresh(),
            ),
        ];
        return () => stops.forEach((stop) => stop?.());
    }, [key, screen, snapshots]);

    return useStore(snapshots.store, ({ entries }) => entries[key]) ?? {};
};
