import { foldText } from './text.js';

/** "Pull-up", "pull up" and "PULLUP" are one exercise. */
export const exerciseKey = (name) => foldText(name).replace(/[\s-]/g, '');

/** Each exercise once, by its key. Of those that share a name, the first in the list is kept. */
export const distinctExercises = (exercises) => {
    const byKey = new Map();
    const spellings = new Set();
    for (const exercise of exercises) {
        // Years of logs repeat a few names, and folding one costs far more than looking it up.
        if (spellings.has(exercise.name)) continue;
        spellings.add(exercise.name);
        const key = exerciseKey(exercise.name);
        if (!byKey.has(key)) byKey.set(key, exercise);
    }
    return byKey;
};

/** Those of `distinctExercises` whose name holds what was typed; the ones that start so lead. */
export const suggestExercises = (distinct, typed) => {
    const wanted = exerciseKey(typed);
    const matches = [...distinct].filter(([key]) => key.includes(wanted));
    return [
        ...matches.filter(([key]) => key.startsWith(wanted)),
        ...matches.filter(([key]) => !key.startsWith(wanted)),
    ].map(([, exercise]) => exercise);
};
