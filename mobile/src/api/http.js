import axios from 'axios';

const TIMEOUT_MS = 15_000;

/** A failed call. `code` is the server's, or `unreachable` when the server itself didn't answer. */
export class ApiError extends Error {
    constructor({ status, data } = {}) {
        const fromServer = typeof data?.code === 'string';
        super(fromServer ? data.message : "The server can't be reached.");
        // A proxy's or a hotspot's own page is no refusal, unless it is about the request's size.
        Object.assign(
            this,
            fromServer ? data : { code: status === 413 ? 'too_large' : 'unreachable' },
        );
        this.isRefusal = this.code !== 'unreachable' && status < 500 && status !== 429;
    }
}

/**
 * The app's one axios instance. Returns `connect(token, signal)`, whose calls stay bound to that
 * sign-in: what one user queued can never go out under the next one's token.
 */
export const createHttp = ({ serverUrl, httpAdapter, awaitServerDate, onSignedOut }) => {
    const baseURL = `${serverUrl}/v1`;
    const http = axios.create({ baseURL, timeout: TIMEOUT_MS, adapter: httpAdapter });
    const authorization = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

    http.interceptors.request.use((config) => {
        config.headers.set(authorization(config.token));
        return config;
    });

    http.interceptors.response.use(
        ({ status, data, headers, config }) => {
            if (status !== 204 && typeof data !== 'object') throw new ApiError();
            config.onServerDate(headers.date);
            return data;
        },
        ({ response, config }) => {
            const error = new ApiError(response);
            if (error.code !== 'unreachable') config.onServerDate(response.headers.date);
            if (error.code === 'signed_out') onSignedOut(config.token);
            throw error;
        },
    );

    return (token, signal) => {
        const send = (config) =>
            http.request({ ...config, token, signal, onServerDate: awaitServerDate() });
        return {
            get: (url, params) => send({ method: 'get', url, params }),
            delete: (url, params, options) => send({ method: 'delete', url, params, ...options }),
            put: (url, data, options) => send({ method: 'put', url, data, ...options }),
            post: (url, data, options) => send({ method: 'post', url, data, ...options }),
            /** What the sharing service needs in order to download a file itself. */
            locate: (url, params) => ({
                url: http.getUri({ url, params }),
                headers: authorization(token),
            }),
        };
    };
};
