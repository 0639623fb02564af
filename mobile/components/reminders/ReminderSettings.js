import { useTranslation } from 'react-i18next';
import { useAction } from '../../src/hooks/useAction.js';
import { useNotificationPermission } from '../../src/hooks/useNotificationPermission.js';
import { useReminderSetting } from '../../src/hooks/useReminderSetting.js';
import Callout from '../Callout.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import SwitchRow from '../SwitchRow.js';
import ReminderTime from './ReminderTime.js';

const obstacleIn = ({ permission, isPunctual, ask, openSettings, openAlarmSettings }) => {
    if (permission === 'denied') return { name: 'blocked', remove: openSettings };
    if (permission === 'undetermined') return { name: 'blocked', remove: ask };
    return isPunctual ? null : { name: 'mayBeLate', remove: openAlarmSettings };
};

/** A card of its own, for athletes. */
const ReminderSettings = () => {
    const { t } = useTranslation();
    const { isOn, change } = useReminderSetting();
    const system = useNotificationPermission();
    const obstacle = isOn && obstacleIn(system);
    const { run: handleChange } = useAction(async (isWanted) => {
        await change({ isOn: isWanted });
        if (isWanted) await system.ask();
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
            {obstacle && (
                <Callout
                    icon="bell-off-outline"
                    tone="caution"
                    text={t(`reminders.${obstacle.name}`)}
                    action={{ label: t('reminders.allow'), onPress: obstacle.remove }}
                />
            )}
        </>
    );
};

export default ReminderSettings;
