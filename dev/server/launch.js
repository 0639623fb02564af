import { refreshDemoClub } from '../demo/seed.js';
import { ensureDevDatabase } from '../postgres.js';
import { startDevServer } from './devServer.js';

/** Starts the dev server on the dev database, with the demo club, or says why it can't and exits. */
export const launchDevServer = async (port) => {
    try {
        const server = await startDevServer({
            databaseUrl: await ensureDevDatabase(),
            port,
        });
        console.log(
            await refreshDemoClub(server, new Intl.DateTimeFormat().resolvedOptions().timeZone),
        );
        return server;
    } catch (error) {
        console.error(error.message);
        return process.exit(1);
    }
};
