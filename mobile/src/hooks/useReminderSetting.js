import { DEFAULT_REMINDER_TIME } from '@plimsoll/core';
import { useLocalValue } from './useSavedValue.js';

const NOT_YET_OFFERED = { isOn: null, time: DEFAULT_REMINDER_TIME };

/** The daily reminder on this device. `isOn` is null until the athlete has said yes or no. */
export const useReminderSetting = () => {
    const [setting, save] = useLocalValue('dailyReminder', NOT_YET_OFFERED);
    return { ...setting, change: (fields) => save({ ...setting, ...fields }) };
};
