import { useMemo } from 'react';
import { fetchAlerts } from '../api/alerts.js';
import { useWorkspace } from '../context/appContexts.js';
import { usePlan } from './usePlan.js';
import { useSnapshot } from './useSnapshot.js';
import { useWaitingWrites } from './useSync.js';

const ALERTS = 'alerts';

// As on the server, a change from before a new episode leaves that episode open.
const withWrite = (alert, write) =>
    write && Date.parse(write.updatedAt) >= Date.parse(alert.updatedAt)
        ? { ...alert, ...write, pending: true }
        : alert;

/** `alerts` are the unresolved ones, newest first, with unsent changes laid over them. */
export const useAlerts = () => {
    const { has } = usePlan();
    const snapshot = useSnapshot(has('alerts') && ALERTS, fetchAlerts, { withProgress: true });
    const writes = useWaitingWrites(ALERTS);
    const fetched = snapshot.data?.items;
    const lists = useMemo(() => {
        const alerts = (fetched ?? [])
            .map((alert) => withWrite(alert, writes.get(alert.id)))
            .filter(({ state }) => state !== 'resolved');
        return { alerts, openAlerts: alerts.filter(({ state }) => state === 'open') };
    }, [fetched, writes]);
    return { snapshot, ...lists };
};

/** A function that queues a new state for the alert. */
export const useSetAlertState = (alert) => {
    const { writer } = useWorkspace();
    return (state) =>
        writer.save(ALERTS, { id: alert.id, state }, { snapshot: ALERTS, version: alert });
};
