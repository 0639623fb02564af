/**
 * Replays a season through the HTTP API into a scratch database, and runs every file in checks/.
 * A check takes `{ server, season, files, coach, team, athletes }`, the last a Map from name to API
 * client, and returns `{ summary, problems }`: a line to print, and one for each disagreement.
 */
import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { startTestServer } from '../support/testServer.js';
import { loadSeason } from './loadSeason.js';
import { readSeason, readSeasonFiles } from './readSeason.js';

const CHECKS = new URL('./checks/', import.meta.url);
const PROBLEMS_SHOWN = 10;

const replay = async (folder) => {
    if (!folder) throw new Error('Usage: npm run replay -- DIR');
    // npm runs scripts in the project's root, wherever the command was typed.
    const path = resolve(process.env.INIT_CWD ?? '', folder);
    const [season, files] = [await readSeason(path), await readSeasonFiles(path)];
    const server = await startTestServer({ clock: Date.now });
    try {
        const club = await loadSeason(server, season);
        for (const file of await readdir(CHECKS)) {
            const { default: check } = await import(new URL(file, CHECKS));
            const { summary, problems } = await check({ server, season, files, ...club });
            console.log([summary, ...problems.slice(0, PROBLEMS_SHOWN)].join('\n  '));
            if (problems.length > 0) process.exitCode = 1;
        }
    } finally {
        await server.stop();
    }
};

await replay(process.argv[2]).catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
