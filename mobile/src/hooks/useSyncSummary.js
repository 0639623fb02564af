import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueue, useSyncState } from './useSync.js';

// A spinner for every quick sync would only flicker.
const SLOW_MS = 600;

const LOOKS = {
    refused: { icon: 'cloud-alert-outline', tone: 'bad' },
    syncing: { icon: 'cloud-sync-outline', tone: 'blue' },
    waiting: { icon: 'cloud-upload-outline', tone: 'caution' },
    offline: { icon: 'cloud-off-outline', tone: 'caution' },
    synced: { icon: 'cloud-check-outline', tone: 'good' },
};

const useHasLasted = (holds, duration) => {
    const [hasLasted, setHasLasted] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setHasLasted(holds), holds ? duration : 0);
        return () => clearTimeout(timer);
    }, [holds, duration]);
    return holds && hasLasted;
};

/** The one thing most worth saying about sync. */
export const useSyncSummary = () => {
    const { t } = useTranslation();
    const { waiting, refused } = useQueue();
    const { isRunning, isOffline } = useSyncState();
    const holding = {
        refused: refused.length > 0,
        syncing: useHasLasted(isRunning, SLOW_MS),
        waiting: waiting.length > 0,
        offline: isOffline,
        synced: true,
    };
    const state = Object.keys(LOOKS).find((name) => holding[name]);
    const count = refused.length || waiting.length;
    return useMemo(
        () => ({ state, count, label: t(`sync.status.${state}`, { count }), ...LOOKS[state] }),
        [state, count, t],
    );
};
