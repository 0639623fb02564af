import { useTranslation } from 'react-i18next';
import Badge from './Badge.js';

const PendingBadge = ({ record }) => {
    const { t } = useTranslation();
    return record.pending ? <Badge label={t('common.pending')} tone="soft" /> : null;
};

export default PendingBadge;
