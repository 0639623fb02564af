import { isoTime, summariseDay } from '@plimsoll/core';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useServices, useStores, useWorkspace } from '../context/appContexts.js';
import { useAssignments, useRecentHistory, useRecordsProgress } from './useRecords.js';
import { useSyncState } from './useSync.js';
import { useToday } from './useToday.js';

/** Hands the watch its token and today's summary, and again whenever the summary changes. */
export const useWatchLink = () => {
    const { watchLink, serverUrl } = useServices();
    const { clock, session } = useStores();
    const { userId } = useWorkspace();
    const { syncedAt } = useSyncState();
    const { hasFetched, isWhole } = useRecordsProgress(['check-ins', 'logs', 'assignments']);
    const assignments = useAssignments();
    const today = useToday();
    const history = useRecentHistory(today);
    const [token, setToken] = useState(null);

    // Each sync is another chance, if the server couldn't be reached before.
    useEffect(() => {
        if (!token) session.getWatchToken().then(setToken, () => {});
    }, [session, token, syncedAt]);

    const summarise = useCallback(
        () => hasFetched && isWhole && JSON.stringify(summariseDay(history, today, assignments)),
        [hasFetched, isWhole, history, today, assignments],
    );
    // Deferred, so that a save reaches the phone's own screen first.
    const summariseLater = useDeferredValue(summarise);
    const summary = useMemo(() => summariseLater(), [summariseLater]);

    useEffect(() => {
        if (!token || !summary) return;
        const sentAt = isoTime(clock.now());
        watchLink.send(
            JSON.stringify({ serverUrl, token, userId, today: JSON.parse(summary), sentAt }),
        );
    }, [watchLink, serverUrl, clock, token, userId, summary]);
};
