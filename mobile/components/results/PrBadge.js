import { useTranslation } from 'react-i18next';
import Badge from '../Badge.js';

const PrBadge = ({ result }) => {
    const { t } = useTranslation();
    return result.isPr ? <Badge label={t('results.pr')} tone="good" /> : null;
};

export default PrBadge;
