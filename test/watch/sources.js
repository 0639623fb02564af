import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const WATCH = join(ROOT, 'watch');

/** Every Swift file under the given folders of `watch/`, as sorted absolute paths. */
export const swiftFilesIn = (...folders) =>
    folders
        .map((folder) => join(WATCH, folder))
        .flatMap((path) => readdirSync(path, { recursive: true }).map((name) => join(path, name)))
        .filter((path) => path.endsWith('.swift'))
        .sort();
