import { countRows } from '../table/column.js';
import { joinWords } from '../wording.js';

export const OUR_SCALE = '1–5';
const USUAL_SCALES = [OUR_SCALE, '1–7', '1–10', '0–4', '0–5', '0–10', '1–6', '0–6', '0–100'];
const EACH_ITS_OWN = 'They have different scales';
const SCALE_IN_TITLE = /(?<![\d/.-])[01] ?(?:[-–]|to) ?(?:7|10|100)(?![\d/.-]?\d)|out of 10/;

// With more than this share of answers outside it, even a stated scale is in doubt.
const SLIP_SHARE = 0.1;

export const nameScale = ({ min, max }) => `${min}–${max}`;

export const endsOf = (scale) => {
    const [min, max] = scale.split('–').map(Number);
    return { min, max };
};

const countOutside = (numbers, scale) => {
    const { min, max } = endsOf(scale);
    return countRows(numbers, ({ number }) => number < min || number > max);
};

/** What one column shows of its scale, and whether that `isStated` beyond doubt. */
const weigh = (item) => {
    const { legend, numbers } = item;
    const total = countRows(numbers);
    const stated = legend.range && nameScale(legend.range);
    const top = legend.top ?? numbers.find(({ value }) => value.outOf)?.value.outOf;
    const hinted = stated ? [stated] : top > 1 ? [`1–${top}`, `0–${top}`] : [];
    const options = [...new Set([...hinted, ...USUAL_SCALES])].filter(
        (scale) =>
            hinted.includes(scale) ||
            scale === OUR_SCALE ||
            countOutside(numbers, scale) <= total / 4,
    );
    const isStated =
        Boolean(stated) && countOutside(numbers, stated) <= Math.max(1, total * SLIP_SHARE);
    const fitting = options.find((scale) => countOutside(numbers, scale) <= total * SLIP_SHARE);
    const guess = isStated ? stated : (fitting ?? OUR_SCALE);
    const looksOurs = guess === OUR_SCALE && (isStated || countOutside(numbers, OUR_SCALE) === 0);
    return { ...item, options, guess, isStated, looksOurs };
};

const askTogether = (group, settled, decide) => {
    const columns = group.map(({ column }) => column);
    const isShared = group.length > 1;
    const options = [...new Set(group.flatMap((item) => item.options))];
    const answer = decide({
        key: `scale:${columns.map(({ letter }) => letter).join()}`,
        message: `What scale ${isShared ? 'are' : 'is'} ${joinWords(columns.map(({ title }) => title))} on?`,
        options: isShared ? [...options, EACH_ITS_OWN] : options,
        guess: group[0].guess,
        settled,
    });
    if (answer === EACH_ITS_OWN) return group.flatMap((item) => askTogether([item], false, decide));
    return group.map(({ field }) => [field, answer]);
};

/**
 * Each item's scale, by field. Unstated, it is 1–5 only if nothing in the file suggests another:
 * one column that reaches 8 puts in doubt the neighbour that happens to stop at 5.
 * Columns that look alike share one question.
 */
export const decideScales = (items, { title, decide }) => {
    const weighed = items.filter(({ numbers }) => numbers.length > 0).map(weigh);
    const allOurs = weighed.every(({ looksOurs }) => looksOurs) && !SCALE_IN_TITLE.test(title);
    const groups = new Map();
    for (const item of weighed) {
        const likeness = `${item.guess} ${item.isStated}`;
        groups.set(likeness, [...(groups.get(likeness) ?? []), item]);
    }
    return Object.fromEntries(
        [...groups.values()].flatMap((group) =>
            askTogether(group, allOurs || group[0].isStated, decide),
        ),
    );
};
