export const fetchTeams = (api) => api.get('/teams');

export const fetchRoster = (api, teamId) => api.get(`/teams/${teamId}/members`);

export const fetchMemberships = (api) => api.get('/memberships');
