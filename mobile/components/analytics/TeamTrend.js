import { mean, withoutGaps } from '@plimsoll/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatNumber } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import ChartCard from '../charts/ChartCard.js';
import TrendChart from '../charts/TrendChart.js';
import Row from '../Row.js';

// A team's mean moves far less than one athlete's score, so the axis closes in on it.
const READINESS_IN_VIEW = [50, 80];

const Part = ({ series, index, ...chart }) => (
    <>
        <Row accessible isSpread align="baseline">
            <AppText variant="label">{series.label}</AppText>
            <AppText variant="section" tone={series.tone}>
                {formatNumber(index < 0 ? mean(withoutGaps(series.values)) : series.values[index])}
            </AppText>
        </Row>
        <TrendChart series={[series]} {...chart} />
    </>
);

/** Readiness over load on the same days. A tap reads off that day, and a second one lets it go. */
const TeamTrend = ({ trend: { days, readiness, load } }) => {
    const { t } = useTranslation();
    const [picked, setPicked] = useState(null);
    const index = days.indexOf(picked);
    const handlePickDay = (date) => setPicked(date === picked ? null : date);
    const shared = { dates: days, index, onPickDay: handlePickDay };
    return (
        <ChartCard
            title={t('analytics.trend.title')}
            caption={
                index < 0
                    ? t('analytics.trend.overDays', { days: days.length })
                    : t('analytics.trend.onDay', { day: formatDate(picked, 'weekday') })
            }
            explanation={t('analytics.trend.explanation')}
        >
            <Part
                series={{ label: t('terms.readiness'), tone: 'violet', values: readiness }}
                domain={READINESS_IN_VIEW}
                marks={[picked]}
                hasDateAxis={false}
                {...shared}
            />
            <Part
                series={{ label: t('analytics.trend.load'), tone: 'blue', values: load }}
                isBars
                height={104}
                {...shared}
            />
        </ChartCard>
    );
};

export default memo(TeamTrend);
