import { readSpreadsheet } from '../index.js';

export const NOW = Date.UTC(2026, 11, 20, 12);
export const SEEDED = { seed: 20260316, numRuns: 200 };

export const member = (id, displayName, timeZone = 'Europe/Oslo') => ({
    id,
    displayName,
    timeZone,
});

export const TEAM = [
    member('maya', 'Maya Okafor'),
    member('tom', 'Tom Berg', 'America/Los_Angeles'),
    member('ase', 'Åse Bjørnstad'),
];

export const readOwn = (text, choices, self = TEAM[0]) =>
    readSpreadsheet({ text, choices, now: NOW, self });

export const readTeam = (text, choices, members = TEAM) =>
    readSpreadsheet({ text, choices, now: NOW, members });

/** A file with a date column, and a new day of March 2026 on each row. */
export const daily = (header, ...rows) =>
    [`date,${header}`, ...rows.map((row, index) => `2026-03-${10 + index},${row}`)].join('\n');

export const pluck = (items, field) => items.map((item) => item[field]);

export const pick = (items, ...fields) => items.map((item) => fields.map((field) => item[field]));

export const asked = ({ questions }) => pluck(questions, 'key');
