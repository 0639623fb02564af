export const fetchSignInMethods = (api) => api.get('/auth/methods');

export const requestCode = (api, address) => api.post('/auth/code', address);

export const openSession = (api, proof) => api.post('/auth/sign-in', proof);

export const closeSession = (api) => api.post('/auth/sign-out');

export const fetchWatchToken = (api) => api.post('/auth/watch-token');
