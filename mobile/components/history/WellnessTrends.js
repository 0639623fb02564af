import { mean, WELLNESS_ITEMS, withoutGaps } from '@plimsoll/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../src/i18n/format.js';
import ChartCard from '../charts/ChartCard.js';
import TrendChart from '../charts/TrendChart.js';
import SectionHeading from '../SectionHeading.js';
import { isSmoothed, smoothedSeries } from './smoothedSeries.js';

const ANSWER_SCALE = [1, 5];
const USUAL_HOURS = [4, 10];

const AnswerTrend = ({ field, title, scale, caption, trends, onPickDay }) => {
    const { t } = useTranslation();
    const values = trends[field];
    const answers = withoutGaps(values);
    const captions = [caption, isSmoothed(values) && t('history.smoothed')];
    return (
        <ChartCard
            title={title}
            caption={
                answers.length ? captions.filter(Boolean).join('\n') : t('history.wellness.none')
            }
            figure={formatNumber(mean(answers), 1)}
            figureNote={t('history.wellness.average')}
            explanation={t(`history.wellness.explanations.${field}`)}
        >
            {answers.length > 0 && (
                <TrendChart
                    dates={trends.days}
                    series={smoothedSeries({ label: title, values })}
                    domain={scale}
                    height={104}
                    format={(value) => formatNumber(value, 1)}
                    onPickDay={onPickDay}
                />
            )}
        </ChartCard>
    );
};

/** The four answers behind readiness, and hours slept. */
const WellnessTrends = (chart) => {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeading title={t('history.wellness.title')} />
            {WELLNESS_ITEMS.map((item) => (
                <AnswerTrend
                    key={item}
                    field={item}
                    title={t(`terms.items.${item}`)}
                    scale={ANSWER_SCALE}
                    caption={t('history.wellness.scale', {
                        worst: t(`terms.answers.${item}.0`),
                        best: t(`terms.answers.${item}.4`),
                    })}
                    {...chart}
                />
            ))}
            <AnswerTrend
                field="hoursSlept"
                title={t('terms.hoursSlept')}
                scale={USUAL_HOURS}
                caption={t('history.wellness.nightBefore')}
                {...chart}
            />
        </>
    );
};

export default memo(WellnessTrends);
