import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import ChartCard from '../charts/ChartCard.js';
import Legend from '../charts/Legend.js';
import TrendChart from '../charts/TrendChart.js';
import { withForecast } from '../charts/withForecast.js';

const LINES = Object.entries({ fitness: 'violet', fatigue: 'caution', performance: 'blue' });

const FitnessTrend = ({ overview, trends, onPickDay }) => {
    const { t } = useTranslation();
    const { forecast } = overview;
    const series = LINES.flatMap(([line, tone]) =>
        withForecast(
            t,
            { label: t(`history.model.${line}`), tone, values: trends[line] },
            forecast.map((figures) => figures[line]),
        ),
    );
    const legend = LINES.map(([line, tone]) => ({
        label: t(`history.model.${line}`),
        value: formatNumber(overview[line]),
        tone,
    }));
    return (
        <ChartCard
            title={t('history.model.title')}
            caption={t('history.model.dashed')}
            explanation={t('history.model.explanation')}
        >
            <TrendChart
                dates={[...trends.days, ...forecast.map(({ date }) => date)]}
                series={series}
                height={160}
                onPickDay={onPickDay}
            />
            <Legend entries={legend} />
            <AppText variant="caption">{t('history.model.caveat')}</AppText>
        </ChartCard>
    );
};

export default FitnessTrend;
