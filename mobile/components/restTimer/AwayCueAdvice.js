import { useTranslation } from 'react-i18next';
import { useAction } from '../../src/hooks/useAction.js';
import { useNotificationPermission } from '../../src/hooks/useNotificationPermission.js';
import Callout from '../Callout.js';

/** Names what would keep a cue from reaching a locked phone on time, and offers the way to fix it. */
const AwayCueAdvice = () => {
    const { t } = useTranslation();
    const { permission, isPunctual, ask, openSettings, openAlarmSettings } =
        useNotificationPermission();
    const obstacle = permission === 'granted' && !isPunctual ? 'late' : permission;
    const remedy = { undetermined: ask, denied: openSettings, late: openAlarmSettings }[obstacle];
    const { run } = useAction(remedy);
    if (!remedy) return null;
    return (
        <Callout
            icon="bell-outline"
            tone={obstacle === 'undetermined' ? 'blue' : 'caution'}
            text={t(`restTimer.away.${obstacle}.text`)}
            action={{ label: t(`restTimer.away.${obstacle}.action`), onPress: run }}
        />
    );
};

export default AwayCueAdvice;
