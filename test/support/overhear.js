import { subscribe, unsubscribe } from 'node:diagnostics_channel';

const ANSWERED = 'http.server.response.finish';
const PRIVATE_FIELD =
    /^(code|token|idToken|receipt|email|phone|displayName|notes?|reply|text|tags|fileName)$/;
const DEEPEST_FIELD = 50;

export const eachText = (value, visit, field = '', depth = 0) => {
    if (typeof value === 'string' || typeof value === 'number') visit(String(value), field);
    else if (value && depth < DEEPEST_FIELD) {
        for (const key of Object.keys(value).slice(0, 1000))
            eachText(value[key], visit, Array.isArray(value) ? field : key, depth + 1);
    }
};

/**
 * Calls `hear(text, port)` with everything private that a server in this process is sent, until the
 * function it returns is called.
 */
export const overhear = (hear) => {
    const listener = ({ server, request: { headers, params, body } }) => {
        const token = headers.authorization?.split(' ').at(-1);
        const port = server.address()?.port;
        eachText({ token, params, body }, (text, field) => {
            if (PRIVATE_FIELD.test(field)) hear(text, port);
        });
    };
    subscribe(ANSWERED, listener);
    return () => unsubscribe(ANSWERED, listener);
};
