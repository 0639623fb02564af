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

/**
 * Whether the item's highest rating is its best. The header or the answers' words may say. If not,
 * only sleep, energy and mood on 1–5 are taken to run upwards: on 1–7 forms, 1 is often the best.
 */
export const decideHighIsBest = (item, scale, { title, decide }) => {
    const votes = votesOf(item, scale);
    const hasLegend = item.legend.hasLabels || LEGEND_IN_TITLE.test(title);
    const isPlain = scale === OUR_SCALE && !isSymptom(item) && !hasLegend;
    const answer = decide({
        key: `best:${item.column.letter}`,
        message: `Which end of ${item.column.title} is best?`,
        options: [HIGHEST, LOWEST],
        guess: votes.size === 1 && votes.has(-1) ? LOWEST : HIGHEST,
        settled: votes.size === 1 || (votes.size === 0 && isPlain),
    });
    return answer === HIGHEST;
};
