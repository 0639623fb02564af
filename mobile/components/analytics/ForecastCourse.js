import { addDays, dayRange } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import { GUTTER, SMALL_GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import TrendChart from '../charts/TrendChart.js';
import { withForecast } from '../charts/withForecast.js';
import { withSign } from '../charts/withSign.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import Row from '../Row.js';

// About one session either way, so that a flat fortnight looks flat.
const ALWAYS_IN_VIEW = 300;

const Competition = ({ competition: { name, date, athleteIds }, athleteId, change }) => {
    const { t } = useTranslation();
    return (
        <Row accessible>
            <Disc icon="trophy-outline" tone="caution" size={32} />
            <Column isFilling>
                <AppText variant="detailStrong" tone="ink">
                    {name}
                </AppText>
                <AppText variant="caption">
                    {joinDetails(
                        formatDate(date, 'weekday'),
                        !athleteIds.includes(athleteId) && t('analytics.forecast.notEntered'),
                    )}
                </AppText>
            </Column>
            <Column align="flex-end">
                <AppText variant="detailStrong" tone="ink">
                    {withSign(change)}
                </AppText>
                <AppText variant="caption">{t('analytics.forecast.byThen')}</AppText>
            </Column>
        </Row>
    );
};

/** An athlete's performance from today on, with the team's competitions marked and read off. */
const ForecastCourse = ({ athlete: { id, date, performance, forecast }, competitions }) => {
    const { t } = useTranslation();
    const dates = dayRange(date, addDays(date, forecast.length));
    const course = [performance, ...forecast];
    const coming = competitions.filter((competition) => dates.includes(competition.date));
    const now = { label: t('history.model.performance'), tone: 'blue', values: [performance] };
    return (
        <Column gap={SMALL_GAP} style={styles.course}>
            <TrendChart
                dates={dates}
                series={withForecast(t, now, forecast)}
                domain={[performance - ALWAYS_IN_VIEW, performance + ALWAYS_IN_VIEW]}
                marks={coming.map((competition) => competition.date)}
                height={108}
            />
            {coming.map((competition) => (
                <Competition
                    key={competition.id}
                    competition={competition}
                    athleteId={id}
                    change={course[dates.indexOf(competition.date)] - performance}
                />
            ))}
        </Column>
    );
};

const styles = StyleSheet.create({ course: { paddingHorizontal: GUTTER, paddingBottom: GUTTER } });

export default ForecastCourse;
