import { useTranslation } from 'react-i18next';
import { formatRatio } from '../../src/i18n/format.js';
import { ZONE_TONES } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Row from '../Row.js';

/** "1.12 Optimal → 1.41 Caution", or only the first half for an athlete who is left out. */
const ImpactLine = ({ impact: { acwr, zone, projectedAcwr, projectedZone }, isChosen }) => {
    const { t } = useTranslation();
    const reading = (ratio, itsZone) =>
        itsZone
            ? t('impact.reading', { ratio: formatRatio(ratio), zone: t(`terms.zones.${itsZone}`) })
            : t('impact.noAcwr');
    const isProjected = isChosen && projectedZone;
    return (
        <Row isWrapping gap={0}>
            <AppText variant="detail">
                {reading(acwr, zone)}
                {isProjected && ' → '}
            </AppText>
            {isProjected && (
                <AppText variant="detailStrong" tone={ZONE_TONES[projectedZone]}>
                    {reading(projectedAcwr, projectedZone)}
                </AppText>
            )}
        </Row>
    );
};

export default ImpactLine;
