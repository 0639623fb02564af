// A test server's log, kept in memory and held against everything private that reached the server.
import assert from 'node:assert/strict';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createLogger } from '@plimsoll/backend/config/logger.js';
import { routes } from '@plimsoll/backend/routes/index.js';

const ANSWERED = 'http.server.response.finish';
const PRIVATE_FIELD =
    /^(code|token|idToken|receipt|email|phone|displayName|notes?|reply|text|tags|fileName)$/;
const ROUTE_PATTERNS = new Set(routes.map(({ path }) => path));
// Anything shorter turns up by chance.
const SHORTEST_SECRET = 6;
const DEEPEST_FIELD = 50;

const wordsOf = (text) => text.match(/[\p{L}\p{N}]+/gu) ?? [];

const eachText = (value, visit, field = '', depth = 0) => {
    if (typeof value === 'string' || typeof value === 'number') visit(String(value), field);
    else if (value && depth < DEEPEST_FIELD) {
        for (const key of Object.keys(value).slice(0, 1000))
            eachText(value[key], visit, Array.isArray(value) ? field : key, depth + 1);
    }
};

export const createWatchedLog = () => {
    const [logged, secrets] = [new Set(), new Set()];
    const [failures, crashes] = [[], []];

    const write = (line) => {
        const { time: _time, pid: _pid, hostname: _host, ms: _ms, ...entry } = JSON.parse(line);
        if (entry.failure) failures.push(entry.failure);
        if (entry.status === 500) crashes.push({ ...entry, failure: failures.at(-1) });
        eachText(entry, (text) => {
            if (!ROUTE_PATTERNS.has(text)) logged.add(text.replace(/file:\S+/g, ''));
        });
    };

    const noteSecret = (text) => secrets.add(wordsOf(text.slice(0, 500)).slice(0, 8).join(' '));

    const leaks = () => {
        const words = [...logged].flatMap(wordsOf);
        const [known, whole] = [new Set(words), ` ${words.join(' ')} `];
        return [...secrets].filter(
            (secret) =>
                secret.length >= SHORTEST_SECRET &&
                secret.split(' ').every((word) => known.has(word)) &&
                whole.includes(` ${secret} `),
        );
    };

    return {
        logger: createLogger('debug', { write }),
        noteSecret,
        text: () => [...logged].join('\n'),
        /** The 500s so far, which a test that causes one takes off the record. */
        takeCrashes: () => crashes.splice(0),

        /** Notes what any client sends to this address, until the function it returns is called. */
        overhear: (url) => {
            const port = Number(new URL(url).port);
            const listener = ({ server, request: { headers, params, body } }) => {
                if (server.address()?.port !== port) return;
                const token = headers.authorization?.split(' ').at(-1);
                eachText({ token, params, body }, (text, field) => {
                    if (PRIVATE_FIELD.test(field)) noteSecret(text);
                });
            };
            subscribe(ANSWERED, listener);
            return () => unsubscribe(ANSWERED, listener);
        },

        assertClean: () => {
            assert.ok(crashes.length === 0, `Answered 500: ${JSON.stringify(crashes, null, 2)}`);
            const leaked = leaks();
            assert.ok(leaked.length === 0, `The server's log holds: ${leaked.join(', ')}`);
        },
    };
};
