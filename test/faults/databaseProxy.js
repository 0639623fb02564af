import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const addressOf = (url) => {
    const host = url.searchParams.get('host') ?? url.hostname;
    const port = Number(url.port || process.env.PGPORT || 5432);
    return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
};

/** A way to the test's own database through loopback, which can be cut and mended. */
export const startDatabaseProxy = async (databaseUrl) => {
    const url = new URL(databaseUrl);
    const address = addressOf(url);
    const clients = new Set();
    let isCut = false;

    const proxy = createServer({ noDelay: true }, (client) => {
        if (isCut) return client.resetAndDestroy();
        clients.add(client);
        return pipeline(client, connect(address), client, () => clients.delete(client));
    }).listen(0, '127.0.0.1');
    await once(proxy, 'listening');
    url.host = `127.0.0.1:${proxy.address().port}`;
    url.searchParams.delete('host');

    return {
        url: url.href,
        cut: () => {
            isCut = true;
            for (const client of clients) client.destroy();
        },
        /** The connections that are open stay open, and reach nothing. New ones work. */
        strand: () => {
            for (const client of clients) client.unpipe().resume();
        },
        mend: () => {
            isCut = false;
        },
        close: () => proxy.close(),
    };
};
