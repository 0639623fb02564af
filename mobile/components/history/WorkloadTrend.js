import { ZONE_EDGES } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatRatio } from '../../src/i18n/format.js';
import { ZONE_TONES } from '../../src/theme/index.js';
import ChartCard from '../charts/ChartCard.js';
import TrendChart from '../charts/TrendChart.js';
import ZoneBadge from '../ZoneBadge.js';
import WorkloadNote from './WorkloadNote.js';

const BAND = { low: ZONE_EDGES.optimal, high: ZONE_EDGES.caution, tone: ZONE_TONES.optimal };
const RULES = [{ value: ZONE_EDGES.high_risk, tone: ZONE_TONES.high_risk }];
const ALWAYS_IN_VIEW = [0.5, 1.6];

const WorkloadTrend = ({ overview, trends: { days, acwr }, onPickDay }) => {
    const { t } = useTranslation();
    const title = t('history.acwr.title');
    const hasValues = acwr.some((value) => value !== null);
    return (
        <ChartCard
            title={title}
            caption={hasValues && t('history.acwr.band')}
            figure={formatRatio(overview.acwr)}
            badge={<ZoneBadge zone={overview.zone} />}
            explanation={t('history.acwr.explanation', ZONE_EDGES)}
        >
            {hasValues && (
                <TrendChart
                    dates={days}
                    series={[{ label: title, values: acwr, tone: 'blue' }]}
                    domain={ALWAYS_IN_VIEW}
                    band={BAND}
                    rules={RULES}
                    format={formatRatio}
                    onPickDay={onPickDay}
                />
            )}
            <WorkloadNote overview={overview} />
        </ChartCard>
    );
};

export default WorkloadTrend;
