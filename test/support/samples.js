import { TODAY } from './testServer.js';

export const journalBodyOf = (text) => ({
    type: 'doc',
    content: [{ type: 'paragraph', content: [{ type: 'text', text }] }],
});

/** The required fields of each collection. */
export const SAMPLES = {
    'check-ins': { date: TODAY, kind: 'pre', sleep: 4, energy: 4, soreness: 3, mood: 5 },
    logs: { date: TODAY, type: 'training', minutes: 60, rpe: 5 },
    results: { date: TODAY, event: '100m', unit: 's', betterIs: 'lower', value: 11.2 },
    'journal-entries': { date: TODAY, body: journalBodyOf('Felt quick'), tags: ['speed'] },
    'timer-presets': { label: 'Squats', seconds: 180 },
    'rest-days': { date: TODAY },
    templates: { name: 'Acceleration', exercises: [{ name: 'Sled push', sets: 4, reps: '20 m' }] },
};

/** Starts `make(index)` that many times at once. */
export const atOnce = (count, make) =>
    Promise.all(Array.from({ length: count }, (_, index) => make(index)));
