import { createInterface } from 'node:readline';
import { settingsFor, startServerProcess } from './serverProcess.js';
import { createWatchedLog } from './watchedLog.js';

/**
 * The production server as a process of its own, on a test's `databaseUrl` and `smtp`. `stop` and
 * `kill` fail if it answered 500, or printed anything private.
 */
export const startWatchedProcess = async (host, settings) => {
    const running = await startServerProcess({
        ...settingsFor(host),
        // Several tests' servers share one PostgreSQL.
        DATABASE_CONNECTIONS: '4',
        LOG_LEVEL: 'debug',
        NODE_OPTIONS: `--import=${import.meta.resolve('./reportOverheard.js')}`,
        ...settings,
    });
    const log = createWatchedLog();
    createInterface(running.sparePipe).on('line', (line) => log.noteSecret(JSON.parse(line)));

    const checked = (end) => async () => {
        const exitCode = await end();
        running.output().split('\n').forEach(log.write);
        log.assertClean();
        return exitCode;
    };
    return { ...running, stop: checked(running.stop), kill: checked(running.kill) };
};
