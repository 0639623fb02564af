import { toneOf } from '../cells/tone.js';
import { endsOf, OUR_SCALE } from './scales.js';

const HIGHEST = 'Highest is best';
const LOWEST = 'Lowest is best';

const LEGEND_IN_TITLE = /\b[15] ?(?:=|is\b)|\b(?:lower|higher) is\b/i;
const SUBJECT =
    /\b(?:(fatig\w+|tired\w*|mudigkeit|stress\w*|disturb\w+|problems?|trouble|difficult\w*|poor\w*|bad\w*|low|lack)|energ\w+|fresh\w*)\b/;

/** Whether more of the column's subject is worse, so that forms number it either way. */
export const isSymptom = ({ field, column }) => {
    const beforeLegend = column.words.replace(/\b((?:sleep|mood)\D*)\d.*/, '$1');
    return field === 'soreness' || Boolean(SUBJECT.exec(beforeLegend)?.[1]);
};

// 1 for each label that says high is best, -1 for low. Labels near the middle say too little.
const votesOf = (item, scale) => {
    const { min, max } = endsOf(scale);
    const symptom = isSymptom(item);
    const labelled = [...item.legend.anchors, ...item.numbers.map(({ value }) => value)];
    const votes = labelled.map(({ number, label }) => {
        const lean = (number - min) / (max - min) - 0.5;
        const isTelling = label && Math.abs(lean) >= 0.25 && Math.abs(lean) <= 0.5;
        return isTelling ? Math.sign(lean) * toneOf(label, symptom) : 0;
    });
    return new Set([item.legend.direction, ...votes].filter(Boolean));
};

// On 1–7 forms 1 is often the best, so only sleep, energy and mood on 1–5 can go without saying.
const isPlain = (item, scale, title) =>
    scale === OUR_SCALE &&
    !isSymptom(item) &&
    !item.legend.hasLabels &&
    !LEGEND_IN_TITLE.test(title) &&
    votesOf(item, scale).size === 0;

/**
 * For each item's field, whether its highest rating is its best. The header or the answers' words
 * may say. A plain item runs upwards, unless the other items show a form on which 1 is best.
 */
export const decideBestEnds = (items, scales, { title, decide }) => {
    const highIsBest = {};
    const settle = (item, isAssumed) => {
        const votes = votesOf(item, scales[item.field]);
        const answer = decide({
            key: `best:${item.column.letter}`,
            message: `Which end of ${item.column.title} is best?`,
            options: [HIGHEST, LOWEST],
            guess: votes.size === 1 && votes.has(-1) ? LOWEST : HIGHEST,
            settled: votes.size === 1 || isAssumed,
        });
        highIsBest[item.field] = answer === HIGHEST;
    };

    const numbered = items.filter(({ field }) => scales[field]);
    const plain = numbered.filter((item) => isPlain(item, scales[item.field], title));
    const others = numbered.filter((item) => !plain.includes(item));
    for (const item of others) settle(item, false);

    // A symptom or two run downwards on many a form whose other items don't.
    const downward = others.filter(({ field }) => !highIsBest[field]);
    const isInDoubt = downward.length === items.length - 1 || !downward.every(isSymptom);
    for (const item of plain) settle(item, !isInDoubt);
    return highIsBest;
};
