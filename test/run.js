// `npm test [-- WORD…]` runs every test, or those whose path holds one of the words.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '@plimsoll/dev/postgres.js';
import { findChromium } from './support/chromium.js';

// Each file has a server of its own, and PostgreSQL allows 100 connections by default.
const MOST_FILES_AT_ONCE = 4;

const words = process.argv.slice(2);

const testsIn = (...folders) =>
    folders
        .flatMap((folder) =>
            readdirSync(folder, { recursive: true }).map((path) => join(folder, path)),
        )
        .filter((path) => path.endsWith('.test.js') && !path.includes('node_modules'))
        .filter((path) => words.length === 0 || words.some((word) => path.includes(word)));

const suites = [
    {
        command: [
            createRequire(import.meta.url).resolve('jest/bin/jest'),
            '--config=mobile/jest.config.cjs',
            '--runTestsByPath',
        ],
        files: testsIn('mobile'),
    },
    {
        command: [
            '--test',
            '--test-reporter=spec',
            `--test-concurrency=${Math.min(MOST_FILES_AT_ONCE, availableParallelism())}`,
        ],
        files: testsIn('core', 'backend', 'dev', 'test'),
    },
].filter(({ files }) => files.length > 0);

try {
    if (suites.length === 0) throw new Error(`No test's path holds ${words.join(' or ')}.`);
    findChromium();
    await (await createScratchDatabase()).drop();
} catch (error) {
    console.error(error.message);
    process.exit(1);
}

for (const { command, files } of suites) {
    const { status } = spawnSync(process.execPath, [...command, ...files], { stdio: 'inherit' });
    if (status !== 0) process.exitCode = 1;
}
