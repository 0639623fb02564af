import { useTranslation } from 'react-i18next';
import { useAction } from '../../src/hooks/useAction.js';
import { useNotificationPermission } from '../../src/hooks/useNotificationPermission.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import LinkButton from '../LinkButton.js';

/** Shows only while the system keeps notifications from the user, and leads to the way out. */
const PermissionCard = () => {
    const { t } = useTranslation();
    const { permission, ask, openSettings } = useNotificationPermission();
    const isDenied = permission === 'denied';
    const allow = useAction(isDenied ? openSettings : ask);
    if (!isDenied && permission !== 'undetermined') return null;

    const words = t(`settings.notifications.${permission}`, { returnObjects: true });
    return (
        <Card stripe={isDenied ? 'caution' : 'blue'}>
            <AppText variant="row">{words.title}</AppText>
            <AppText variant="detail">{words.hint}</AppText>
            <LinkButton label={words.action} onPress={allow.run} />
        </Card>
    );
};

export default PermissionCard;
