import { useTranslation } from 'react-i18next';
import Badge from '../Badge.js';

/** Marks a team, member or template that a downgrade left above the plan's limit. */
const ReadOnlyBadge = () => {
    const { t } = useTranslation();
    return <Badge label={t('plans.readOnly.badge')} tone="soft" />;
};

export default ReadOnlyBadge;
