import { parseAnswer } from '../cells/answer.js';
import { parseDuration } from '../cells/duration.js';
import { parseYesNo, parseKind, parsePainArea, parsePainSide } from '../cells/keywords.js';
import { parseNumber } from '../cells/number.js';
import { mentionsStatus } from '../cells/status.js';
import { tidy, toWords } from '../cells/text.js';
import { splitTimeOfDay } from '../cells/timeOfDay.js';
import { tally } from '../table/column.js';
import { HINT } from './headerRules.js';
import { rankHeader } from './rankHeader.js';

// Beyond any scale: TrainingPeaks' "Energy" is in kilojoules, and "sRPE" is often the load.
const HIGHEST_RATING = 100;

const isRating = (cell) => {
    const answer = parseAnswer(cell);
    return answer !== null && !(answer.number > HIGHEST_RATING);
};

const isTick = (cell) => parseYesNo(cell) !== null || toWords(cell) === '';

const readableBy = (parse) => (cell) => parse(cell) !== null;
const some = (test) => (samples) => samples.some(test);
const most = (test) => (samples) => samples.filter(test).length * 2 >= samples.length;

/** What a column's first values must look like for its header to be believed. */
const valueChecks = (parseStamp) => ({
    date: some(parseStamp),
    athlete: some((cell) => tidy(cell) !== 'anonymous'),
    sleep: most(isRating),
    energy: most(isRating),
    soreness: most(isRating),
    mood: most(isRating),
    rpe: most(isRating),
    minutes: some(parseDuration),
    wholeHours: most((cell) => /^[0-4]$/.test(cell)),
    kind: most(parseKind),
    ill: most(readableBy(parseYesNo)),
    painArea: some(parsePainArea),
    painSide: some(parsePainSide),
    type: most((cell) => parseNumber(cell) === null),
    answeredAt: most((cell) => parseStamp(cell) ?? splitTimeOfDay(tidy(cell))),
});

const LEGEND = /(?:\([^)]*\d|\?.*\d|(?:where )?\d+ ?=|\b[01] ?(?:[-–]|to) ?\d).*/s;

// "Mood (1 = tired, 5 = full of energy)" is about mood, whatever its legend mentions.
const subjectOf = ({ header, words }, fields) => {
    const subject = toWords(header.normalize('NFKC').replace(LEGEND, ''));
    return fields.some((field) => rankHeader(field, subject) > 0) ? subject : words;
};

/** Makes the function that ranks a field's possible columns, as `[{ column, rank }]`, best first. */
export const createRanker = ({ columns, rows, parseStamp }, fields) => {
    const checks = {
        ...valueChecks(parseStamp),
        // The whole column, since the first "Cancelled" may come after months of "OK".
        status: (samples, column) =>
            samples.every(isTick) || tally(rows, column, mentionsStatus).some(({ value }) => value),
    };
    const subjects = columns.map((column) => subjectOf(column, fields));

    const rankOf = (field, column) => {
        const { index, samples } = column;
        const rank = rankHeader(field, subjects[index]);
        const isBelied =
            rank > 0 && samples.length > 0 && checks[field]?.(samples, column) === false;
        return isBelied ? 0 : rank;
    };

    // Dates are plain to see, whatever stands above them.
    const looksDated = ({ samples }) =>
        samples.length > 0 &&
        most((cell) => parseNumber(cell) === null && parseStamp(cell))(samples);

    return (field) => {
        const named = columns
            .map((column) => ({ column, rank: rankOf(field, column) }))
            .filter(({ rank }) => rank > 0)
            .sort((a, b) => b.rank - a.rank);
        const filled = named.filter(({ column }) => column.samples.length > 0);
        if (filled.length > 0) return filled;
        if (field === 'date')
            return columns.filter(looksDated).map((column) => ({ column, rank: HINT }));
        if (field === 'status') return [];
        // An empty column is better than none: its rows are then told what they lack.
        return named.filter(({ rank }) => rank > HINT);
    };
};
