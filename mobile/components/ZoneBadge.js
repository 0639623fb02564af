import { useTranslation } from 'react-i18next';
import { ZONE_TONES } from '../src/theme/index.js';
import Badge from './Badge.js';

const ZoneBadge = ({ zone }) => {
    const { t } = useTranslation();
    return zone ? <Badge label={t(`terms.zones.${zone}`)} tone={ZONE_TONES[zone]} /> : null;
};

export default ZoneBadge;
