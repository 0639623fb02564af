import { addDays, LIMITS } from '@plimsoll/core';
import { useState } from 'react';
import {
    eraseCompetition,
    eraseEvent,
    fetchCompetition,
    fetchCompetitions,
    storeCompetition,
    storeEvent,
} from '../api/competitions.js';
import { useWorkspace } from '../context/appContexts.js';
import { useAction } from './useAction.js';
import { usePlan } from './usePlan.js';
import { useSnapshot } from './useSnapshot.js';
import { useToday } from './useToday.js';

export const competitionKey = (id) => `competition/${id}`;

export const useCompetitions = (teamId) => {
    const [wantsAll, setWantsAll] = useState(false);
    const latest = useSnapshot(`competitions/${teamId}`, (api) =>
        fetchCompetitions(api, { teamId }),
    );
    const all = useSnapshot(wantsAll && `competitions/${teamId}/all`, (api) =>
        fetchCompetitions(api, { teamId, limit: LIMITS.pageSize }),
    );
    if (all.data) return { snapshot: all };
    return { snapshot: latest, earlier: { isBusy: wantsAll, onPress: () => setWantsAll(true) } };
};

/** Those of all the coach's teams, from yesterday to as far ahead as a snapshot is kept. */
export const useNearCompetitions = () => {
    const today = useToday();
    const key = usePlan().has('competitions') && 'competitions/near';
    const span = { from: addDays(today, -1), to: addDays(today, 7) };
    return useSnapshot(key, (api) => fetchCompetitions(api, span)).data?.items ?? [];
};

export const useCompetition = (id) =>
    useSnapshot(id && competitionKey(id), (api) => fetchCompetition(api, id));

// The answer is the whole competition, so the screen beneath is right before it shows again.
const useCompetitionChange = (store, options) => {
    const { api, snapshots } = useWorkspace();
    return useAction(
        async (id, ...values) =>
            snapshots.patch(competitionKey(id), await store(api, id, ...values)),
        options,
    );
};

export const useSaveCompetition = (options) => useCompetitionChange(storeCompetition, options);

export const useSaveEvent = (options) => useCompetitionChange(storeEvent, options);

export const useDeleteEvent = (options) => useCompetitionChange(eraseEvent, options);

// No refresh: it would put "not found" on the screens that are sliding away.
export const useDeleteCompetition = (options) => {
    const { api } = useWorkspace();
    return useAction((id) => eraseCompetition(api, id), options);
};
