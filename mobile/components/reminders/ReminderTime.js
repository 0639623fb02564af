import { timeOnDevice } from '@plimsoll/core';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useReminderSetting } from '../../src/hooks/useReminderSetting.js';
import { formatDate } from '../../src/i18n/format.js';
import Chip from '../Chip.js';

// The picker wants a date too. On a day when the clocks change, some times don't exist.
const ORDINARY_DAY = '2001-01-10';

export const formatClockTime = (time) => formatDate(timeOnDevice(ORDINARY_DAY, time), 'time');

const ReminderTime = ({ isFilling }) => {
    const { t } = useTranslation();
    const { DatePicker } = useServices();
    const { time, change } = useReminderSetting();
    const [isPicking, setPicking] = useState(false);
    const { run: handleConfirm } = useAction((picked) => {
        setPicking(false);
        return change({ time: moment(picked).format(moment.HTML5_FMT.TIME) });
    });

    return (
        <>
            <Chip
                icon="clock-outline"
                label={formatClockTime(time)}
                aria-label={t('reminders.changeTime', { time: formatClockTime(time) })}
                isFilling={isFilling}
                onPress={() => setPicking(true)}
            />
            <DatePicker
                isVisible={isPicking}
                mode="time"
                date={new Date(timeOnDevice(ORDINARY_DAY, time))}
                onConfirm={handleConfirm}
                onCancel={() => setPicking(false)}
            />
        </>
    );
};

export default ReminderTime;
