export const fetchAlerts = (api) => api.get('/alerts');
