import { countRows } from '../table/column.js';
import { quote } from '../wording.js';
import { isSymptom } from './bestEnd.js';
import { SKIP_LINES } from './cellReader.js';

const RATINGS = ['1 (worst)', '2', '3', '4', '5 (best)'];

// More different words than any scale has steps are free text, not ratings.
const MAX_WORDS = 11;

const ladder = (steps) => steps.split(', ').map((step) => step.split('/'));
const MIDDLE = 'ok/okay/average/normal/neutral/fair/moderate/medium';

// Common five-step wordings, worst first.
const LADDERS = [
    `very poor/very bad/awful/terrible, poor/bad, ${MIDDLE}, good, very good/great/excellent`,
    'poor, fair, good, very good, excellent',
    `exhausted/drained/very tired/always tired, tired/more tired than normal, ${MIDDLE}, fresh, very fresh`,
].map(ladder);
const AMOUNTS = ladder(`very low/drained, low, ${MIDDLE}, high/good, very high/great/full`);
const SYMPTOMS = [
    `very high, high, ${MIDDLE}, low, very low`,
    `severe/very sore, sore, some/${MIDDLE}, slight/mild, none`,
].map(ladder);

/**
 * The 1–5 rating of each answer that is only a word, or null to skip it. "Good" is 4 on one form
 * and 3 on another, so a word is settled only if every wording that fits the column agrees on it.
 */
export const decideWordRatings = (item, decide) => {
    const { column, words, numbers } = item;
    const cells = new Map(words.map(({ cell, value }) => [value.label, cell]));
    if (cells.size > MAX_WORDS || countRows(words) <= countRows(numbers)) return new Map();

    const stepOf = (steps, label) => steps.findIndex((step) => step.includes(label));
    const fitting = [...LADDERS, ...(isSymptom(item) ? SYMPTOMS : [AMOUNTS])].filter((steps) => {
        const used = new Set([...cells.keys()].map((label) => stepOf(steps, label)));
        return !used.has(-1) && used.size === cells.size;
    });
    return new Map(
        [...cells].map(([label, cell]) => {
            const readings = [...new Set(fitting.map((steps) => stepOf(steps, label)))];
            const answer = decide({
                key: `word:${column.letter}:${label}`,
                message: `From 1 to 5, what is ${quote(cell)} in ${column.title}?`,
                options: [...RATINGS, SKIP_LINES],
                guess: RATINGS[readings[0]],
                settled: readings.length === 1,
            });
            return [label, RATINGS.indexOf(answer) + 1 || null];
        }),
    );
};
