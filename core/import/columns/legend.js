import { toneOf } from '../cells/tone.js';
import { toWords } from '../cells/text.js';
import { rankHeader } from './rankHeader.js';

const QUESTION_NUMBER = /^\s*(?:(?:q|question)[ _]?\d+|\d+(?=[.):]|[ _](?!to\b)\p{L}))/iu;
const GRID_ROW = /(?<=\d.*)\[\D*\]$/; // a form's grid: "Rate these (5 = best) [Soreness]"
const PERIOD = /\b(?:\d+ (?:to )?)?\d+ (?:hours?|hrs?|h|days?|nights?|weeks?|min(?:ute)?s?)\b/g;
const RANGE = /\b(?:([01]) (?:to )?([3-9]|10|20|100)|(6) (?:to )?(20))\b/;
const TOP = /(?:\/|out of|\bcr) ?(\d+)|(\d+)[ -]point/i;
const END_IS =
    /\b(?:(high(?:er|est)?|more)|low(?:er|est)?|less) (?:is |means )?(best|better|good|worst|worse|bad)\b/;
const LABELLED_RATING = /\b\d+ ?(?:=|is\b|being\b|\(\p{L})|= ?\d|\b(?:best|worst)\b/iu;
const ANCHOR = /\b(\d+) (\D+)/g;

// "1 (none) to 5 (severe)". In "none = 1, severe = 5" each label comes before its number.
const anchorsIn = (words, canStartAfter) => {
    if (/\d$/.test(words)) return [];
    return [...words.matchAll(ANCHOR)]
        .filter(({ index }) => canStartAfter(words.slice(0, index)))
        .map(([, number, label]) => ({
            number: Number(number),
            label: label.replace(/\b(?:how|what|rate|please)\b.*/, '').trim(),
        }));
};

const rangeOf = (words, numbers) => {
    const written = RANGE.exec(words);
    const [min, max] = written
        ? written.slice(1).filter(Boolean).map(Number)
        : [Math.min(...numbers), Math.max(...numbers)];
    return written || (min <= 1 && max >= 4 && max <= 100) ? { min, max } : null;
};

/**
 * What a header says of its scale, each part null or empty where it is silent:
 * - `range`: `{ min, max }`, from "1–10" or "1 = none, 10 = severe"
 * - `top`: the highest rating that it mentions, as in "out of 10" or "10 = best"
 * - `anchors`: labelled ratings, as `{ number, label }`
 * - `hasLabels`: whether it labels a rating at all, understood or not
 * - `direction`: 1 for "higher is better", -1 for "lower is better"
 */
export const readLegend = (header, field) => {
    const text = header.normalize('NFKC').replace(QUESTION_NUMBER, '').replace(GRID_ROW, '');
    const hasLabels = LABELLED_RATING.test(text);
    const words = toWords(text.replace(TOP, ' ')).replace(PERIOD, '');
    const phrase = END_IS.exec(words);
    const rest = words.replace(END_IS, '').replace(RANGE, '').trim();
    const numbers = (rest.match(/\d+/g) ?? []).map(Number);
    // "soreness_5_none" labels a rating. "Item 4 soreness" does not.
    const anchors = anchorsIn(rest, (before) => hasLabels || rankHeader(field, before) > 0);
    const [, outOf, points] = TOP.exec(text) ?? [];
    const mentioned = Math.max(0, ...numbers.filter((number) => number > 5 && number <= 100));
    return {
        range: rangeOf(words, numbers),
        top: Number(outOf ?? points ?? mentioned) || null,
        anchors,
        hasLabels,
        direction: phrase && (phrase[1] ? 1 : -1) * toneOf(phrase[2], false),
    };
};
