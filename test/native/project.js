import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inMobile = (...parts) => path.join(ROOT, 'mobile', ...parts);

export const inPackages = (...parts) => path.join(ROOT, 'node_modules', ...parts);

export const readMobile = (...parts) => readFileSync(inMobile(...parts), 'utf8');

export const readMobileJson = (...parts) => JSON.parse(readMobile(...parts));

export const run = (command, args) =>
    promisify(execFile)(command, args, { cwd: inMobile(), maxBuffer: Infinity });

export const reactNative = (...args) =>
    run(process.execPath, [inPackages('react-native/cli.js'), ...args]);

export const withScratchFolder = async (use) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'plimsoll-native-'));
    try {
        return await use(folder);
    } finally {
        await rm(folder, { recursive: true });
    }
};
