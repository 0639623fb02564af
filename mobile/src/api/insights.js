export const fetchAthlete = (api, athleteId, date) => api.get(`/athletes/${athleteId}`, { date });

export const fetchAnalytics = (api, teamId, days) =>
    api.get(`/teams/${teamId}/analytics`, { days });
