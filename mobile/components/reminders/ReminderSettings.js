import { useTranslation } from 'react-i18next';
import { useAction } from '../../src/hooks/useAction.js';
import { useNotificationPermission } from '../../src/hooks/useNotificationPermission.js';
import { useReminderSetting } from '../../src/hooks/useReminderSetting.js';
import Callout from '../Callout.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import SwitchRow from '../SwitchRow.js';
import ReminderTime from './ReminderTime.js';

/** A card of its own, for athletes. */
const ReminderSettings = () => {
    const { t } = useTranslation();
    const { isOn, change } = useReminderSetting();
    const { permission, isPunctual, ask, openAlarmSettings } = useNotificationPermission();
    const mayBeLate = isOn && permission === 'granted' && !isPunctual;
    const { run: handleChange } = useAction(async (isWanted) => {
        await change({ isOn: isWanted });
        if (isWanted) await ask();
    });

    return (
        <>
            <RowGroup>
                <SwitchRow
                    title={t('reminders.title')}
                    detail={t('reminders.hint')}
                    isOn={Boolean(isOn)}
                    onChange={handleChange}
                />
                {isOn && (
                    <ListRow
                        title={t('reminders.time')}
                        titleVariant="body"
                        trailing={<ReminderTime />}
                    />
                )}
            </RowGroup>
            {mayBeLate && (
                <Callout
                    icon="clock-alert-outline"
                    tone="caution"
                    text={t('reminders.mayBeLate')}
                    action={{ label: t('common.allow'), onPress: openAlarmSettings }}
                />
            )}
        </>
    );
};

export default ReminderSettings;
