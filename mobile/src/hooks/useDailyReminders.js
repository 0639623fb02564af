import { addDays, comingReminders, dayRange, REMINDER_DAYS } from '@plimsoll/core';
import { useDeferredValue, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../context/appContexts.js';
import { useForeground } from './useForeground.js';
import { useNotificationPermission } from './useNotificationPermission.js';
import { useRecords } from './useRecords.js';
import { useReminderSetting } from './useReminderSetting.js';
import { useToday } from './useToday.js';

const idOf = (date) => `daily-reminder-${date}`;

// What an earlier run of the app may have left scheduled, or showing.
const unknownAround = (today) =>
    new Map(
        dayRange(addDays(today, -REMINDER_DAYS), addDays(today, REMINDER_DAYS)).map((date) => [
            date,
            null,
        ]),
    );

/** Keeps one dated notification for each coming day whose check-in is still to do. */
export const useDailyReminders = () => {
    const { t } = useTranslation();
    const { notifications } = useServices();
    const { session } = useStores();
    const { isOn, time } = useReminderSetting();
    const { permission, isPunctual } = useNotificationPermission();
    // Deferred, so that a saved check-in reaches the screen first.
    const checkIns = useDeferredValue(useRecords('check-ins'));
    const today = useToday();
    const held = useRef(null);

    const hold = (reminders) => {
        const before = held.current ?? unknownAround(today);
        held.current = new Map(reminders.map(({ date, at }) => [date, at]));
        const spent = [...before.keys()].filter((date) => !held.current.has(date));
        const wording = t('reminders.message', { returnObjects: true });
        const schedule = ({ date, at }) =>
            notifications.schedule(
                { id: idOf(date), ...wording, data: { type: 'dailyReminder' } },
                at,
            );
        Promise.all([
            spent.length > 0 && notifications.cancel(spent.map(idOf)),
            ...reminders.filter(({ date, at }) => before.get(date) !== at).map(schedule),
        ]).catch(() => {
            // All are set again the next time that the app comes to the front.
            held.current = null;
        });
    };

    // Notifications go by the device's own clock, even where that is wrong.
    const update = () => hold(isOn ? comingReminders(checkIns, time, Date.now()) : []);
    const handleChange = useEffectEvent(update);

    // Android also unmounts an app that is merely closed, whose reminders must stay.
    const handleUnmount = useEffectEvent(() => {
        if (!session.store.getState().user?.roles.includes('athlete')) hold([]);
    });

    // The system drops, or delays, what was set before the user allowed it.
    useEffect(() => {
        held.current = null;
    }, [permission, isPunctual]);
    useEffect(() => {
        if (permission) handleChange();
    }, [permission, isPunctual, isOn, time, checkIns, today]);
    useEffect(() => () => handleUnmount(), []);
    useForeground(update);
};
