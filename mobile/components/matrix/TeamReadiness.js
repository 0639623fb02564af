import { useTranslation } from 'react-i18next';
import { formatDay, formatNumber } from '../../src/i18n/format.js';
import ChartCard from '../charts/ChartCard.js';
import TrendChart from '../charts/TrendChart.js';

// A team's mean seldom goes lower, and from zero a bad week would look flat.
const USUAL_FLOOR = 40;

const TeamReadiness = ({ matrix: { days, trend, athletes }, today }) => {
    const { t } = useTranslation();
    const latest = trend.findLastIndex((mean) => mean !== null);
    if (latest < 0) return null;
    const checkedIn = athletes.filter(({ readiness }) => readiness[latest] !== null).length;
    const floor = trend.some((mean) => mean !== null && mean < USUAL_FLOOR) ? 0 : USUAL_FLOOR;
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
                domain={[floor, 100]}
                height={88}
            />
        </ChartCard>
    );
};

export default TeamReadiness;
