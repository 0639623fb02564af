export const fetchPlan = (api) => api.get('/plan');

export const sendReceipt = (api, receipt) => api.post('/plan/purchases', { receipt });
