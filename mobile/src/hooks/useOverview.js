import { overviewOn } from '@plimsoll/core';
import { useMemo } from 'react';
import { useAssignments } from './useRecords.js';

export const OVERVIEW_COLLECTIONS = ['check-ins', 'logs', 'rest-days', 'assignments'];

/** The athlete's own overview: every part, computed on the device. */
export const useOverview = (history, date, dayCount) => {
    const assignments = useAssignments();
    return useMemo(
        () => overviewOn(history, date, { dayCount, withWorkload: true, assignments }),
        [history, date, dayCount, assignments],
    );
};
