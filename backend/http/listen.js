import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';

const GRACE_MS = 10_000;
// Longer than a proxy's usual 60 s, or it would reuse a connection just as it closes.
const KEEP_ALIVE_MS = 65_000;

/** `close` lets the requests under way finish, for a while. */
export const listen = async (app, { host, port }) => {
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
    await once(server, 'listening').catch((error) => {
        throw new Error(`Can't listen on HOST ${host} and PORT ${port}: ${error.code}.`);
    });
    return {
        url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`,
        close: async () => {
            const sweep = setInterval(() => server.closeIdleConnections(), 50);
            const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
            await once(server.close(), 'close');
            clearInterval(sweep);
            clearTimeout(deadline);
        },
    };
};
