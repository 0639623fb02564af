export const fetchTeams = (api) => api.get('/teams');

export const storeTeam = (api, { id, name }) => api.put(`/teams/${id}`, { name });

export const eraseTeam = (api, teamId) => api.delete(`/teams/${teamId}`);

export const replaceInviteCode = (api, teamId) => api.post(`/teams/${teamId}/invite-code`);

export const fetchRoster = (api, teamId) => api.get(`/teams/${teamId}/members`);

export const updateMember = (api, { teamId, athleteId, ...change }) =>
    api.put(`/teams/${teamId}/members/${athleteId}`, change);

export const fetchInvite = (api, code) => api.get(`/invites/${encodeURIComponent(code)}`);

export const joinByCode = (api, code) => api.post('/join', { code });

export const fetchMemberships = (api) => api.get('/memberships');
