export const fetchBrief = (api, teamId) => api.get(`/teams/${teamId}/brief`);

export const sendReminders = (api, teamId) => api.post(`/teams/${teamId}/reminders`);

export const markAllSeen = (api, teamId, checkIns) =>
    api.post(`/teams/${teamId}/seen`, { checkIns });

export const fetchRecentCheckIns = (api, athleteId) => api.get(`/athletes/${athleteId}/check-ins`);

export const fetchResponses = (api, athleteId, month) =>
    api.get(`/athletes/${athleteId}/responses`, { month });

export const saveResponse = (api, athleteId, checkInId, response) =>
    api.put(`/athletes/${athleteId}/responses/${checkInId}`, response);

export const fetchReplies = (api) => api.get('/replies');
