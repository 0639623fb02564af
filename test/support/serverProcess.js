import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './waitUntil.js';

/** A child's file descriptor that is piped to the test, apart from its output. */
export const SPARE_PIPE = 3;

/** Runs a file of backend/ with these settings and no others. `ended` gives its exit code. */
export const spawnBackend = (file, settings, args = []) => {
    const path = fileURLToPath(import.meta.resolve(`@plimsoll/backend/${file}`));
    const forPostgres = Object.entries(process.env).filter(([name]) =>
        /^(PG|HOME$|USER$)/.test(name),
    );
    const child = spawn(process.execPath, [path, ...args], {
        env: { ...Object.fromEntries(forPostgres), ...settings },
        stdio: Array(SPARE_PIPE + 1).fill('pipe'),
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
        stream.setEncoding('utf8').on('data', (text) => (output += text));
    return { child, output: () => output, ended: once(child, 'close').then(([code]) => code) };
};

/** What the production server needs, to run on a test's database and SMTP listener. */
export const settingsFor = ({ databaseUrl, smtp }) => ({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Plimsoll <plimsoll@example.com>',
    PORT: '0',
});

/** Tests use `startWatchedProcess`, which checks the log. `stop` and `kill` give the exit code. */
export const startServerProcess = async (settings) => {
    const { child, output, ended } = spawnBackend('server.js', settings);
    const url = await waitUntil(() => {
        if (child.exitCode !== null) throw new Error(`The server didn't start: ${output()}`);
        return /"url":"(.+?)"/.exec(output())?.[1];
    });
    const endBy = (signal) => () => {
        child.kill(signal);
        return ended;
    };
    const sparePipe = child.stdio[SPARE_PIPE];
    return { url, output, sparePipe, stop: endBy('SIGTERM'), kill: endBy('SIGKILL') };
};
