import { groupBy, PROFILE_RECORD_DAYS } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button.js';
import EmptyState from '../states/EmptyState.js';
import ActivityDay from './ActivityDay.js';

const DAYS_AT_FIRST = 7;

const daysOf = ({ checkIns, logs }) => {
    const [checkInsOn, logsOn] = [checkIns, logs].map((newestFirst) =>
        groupBy([...newestFirst].reverse(), ({ date }) => date),
    );
    return [...new Set([...checkInsOn.keys(), ...logsOn.keys()])]
        .sort()
        .reverse()
        .map((date) => ({
            date,
            checkIns: checkInsOn.get(date) ?? [],
            logs: logsOn.get(date) ?? [],
        }));
};

/** Recent check-ins, with their notes, and logs: the newest day first. */
const Activity = ({ athlete, onPickDay }) => {
    const { t } = useTranslation();
    const [shown, setShown] = useState(DAYS_AT_FIRST);
    const days = daysOf(athlete);
    if (days.length === 0) {
        return (
            <EmptyState
                icon="calendar-blank-outline"
                title={t('athleteProfile.noActivity.title', { days: PROFILE_RECORD_DAYS })}
                hint={t('athleteProfile.noActivity.hint')}
            />
        );
    }
    return (
        <>
            {days.slice(0, shown).map((day) => (
                <ActivityDay key={day.date} day={day} today={athlete.today} onPickDay={onPickDay} />
            ))}
            {days.length > shown && (
                <Button
                    variant="outline"
                    label={t('athleteProfile.showEarlier')}
                    onPress={() => setShown(PROFILE_RECORD_DAYS)}
                />
            )}
        </>
    );
};

export default Activity;
