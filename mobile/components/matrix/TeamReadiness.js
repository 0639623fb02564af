import { useTranslation } from 'react-i18next';
import { formatDay, formatNumber } from '../../src/i18n/format.js';
import ChartCard from '../charts/ChartCard.js';
import TrendChart from '../charts/TrendChart.js';

const TeamReadiness = ({ matrix: { days, trend, athletes }, today }) => {
    const { t } = useTranslation();
    const latest = trend.map((mean) => mean !== null).lastIndexOf(true);
    if (latest < 0) return null;
    const checkedIn = athletes.filter(({ readiness }) => readiness[latest] !== null).length;
    const title = t('matrix.trend.title');
    return (
        <ChartCard
            title={title}
            caption={t('matrix.trend.caption', { checkedIn, total: athletes.length })}
            figure={formatNumber(trend[latest])}
            figureNote={formatDay(days[latest], today)}
            explanation={t('matrix.trend.explanation')}
        >
            <TrendChart
                dates={days}
                series={[{ label: title, values: trend }]}
                domain={[0, 100]}
                height={80}
            />
        </ChartCard>
    );
};

export default TeamReadiness;
