import { useTranslation } from 'react-i18next';
import { AVAILABILITY_TONES } from '../../src/theme/index.js';
import Badge from '../Badge.js';

/** Most athletes are available, so only the exceptions are marked. */
const AvailabilityBadge = ({ availability }) => {
    const { t } = useTranslation();
    if (!availability || availability === 'available') return null;
    return (
        <Badge
            label={t(`terms.availability.${availability}`)}
            tone={AVAILABILITY_TONES[availability]}
        />
    );
};

export default AvailabilityBadge;
