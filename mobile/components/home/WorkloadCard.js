import {
    acwrOn,
    CHRONIC_DAYS,
    daysUntilAcwr,
    knownDays,
    lastNightsWorkload,
    percentFromAverage,
    stillDue,
    withPlanned,
    workloadOn,
} from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAssignments, useRecordsProgress } from '../../src/hooks/useRecords.js';
import { useIsOffline } from '../../src/hooks/useSync.js';
import { formatRatio } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import LinkButton from '../LinkButton.js';
import Row from '../Row.js';
import Spinner from '../states/Spinner.js';
import ZoneBadge from '../ZoneBadge.js';
import ZoneScale from '../ZoneScale.js';

const DIRECTIONS = { '-1': 'below', 0: 'level', 1: 'above' };

const whyEmpty = (t, history, today) => {
    if (history.firstLogDay === null) return t('home.workload.noLogs');
    const count = daysUntilAcwr(history, today);
    return count > 0 ? t('home.workload.countdown', { count }) : t('home.workload.noRecentLogs');
};

const explain = (t, history, today, assignments) => {
    const { acwr, provisional } = workloadOn(history, today);
    if (acwr === null) return [whyEmpty(t, history, today)];
    const percent = percentFromAverage(acwr);
    const lastNight = lastNightsWorkload(history, today);
    const due = stillDue(assignments, today).filter(({ date }) => date === today);
    return [
        t(`terms.lastWeek.${DIRECTIONS[Math.sign(percent)]}`, { percent: Math.abs(percent) }),
        lastNight &&
            t('home.workload.lastNight', {
                acwr: formatRatio(lastNight.acwr),
                zone: t(`terms.zones.${lastNight.zone}`),
                context: lastNight.acwr > acwr ? 'higher' : undefined,
            }),
        due.length > 0 &&
            t('home.workload.afterWorkout', {
                acwr: formatRatio(acwrOn(withPlanned(history, due), today)),
            }),
        t('terms.knownDays', { known: knownDays(history, today), days: CHRONIC_DAYS }),
        provisional && t('home.workload.provisional'),
    ].filter(Boolean);
};

const WorkloadCard = ({ history, today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const assignments = useAssignments();
    const { hasFetched } = useRecordsProgress(['logs']);
    const isOffline = useIsOffline();
    const { acwr, zone } = workloadOn(history, today);
    const lines = hasFetched
        ? explain(t, history, today, assignments)
        : [t(isOffline ? 'common.historyOnItsWay' : 'common.loading')];

    return (
        <Card role="group" aria-label={t('terms.acwr')} style={{ gap: 4 }}>
            <AppText variant="label">{t('terms.acwr')}</AppText>
            <Row isSpread>
                <AppText variant="figure" tone={acwr === null ? 'faint' : 'blue'}>
                    {formatRatio(acwr)}
                </AppText>
                {hasFetched || isOffline ? <ZoneBadge zone={zone} /> : <Spinner />}
            </Row>
            <ZoneScale acwr={acwr} zone={zone} />
            {lines.map((line) => (
                <AppText key={line} variant="detail">
                    {line}
                </AppText>
            ))}
            {acwr === null && hasFetched && !isOffline && (
                <LinkButton
                    label={t('home.workload.importHistory')}
                    onPress={() => navigation.navigate('Import')}
                />
            )}
        </Card>
    );
};

export default WorkloadCard;
