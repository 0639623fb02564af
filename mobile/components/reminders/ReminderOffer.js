import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useNotificationPermission } from '../../src/hooks/useNotificationPermission.js';
import { useReminderSetting } from '../../src/hooks/useReminderSetting.js';
import Chip from '../Chip.js';
import AskCard from '../home/AskCard.js';
import ReminderTime, { formatClockTime } from './ReminderTime.js';

const ReminderOffer = () => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const { time, change } = useReminderSetting();
    const { ask } = useNotificationPermission();
    const decline = useAction(() => change({ isOn: false }));
    const accept = useAction(async () => {
        const permission = await ask();
        await change({ isOn: true });
        if (permission === 'granted')
            notify(t('reminders.offer.done', { time: formatClockTime(time) }));
        else notify(t('reminders.offer.blocked'), 'caution');
    });

    return (
        <AskCard
            title={t('reminders.offer.title')}
            hint={t('reminders.hint')}
            decline={{ label: t('reminders.offer.decline'), onPress: decline.run }}
        >
            <ReminderTime isFilling />
            <Chip
                isFilling
                isChosen
                icon="bell-outline"
                label={t('reminders.offer.accept')}
                onPress={accept.run}
            />
        </AskCard>
    );
};

export default ReminderOffer;
