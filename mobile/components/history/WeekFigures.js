import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatRatio, NO_FIGURE } from '../../src/i18n/format.js';
import ChartCard from '../charts/ChartCard.js';
import { withSign } from '../charts/withSign.js';
import StatTiles from '../StatTiles.js';

const WeekFigures = ({ week: { total, change, monotony, strain } }) => {
    const { t } = useTranslation();
    const tile = (name, value) => ({
        value,
        caption: t(`history.week.${name}`),
        tone: value === NO_FIGURE ? 'faint' : 'blue',
    });
    const percent =
        change === null ? NO_FIGURE : t('history.week.percent', { value: withSign(change * 100) });
    return (
        <ChartCard
            title={t('history.week.title')}
            caption={t('history.week.caption')}
            explanation={t('history.week.explanation')}
        >
            <StatTiles tiles={[tile('total', formatNumber(total)), tile('change', percent)]} />
            <StatTiles
                tiles={[
                    tile('monotony', formatRatio(monotony)),
                    tile('strain', formatNumber(strain)),
                ]}
            />
        </ChartCard>
    );
};

export default memo(WeekFigures);
