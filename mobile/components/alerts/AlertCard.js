import { CHRONIC_DAYS, percentFromAverage } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDay, formatNumber, formatRatio, joinDetails } from '../../src/i18n/format.js';
import { GAP, GUTTER } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import PendingBadge from '../PendingBadge.js';
import AlertActions from './AlertActions.js';

const TONES = { overtraining: 'bad', wellness_decline: 'caution', undertraining: 'blue' };

const AlertCard = ({ alert, today, isSecondTap }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { athleteId, athleteName, teamName, type, value, date, state } = alert;
    const name = t(`alerts.types.${type}.name`);
    const story = t(`alerts.types.${type}.story`, {
        acwr: formatRatio(value),
        percent: Math.abs(percentFromAverage(value)),
        points: formatNumber(value),
    });
    const badges = (
        <>
            <Badge label={name} tone={TONES[type]} />
            <PendingBadge record={alert} />
        </>
    );

    return (
        <Card
            isFlush
            role="group"
            aria-label={joinDetails(athleteName, name)}
            stripe={state === 'open' ? TONES[type] : undefined}
        >
            <ListRow
                leading={<Disc name={athleteName} />}
                title={athleteName}
                badge={badges}
                detail={joinDetails(teamName, formatDay(date, today))}
                onPress={() => navigation.navigate('AthleteProfile', { athleteId })}
            />
            <Column gap={GAP} style={styles.body}>
                <Column gap={2}>
                    <AppText>{story}</AppText>
                    {type !== 'wellness_decline' && (
                        <AppText variant="detail">
                            {t('terms.knownDays', { known: alert.knownDays, days: CHRONIC_DAYS })}
                        </AppText>
                    )}
                </Column>
                <AlertActions alert={alert} isSecondTap={isSecondTap} />
            </Column>
        </Card>
    );
};

const styles = StyleSheet.create({ body: { paddingHorizontal: GUTTER, paddingBottom: GUTTER } });

export default memo(AlertCard);
