import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Papa from 'papaparse';

const readRows = async (path, columns) => {
    const { data, errors, meta } = Papa.parse(await readFile(path, 'utf8'), {
        header: true,
        dynamicTyping: (column) => column !== 'athlete',
        skipEmptyLines: 'greedy',
    });
    const missing = ['athlete', 'date', ...columns].find((column) => !meta.fields.includes(column));
    if (missing) throw new Error(`${path} has no column named ${missing}.`);
    if (data.length === 0) throw new Error(`${path} has no rows.`);
    if (errors.length > 0)
        throw new Error(`${path}, row ${errors[0].row + 1}: ${errors[0].message}`);
    return data;
};

/** A season's folder. Every row has an `athlete` and a `date`. */
export const readSeason = async (folder) => ({
    sessions: await readRows(join(folder, 'sessions.csv'), ['rpe', 'minutes']),
    wellness: await readRows(join(folder, 'wellness.csv'), [
        'sleep',
        'energy',
        'soreness',
        'mood',
        'hours_slept',
    ]),
    publishedAcwr: await readRows(join(folder, 'published-acwr.csv'), ['acwr']),
});

/** The text of the two files that a coach would import. */
export const readSeasonFiles = (folder) =>
    Promise.all(
        ['sessions.csv', 'wellness.csv'].map((name) => readFile(join(folder, name), 'utf8')),
    );
