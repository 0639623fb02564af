import { useTranslation } from 'react-i18next';
import { formatNumber, formatRatio } from '../../src/i18n/format.js';
import { readinessTone, ZONE_TONES } from '../../src/theme/index.js';
import StatTiles from '../StatTiles.js';

/** Readiness, a load, and ACWR where the overview has it. */
const HeadlineTiles = ({ overview: { readiness, acwr, zone }, load, loadCaption }) => {
    const { t } = useTranslation();
    const tiles = [
        {
            value: formatNumber(readiness),
            caption: t('terms.readiness'),
            tone: readinessTone(readiness),
        },
        { value: formatNumber(load), caption: loadCaption },
        acwr !== undefined && {
            value: formatRatio(acwr),
            caption: t('history.acwr.short'),
            tone: ZONE_TONES[zone] ?? 'faint',
        },
    ];
    return <StatTiles tiles={tiles.filter(Boolean)} />;
};

export default HeadlineTiles;
