import { PROFILE_RANGES } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RangeChoices from '../charts/RangeChoices.js';
import AthleteTrends from '../history/AthleteTrends.js';
import PaidGate from '../plans/PaidGate.js';
import EmptyState from '../states/EmptyState.js';

const ProfileTrends = ({ athlete, isStale, onPickDay }) => {
    const { t } = useTranslation();
    const [range, setRange] = useState(28);
    const { days, readiness, load } = athlete.trends;
    if (!load.some(Boolean) && readiness.every((score) => score === null)) {
        return (
            <EmptyState
                icon="chart-line"
                title={t('history.empty.title')}
                hint={t('athleteProfile.noTrends', { days: days.length })}
            />
        );
    }
    return (
        <>
            <RangeChoices ranges={PROFILE_RANGES} value={range} onChange={setRange} />
            <AthleteTrends
                overview={athlete}
                range={range}
                today={athlete.today}
                viewer="coach"
                onPickDay={onPickDay}
            />
            {!isStale && (
                <PaidGate isCompact feature={'acwr' in athlete ? 'analytics' : 'matrix'} />
            )}
        </>
    );
};

export default ProfileTrends;
