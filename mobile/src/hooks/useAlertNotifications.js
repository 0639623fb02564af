/**
 * In a build with no PushService, each alert that a refresh brings becomes a local notification,
 * once. Like a push it can show on a lock screen, so it names the athlete and nothing of their health.
 */
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useServices, useWorkspace } from '../context/appContexts.js';
import { joinDetails } from '../i18n/format.js';
import { useAlerts } from './useAlerts.js';
import { useNotificationPermission } from './useNotificationPermission.js';
import { usePush } from './usePush.js';

const HEARD_OF = 'alertsHeardOf';
const MOST_SHOWN_APART = 3;

// A later episode can reopen the same alert, and is news again.
const episodeOf = ({ id, raisedAt }) => `alert ${id} ${raisedAt}`;

const messagesFor = (t, alerts) => {
    if (alerts.length > MOST_SHOWN_APART) {
        const wording = t('alerts.notification.many', {
            total: alerts.length,
            returnObjects: true,
        });
        return [{ id: 'alerts', ...wording, data: { type: 'alert' } }];
    }
    return alerts.map((alert) => ({
        id: episodeOf(alert),
        title: joinDetails(alert.athleteName, alert.teamName),
        body: t('alerts.notification.body'),
        data: { type: 'alert', alertId: alert.id },
    }));
};

export const useAlertNotifications = () => {
    const { t } = useTranslation();
    const { notifications } = useServices();
    const { local } = useWorkspace();
    const isWanted = useMe().notifications.alerts !== false;
    const { permission } = useNotificationPermission();
    const { snapshot, openAlerts } = useAlerts();
    const isDue =
        !usePush() && Boolean(snapshot.data) && ['granted', 'denied'].includes(permission);

    // Those that arrive while switched off count as heard of, so that switching on brings no flood.
    const announce = useEffectEvent(async () => {
        const heardOf = local.get(HEARD_OF) ?? [];
        const episodes = openAlerts.map(episodeOf);
        const fresh = openAlerts.filter((alert) => !heardOf.includes(episodeOf(alert)));
        const dealtWith = heardOf.filter((episode) => !episodes.includes(episode));
        if (fresh.length + dealtWith.length === 0) return;
        await local.set(HEARD_OF, episodes);
        if (dealtWith.length > 0) await notifications.cancel(dealtWith);
        if (!isWanted || permission !== 'granted') return;
        for (const message of messagesFor(t, fresh)) await notifications.show(message);
    });

    useEffect(() => {
        // Whatever fails here, the bell still counts them.
        if (isDue) announce().catch(() => {});
    }, [isDue, openAlerts]);
};
