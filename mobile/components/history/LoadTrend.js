import { sum } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../src/i18n/format.js';
import ChartCard from '../charts/ChartCard.js';
import TrendChart from '../charts/TrendChart.js';

const LoadTrend = ({ trends: { days, load }, onPickDay }) => {
    const { t } = useTranslation();
    const title = t('history.load.title');
    return (
        <ChartCard
            title={title}
            caption={t('history.load.caption', {
                trained: load.filter(Boolean).length,
                days: days.length,
            })}
            figure={formatNumber(sum(load))}
            figureNote={t('history.load.total')}
            explanation={t('history.load.explanation')}
        >
            <TrendChart
                isBars
                dates={days}
                series={[{ label: title, values: load, tone: 'blue' }]}
                onPickDay={onPickDay}
            />
        </ChartCard>
    );
};

export default LoadTrend;
