import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { TEST_LOGINS } from './demo/logins.js';
import { PHONE_SERVER_PORT } from './phone/port.js';
import { launchDevServer } from './server/launch.js';

const pathOf = (relative) => fileURLToPath(import.meta.resolve(relative));

const { url } = await launchDevServer(PHONE_SERVER_PORT);
console.log(`Sign in as one of these, and read the code in the mailbox at ${url}`);
for (const { email, about } of TEST_LOGINS) console.log(`  ${email}  ${about}`);

const metro = [
    pathOf('react-native/cli.js'),
    'start',
    '--host',
    '127.0.0.1',
    '--config',
    pathOf('./phone/metro.config.cjs'),
];
spawn(process.execPath, metro, { cwd: pathOf('../mobile'), stdio: 'inherit' }).on(
    'exit',
    process.exit,
);
