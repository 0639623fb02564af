import { groupBy } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AlertCard from '../../components/alerts/AlertCard.js';
import NotificationsOff from '../../components/alerts/NotificationsOff.js';
import Callout from '../../components/Callout.js';
import ListPage from '../../components/ListPage.js';
import PaidGate from '../../components/plans/PaidGate.js';
import SectionHeading from '../../components/SectionHeading.js';
import EmptyState from '../../components/states/EmptyState.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import { useAlerts } from '../../src/hooks/useAlerts.js';
import { useSecondTap } from '../../src/hooks/useSecondTap.js';
import { useToday } from '../../src/hooks/useToday.js';
import { joinDetails } from '../../src/i18n/format.js';

const SECTIONS = ['opened', 'open', 'acknowledged'];

const underHeadings = (t, alerts, openedId) => {
    const sections = groupBy(alerts, ({ id, state }) => (id === openedId ? 'opened' : state));
    return SECTIONS.filter((key) => sections.has(key)).flatMap((key) => {
        const count = key !== 'opened' && sections.get(key).length;
        const heading = joinDetails(t(`alerts.sections.${key}`), count);
        return [{ key, heading }, ...sections.get(key)];
    });
};

/** Whether the alert that a notification named had already left the list. */
const useCameTooLate = (alertId, { alerts, snapshot: { isFetching, error } }) => {
    const [wasListed, setWasListed] = useState(false);
    if (!wasListed && alerts.some(({ id }) => id === alertId)) setWasListed(true);
    return Boolean(alertId) && !wasListed && isFetching === false && !error;
};

/** Params: `alertId`, to put that alert first. */
const AlertsScreen = ({ route }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { snapshot, alerts } = useAlerts();
    const isSecondTap = useSecondTap();
    const alertId = route.params?.alertId;
    const cameTooLate = useCameTooLate(alertId, { alerts, snapshot });

    const renderItem = ({ item }) =>
        item.heading ? (
            <SectionHeading variant="label" title={item.heading} />
        ) : (
            <AlertCard alert={item} today={today} isSecondTap={isSecondTap} />
        );
    const header = (
        <>
            {cameTooLate && <Callout text={t('alerts.gone')} />}
            <NotificationsOff />
        </>
    );
    const empty = (
        <EmptyState
            icon="bell-check-outline"
            tone="good"
            {...t('alerts.empty', { returnObjects: true })}
        />
    );

    return (
        <PaidGate feature="alerts">
            <SnapshotGate snapshot={snapshot}>
                {() => (
                    <ListPage
                        data={underHeadings(t, alerts, alertId)}
                        renderItem={renderItem}
                        header={header}
                        empty={empty}
                    />
                )}
            </SnapshotGate>
        </PaidGate>
    );
};

export default AlertsScreen;
