import { addDays } from '@plimsoll/core';

// The answer's `loads` don't depend on the effort, and the phone projects any effort from them.
const ANY_EFFORT = { plannedRpe: 1, plannedMinutes: 1 };

export const fetchPlannedWeek = (api, teamId, monday) =>
    api.get(`/teams/${teamId}/assignments`, { from: monday, to: addDays(monday, 6) });

export const fetchExpectedLoads = async (api, teamId, date) => {
    const { athletes } = await api.post('/impact', { teamId, date, ...ANY_EFFORT });
    return Object.fromEntries(athletes.map(({ id, loads }) => [id, loads]));
};

export const sendBatch = (api, batch) => api.post('/assignments', batch);

export const moveBatch = (api, id, date) => api.put(`/assignment-batches/${id}`, { date });

export const cancelBatch = (api, id) => api.delete(`/assignment-batches/${id}`);

export const adjustShare = (api, id, athleteId, own) =>
    api.put(`/assignment-batches/${id}/athletes/${athleteId}`, own ?? {});

export const withdrawShare = (api, id, athleteId) =>
    api.delete(`/assignment-batches/${id}/athletes/${athleteId}`);

export const copyWeekBefore = (api, teamId, date) =>
    api.post(`/teams/${teamId}/copy-week`, { date });
