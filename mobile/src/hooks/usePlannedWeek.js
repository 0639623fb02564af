import { plannedWeek } from '@plimsoll/core';
import { useMemo } from 'react';
import {
    adjustShare,
    cancelBatch,
    copyWeekBefore,
    fetchPlannedWeek,
    moveBatch,
    withdrawShare,
} from '../api/planning.js';
import { useServerAction } from './useAction.js';
import { useSnapshot } from './useSnapshot.js';

/** `days` are there once the snapshot has data. */
export const usePlannedWeek = (teamId, monday) => {
    const snapshot = useSnapshot(`week/${teamId}/${monday}`, (api) =>
        fetchPlannedWeek(api, teamId, monday),
    );
    const { data } = snapshot;
    return { snapshot, days: useMemo(() => data && plannedWeek(data, monday), [data, monday]) };
};

export const useMoveSession = (options) => useServerAction(moveBatch, options);

export const useCancelSession = (options) => useServerAction(cancelBatch, options);

export const useAdjustShare = (options) => useServerAction(adjustShare, options);

export const useWithdrawShare = (options) => useServerAction(withdrawShare, options);

export const useCopyWeek = (options) => useServerAction(copyWeekBefore, options);
