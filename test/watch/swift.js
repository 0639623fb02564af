import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { probeFor, publicTypesIn } from './packageUses.js';
import { swiftFilesIn, WATCH } from './sources.js';

const PACKAGE = join(WATCH, 'PlimsollKit');
const VIEWS = swiftFilesIn('App', 'Complication', 'Shared');
const SOURCES = swiftFilesIn('PlimsollKit/Sources');

// Debian's Observation library names a symbol that the Swift runtime doesn't export.
const LINKING = process.platform === 'linux' ? ['-Xlinker', '--allow-shlib-undefined'] : [];

const read = (path) => readFileSync(path, 'utf8');

const run = async (command, args, env) => {
    const options = { cwd: PACKAGE, stdio: 'inherit', env: { ...process.env, ...env } };
    const [code] = await once(spawn(command, args, options), 'exit').catch((cause) => {
        throw new Error(`Could not start ${command}. Is Swift 6 on the PATH?`, { cause });
    });
    if (code !== 0) throw new Error(`${command} ${args[0]} failed.`);
};

export const lintSwift = () =>
    run('swift', ['format', 'lint', '--strict', ...VIEWS, ...SOURCES, ...swiftFilesIn('PlimsollKit/Tests')]);

export const buildPackage = () => run('swift', ['build', '--build-tests', '--jobs', '2', ...LINKING]);

export const testPackage = (env) => run('swift', ['test', '--skip-build'], env);

export const checkViews = async () => {
    await run('swiftc', ['-parse', '-parse-as-library', ...VIEWS]);
    const views = VIEWS.map((path) => ({ name: basename(path, '.swift'), source: read(path) }));
    const probe = join(PACKAGE, '.build/PackageUses.swift');
    writeFileSync(probe, probeFor(views, SOURCES.map(read).flatMap(publicTypesIn)));
    await run('swiftc', ['-typecheck', '-suppress-warnings', '-I', '.build/debug/Modules', probe]);
};
