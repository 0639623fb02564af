// A test server's log, kept in memory and held against everything private that reached the server.
import assert from 'node:assert/strict';
import { createLogger } from '@plimsoll/backend/config/logger.js';
import { routes } from '@plimsoll/backend/routes/index.js';
import { eachText, overhear } from './overhear.js';

const ROUTE_PATTERNS = new Set(routes.map(({ path }) => path));
// Anything shorter turns up by chance.
const SHORTEST_SECRET = 6;

const wordsOf = (text) => text.match(/[\p{L}\p{N}]+/gu) ?? [];

// A process can also print plain text.
const entryOf = (line) => (/^\{"level".*\}\s*$/.test(line) ? JSON.parse(line) : { line });

export const createWatchedLog = () => {
    const [logged, secrets] = [new Set(), new Set()];
    const [failures, crashes] = [[], []];

    const write = (line) => {
        const { time: _time, pid: _pid, hostname: _host, ms: _ms, ...entry } = entryOf(line);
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
        write,
        noteSecret,
        text: () => [...logged].join('\n'),
        /** The 500s so far, which a test that causes one takes off the record. */
        takeCrashes: () => crashes.splice(0),

        /** Notes what any client sends to this address, until the function it returns is called. */
        overhear: (url) => {
            const ownPort = Number(new URL(url).port);
            return overhear((text, port) => port === ownPort && noteSecret(text));
        },

        assertClean: () => {
            assert.ok(crashes.length === 0, `Answered 500: ${JSON.stringify(crashes, null, 2)}`);
            const leaked = leaks();
            assert.ok(leaked.length === 0, `The server's log holds: ${leaked.join(', ')}`);
        },
    };
};
