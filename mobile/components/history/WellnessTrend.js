import { mean, WELLNESS_ITEMS, withoutGaps } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../src/i18n/format.js';
import ChartCard from '../charts/ChartCard.js';
import TrendChart from '../charts/TrendChart.js';
import Choices from '../Choices.js';
import { isSmoothed, smoothedSeries } from './smoothedSeries.js';

const ANSWER_SCALE = [1, 5];
const USUAL_HOURS = [4, 10];

const formatAnswer = (value) => formatNumber(value, 1);

const questionsIn = (t) => [
    ...WELLNESS_ITEMS.map((item) => ({
        field: item,
        label: t(`terms.items.${item}`),
        domain: ANSWER_SCALE,
        caption: t('history.wellness.scale', {
            worst: t(`terms.answers.${item}.0`),
            best: t(`terms.answers.${item}.4`),
        }),
    })),
    {
        field: 'hoursSlept',
        label: t('terms.hoursSlept'),
        domain: USUAL_HOURS,
        caption: t('history.wellness.nightBefore'),
    },
];

/** The four answers behind readiness, and hours slept, one at a time. */
const WellnessTrend = ({ trends, onPickDay }) => {
    const { t } = useTranslation();
    const [chosen, setChosen] = useState(WELLNESS_ITEMS[0]);
    const questions = questionsIn(t);
    const { label, domain, caption } = questions.find(({ field }) => field === chosen);
    const values = trends[chosen];
    const average = mean(withoutGaps(values));
    const captions = [
        average === null ? t('history.wellness.none') : caption,
        isSmoothed(values) && t('history.smoothed'),
    ];
    return (
        <ChartCard
            title={label}
            caption={captions.filter(Boolean).join('\n')}
            figure={formatAnswer(average)}
            figureNote={t('history.wellness.average')}
            explanation={t(`history.wellness.explanations.${chosen}`)}
        >
            <TrendChart
                dates={trends.days}
                series={smoothedSeries({ label, values })}
                domain={domain}
                format={formatAnswer}
                onPickDay={onPickDay}
            />
            <Choices
                isWrapping
                label={t('history.wellness.title')}
                options={questions.map((question) => ({
                    value: question.field,
                    label: question.label,
                }))}
                value={chosen}
                onChange={setChosen}
            />
        </ChartCard>
    );
};

export default WellnessTrend;
