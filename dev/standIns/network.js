import axios from 'axios';

/** A network with an airplane-mode switch. `dev` calls the dev server's own routes over it. */
export const createNetwork = (controls, serverUrl) => {
    const send = axios.getAdapter('xhr');
    const httpAdapter = (config) =>
        controls.getState().isAirplaneMode
            ? Promise.reject(new axios.AxiosError('Airplane mode', 'ERR_NETWORK', config))
            : send(config);
    const dev = axios.create({ baseURL: `${serverUrl}/dev`, adapter: httpAdapter });
    dev.interceptors.response.use(({ data }) => data);

    return {
        dev,
        httpAdapter,
        connectivity: {
            subscribe: (listener) =>
                controls.subscribe(({ isAirplaneMode }, before) => {
                    if (isAirplaneMode !== before.isAirplaneMode) listener(!isAirplaneMode);
                }),
        },
    };
};
