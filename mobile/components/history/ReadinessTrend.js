import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../src/i18n/format.js';
import ChartCard from '../charts/ChartCard.js';
import TrendChart from '../charts/TrendChart.js';
import { latestReading } from './latestReading.js';
import { isSmoothed, smoothedSeries } from './smoothedSeries.js';

const ReadinessTrend = ({
    overview: { usual },
    trends: { days, readiness },
    today,
    viewer,
    onPickDay,
}) => {
    const { t } = useTranslation();
    const title = t('terms.readiness');
    const latest = latestReading(days, readiness, today);
    const captions = [
        usual
            ? t('history.readiness.band', {
                  context: viewer,
                  low: formatNumber(usual.low),
                  high: formatNumber(usual.high),
              })
            : t('history.readiness.noBand'),
        isSmoothed(readiness) && t('history.smoothed'),
    ];
    return (
        <ChartCard
            title={title}
            caption={captions.filter(Boolean).join('\n')}
            figure={formatNumber(latest.value)}
            figureNote={latest.day}
            explanation={t('history.readiness.explanation')}
        >
            <TrendChart
                dates={days}
                series={smoothedSeries({ label: title, values: readiness })}
                domain={[0, 100]}
                height={152}
                band={usual && { ...usual, tone: 'violet' }}
                onPickDay={onPickDay}
            />
        </ChartCard>
    );
};

export default ReadinessTrend;
