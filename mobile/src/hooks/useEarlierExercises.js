import { distinctExercises, exerciseKey, exerciseLogsBefore } from '@plimsoll/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatPrescription, joinDetails } from '../i18n/format.js';
import { useRecords } from './useRecords.js';

const NO_BREAK_SPACE = '\u00a0';

/**
 * What the athlete did before the session on `date`; give its `log` if it has one. `earlier` has
 * each exercise as it was last done, and `lastTime(name)` puts that in words.
 */
export const useEarlierExercises = ({ log, date, today }) => {
    const { t } = useTranslation();
    const logs = useRecords('logs');
    const { before, latest, earlier } = useMemo(() => {
        const found = exerciseLogsBefore(logs, { ...log, date });
        const distinct = distinctExercises(found.flatMap(({ exercises }) => exercises));
        return { before: found, latest: distinct, earlier: [...distinct.values()] };
    }, [logs, log, date]);

    const lastTime = (name) => {
        const last = latest.get(exerciseKey(name));
        if (!last) return null;
        const prescription = formatPrescription({ ...last, restSec: null });
        const session = before.find(({ exercises }) => exercises.includes(last));
        const day = formatDay(session.date, today).replaceAll(' ', NO_BREAK_SPACE);
        return t('exercises.lastTime', { done: joinDetails(prescription, day) });
    };
    return { earlier, lastLog: before[0], lastTime };
};
