import { AxiosError } from 'axios';

/** Lets an axios instance call the in-memory API in place of the network. */
export const axiosAdapter = (api, clock) => async (config) => {
    if (api.offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    const [path, search] = config.url.split('?');
    const given = Object.entries(config.params ?? {}).filter(([, value]) => value != null);
    const { status, body } = api.handle({
        method: config.method,
        path,
        query: Object.fromEntries([...new URLSearchParams(search), ...given]),
        token: config.headers.get('Authorization')?.replace('Bearer ', ''),
        body: config.data ? JSON.parse(config.data) : undefined,
    });
    const headers = { date: new Date(clock()).toUTCString() };
    const response = { status, data: body ?? '', headers, config };
    if (!config.validateStatus || config.validateStatus(status)) return response;
    throw new AxiosError(
        `Request failed with status code ${status}`,
        AxiosError.ERR_BAD_REQUEST,
        config,
        {},
        response,
    );
};
