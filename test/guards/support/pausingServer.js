import { after } from 'node:test';
import { connectDatabase } from '@plimsoll/backend/database/connect.js';
import { createApp } from '@plimsoll/backend/http/app.js';
import { listen } from '@plimsoll/backend/http/listen.js';

// Waiting before one of these is the same as waiting before the statement next to it.
const UNEVENTFUL = /^(begin|rollback)$/;

/** A second server on a test server's database, which can hold a request up between two statements. */
export const startPausingServer = async ({ context, databaseUrl }) => {
    const { pool, ...database } = connectDatabase(databaseUrl, { max: 1, log: context.log });
    let pause = null;

    pool.on('connect', (client) => {
        const query = client.query.bind(client);
        client.query = async (statement, ...rest) => {
            if (pause && !UNEVENTFUL.test(statement.text ?? statement) && pause.statements-- === 0)
                await pause.until(client.processID);
            return query(statement, ...rest);
        };
    });
    const app = createApp({ ...context, ...database });
    const { url, close } = await listen(app, { host: '127.0.0.1', port: 0 });
    after(() => close().then(() => pool.end()));

    return {
        url,
        /** After that many statements, waits for `until(the connection's process id)`. */
        pauseAfter: (statements, until) => {
            pause = { statements, until };
        },
    };
};
