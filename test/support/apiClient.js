import assert from 'node:assert/strict';

/** Answers `{ status, headers, text }`. A request's `bytes` are sent as they are, in place of a `body`. */
export const sendRequest = async (url, token, { method, path, body, bytes, headers }) => {
    const response = await fetch(url + path, {
        method: method.toUpperCase(),
        headers: {
            'content-type': 'application/json',
            ...(token && { authorization: `Bearer ${token}` }),
            ...headers,
        },
        body: bytes ?? JSON.stringify(body),
    });
    // Not `text()`, which would drop a byte-order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    return { status: response.status, headers: response.headers, text };
};

/**
 * Calls the API with one token. `call` answers `{ status, body, headers }` whatever the status;
 * `get`, `put`, `post` and `delete` insist on success and answer the body.
 */
export const apiClient = (url, token) => {
    const call = async (method, path, body) => {
        const request = { method, path: `/v1${path}`, body };
        const { status, headers, text } = await sendRequest(url, token, request);
        return {
            status,
            headers,
            body: headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
        };
    };

    const succeeding = (method) => async (path, sent) => {
        const { status, body } = await call(method, path, sent);
        if (status >= 300)
            assert.fail(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
        return body;
    };

    return {
        token,
        call,
        get: succeeding('get'),
        put: succeeding('put'),
        post: succeeding('post'),
        delete: succeeding('delete'),
    };
};
