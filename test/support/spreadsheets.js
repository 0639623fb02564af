import { randomUUID } from 'node:crypto';
import { isLive } from '@plimsoll/core';
import Papa from 'papaparse';
import { TODAY } from './testServer.js';

const fileWith =
    (header) =>
    (...rows) =>
        [header, ...rows].join('\n');

export const sessionsFile = fileWith('Athlete,Date,Minutes,RPE');

export const wellnessFile = fileWith(
    'Athlete,Date,Sleep,Energy,Soreness (5 = none),Mood,Kind,Ill,Notes',
);

/** Imports under a new id, and answers the counts, that id and a way to undo it. */
export const importFile = async (person, text, { id = randomUUID(), team, ...more } = {}) => ({
    id,
    counts: await person.put(`/imports/${id}`, { text, teamId: team?.id, ...more }),
    undo: async () => (await person.delete(`/imports/${id}`)).removed,
});

export const exportPath = (team, kind, from = '1950-01-01', to = TODAY) =>
    `/teams/${team.id}/export?kind=${kind}&from=${from}&to=${to}`;

export const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

/** In the app, answers "Choose a CSV file" with this text. */
export const chooseFile = async (phone, text, name = 'season.csv') => {
    const [chooser] = await Promise.all([
        phone.page.waitForEvent('filechooser'),
        phone.tap('Choose a CSV file'),
    ]);
    await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
};

/** Oldest first. */
export const liveRecords = async (person, collection) =>
    (await person.get(`/${collection}`)).items
        .filter(isLive)
        .sort((a, b) => a.date.localeCompare(b.date));
