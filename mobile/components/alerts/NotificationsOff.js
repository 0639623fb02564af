import { useTranslation } from 'react-i18next';
import { useMe } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useNotificationPermission } from '../../src/hooks/useNotificationPermission.js';
import Callout from '../Callout.js';

/** For a coach who wants to be notified of alerts, on a device that doesn't allow it. */
const NotificationsOff = () => {
    const { t } = useTranslation();
    const isWanted = useMe().notifications.alerts !== false;
    const { permission, ask, openSettings } = useNotificationPermission();
    const remedy = { undetermined: ask, denied: openSettings }[permission];
    const { run } = useAction(remedy);
    if (!isWanted || !remedy) return null;
    return (
        <Callout
            icon="bell-off-outline"
            tone="caution"
            text={t('alerts.blocked')}
            action={{ label: t('common.allow'), onPress: run }}
        />
    );
};

export default NotificationsOff;
