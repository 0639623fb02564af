import { daysWithData, FEWEST_DAYS_FOR_CHARTS } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import RangeChoices from '../../components/charts/RangeChoices.js';
import AthleteTrends from '../../components/history/AthleteTrends.js';
import LinkButton from '../../components/LinkButton.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import EmptyState from '../../components/states/EmptyState.js';
import RecordsGate from '../../components/states/RecordsGate.js';
import { OVERVIEW_COLLECTIONS, useOverview } from '../../src/hooks/useOverview.js';
import { useHistory } from '../../src/hooks/useRecords.js';
import { useToday } from '../../src/hooks/useToday.js';
import { SMALL_GAP } from '../../src/theme/index.js';

const RANGES = [7, 28, 90, 365];

const Charts = ({ history, today, onPickDay }) => {
    const { t } = useTranslation();
    const [range, setRange] = useState(28);
    // Computed once for the longest range, so that a change of range only draws.
    const overview = useOverview(history, today, Math.max(...RANGES));
    return (
        <>
            <RangeChoices isPinned ranges={RANGES} value={range} onChange={setRange} />
            <Page isRefreshable>
                <Row style={styles.hint}>
                    <AppText variant="detail" style={styles.hintText}>
                        {t('history.tapHint')}
                    </AppText>
                    <LinkButton label={t('history.dayByDay')} onPress={() => onPickDay(today)} />
                </Row>
                <AthleteTrends
                    overview={overview}
                    range={range}
                    today={today}
                    onPickDay={onPickDay}
                />
            </Page>
        </>
    );
};

const ChartsOrProgress = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const history = useHistory();
    const dayCount = useMemo(() => daysWithData(history), [history]);
    const handlePickDay = useCallback((date) => navigation.navigate('Day', { date }), [navigation]);
    if (dayCount >= FEWEST_DAYS_FOR_CHARTS)
        return <Charts history={history} today={today} onPickDay={handlePickDay} />;
    return (
        <Page isRefreshable>
            <EmptyState
                icon="chart-line"
                title={t('history.empty.title')}
                hint={t('history.empty.hint', { count: dayCount, needed: FEWEST_DAYS_FOR_CHARTS })}
                action={{ label: t('history.empty.action'), onPress: () => handlePickDay(today) }}
            />
        </Page>
    );
};

const HistoryScreen = () => (
    <RecordsGate collections={OVERVIEW_COLLECTIONS}>
        <ChartsOrProgress />
    </RecordsGate>
);

const styles = StyleSheet.create({
    hint: { marginTop: -SMALL_GAP, marginBottom: -4 },
    hintText: { flex: 1 },
});

export default HistoryScreen;
