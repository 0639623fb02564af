export const fetchAccount = (api) => api.get('/me');

export const updateAccount = (api, fields) => api.put('/me', fields);

export const eraseAccount = (api) => api.delete('/me');

export const locateAccountData = (api) => api.locate('/me/data');

export const storePushToken = (api, pushToken) => api.put('/push-tokens', pushToken);
