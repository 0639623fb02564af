import { deviceTimeZone } from '@plimsoll/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts, useServices, useStores, useWorkspace } from '../context/appContexts.js';
import { useReportFailure } from './useAction.js';
import { useForeground } from './useForeground.js';
import { useRefreshAll } from './useSync.js';

const REFRESH_EVERY_MS = 60_000;

const refreshAccount = async (session) => {
    const { timeZone } = await session.refreshUser();
    if (timeZone !== deviceTimeZone()) await session.updateUser({ timeZone: deviceTimeZone() });
};

/** Decides when a signed-in app talks to the server, and tells the user what came of it. */
export const useKeepInSync = () => {
    const { t } = useTranslation();
    const { connectivity } = useServices();
    const { session } = useStores();
    const { cache, sync, snapshots } = useWorkspace();
    const { notify } = usePrompts();
    const reportFailure = useReportFailure();
    const refreshAll = useRefreshAll();

    const fetchOwn = () => {
        sync.run();
        // Offline, the saved account serves, and the next catch-up tries again.
        refreshAccount(session).catch(() => {});
    };
    const catchUp = () => {
        snapshots.invalidate();
        fetchOwn();
    };
    // The first screen is fetching its snapshots already.
    const handleStart = useEffectEvent(fetchOwn);
    const handleConnection = useEffectEvent(catchUp);

    const handleSyncChange = useEffectEvent(({ news, isOffline }, before) => {
        if (before.isOffline && !isOffline) snapshots.invalidate();
        if (news === before.news) return;
        if (news.type === 'refused') reportFailure(news.refusal);
        else notify(t('sync.journalCopied'), 'caution');
    });

    useForeground(catchUp);
    useForeground(refreshAll, REFRESH_EVERY_MS);
    useEffect(
        () => sync.store.subscribe((state, before) => handleSyncChange(state, before)),
        [sync],
    );
    useEffect(() => {
        // A failed read is tried again by the first save or sync.
        cache.loadAll().catch(() => {});
        handleStart();
        return connectivity.subscribe(() => handleConnection());
    }, [cache, connectivity]);
};
