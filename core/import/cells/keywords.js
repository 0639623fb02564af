import { BODY_AREAS, BODY_SIDES } from '../../pain.js';
import { CHECK_IN_KINDS } from '../../readiness.js';
import { toWords } from './text.js';

const keywordParser = (values, synonyms = {}) => {
    const meanings = new Map(
        values.flatMap((value) =>
            [value, ...(synonyms[value] ?? [])].map((word) => [String(word), value]),
        ),
    );
    return (cell) => meanings.get(toWords(cell)) ?? null;
};

const around = (words) =>
    words.flatMap((word) => [
        word,
        ...['workout', 'training', 'session'].map((it) => `${word} ${it}`),
    ]);

export const parseKind = keywordParser(CHECK_IN_KINDS, {
    daily: ['morning'],
    pre: around(['pre', 'before']),
    post: around(['post', 'after']),
});

export const parseYesNo = keywordParser([true, false], {
    true: ['yes', 'y', '1', 'x', 'ill', 'sick', 'ja', 'oui', 'si'],
    false: ['no', 'n', '0', 'none', 'nei', 'nein', 'non'],
});

export const parsePainArea = keywordParser(BODY_AREAS, {
    back: ['lower back', 'upper back'],
    quad: ['quads', 'quadriceps'],
    hamstring: ['hamstrings'],
    calf: ['calves'],
    foot: ['feet'],
});

export const parsePainSide = keywordParser(BODY_SIDES, { left: ['l'], right: ['r'] });
