export const fetchMatrix = (api, teamId) => api.get(`/teams/${teamId}/matrix`);
