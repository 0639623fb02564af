export const fetchCompetitions = (api, filter) => api.get('/competitions', filter);

export const fetchCompetition = (api, id) => api.get(`/competitions/${id}`);

export const storeCompetition = (api, id, fields) => api.put(`/competitions/${id}`, fields);

export const eraseCompetition = (api, id) => api.delete(`/competitions/${id}`);

export const storeEvent = (api, competitionId, id, fields) =>
    api.put(`/competitions/${competitionId}/events/${id}`, fields);

export const eraseEvent = (api, competitionId, id) =>
    api.delete(`/competitions/${competitionId}/events/${id}`);

export const fetchEntries = (api, from) => api.get('/entries', { from });
