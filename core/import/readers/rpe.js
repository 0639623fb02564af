import { parseAnswer } from '../cells/answer.js';
import { countRows } from '../table/column.js';
import { quote } from '../wording.js';
import { requiredReader, SKIP_LINES } from './cellReader.js';
import { faultOnScale, surveyItem } from './ratings.js';
import { endsOf, nameScale } from './scales.js';

const TEN_POINT = '1–10';
const BORG = '6–20';
const HUNDRED_POINT = '0–100';
const ROUND = 'Round to the nearest';

const statedScale = ({ range, top }) => {
    const max = range?.max ?? top;
    if (max === 10) return TEN_POINT; // 0–10 is the same scale, with 0 for rest
    if (range) return nameScale(range);
    return { 5: '1–5', 20: BORG, 100: HUNDRED_POINT }[max];
};

const decideScale = ({ column, legend, numbers }, decide) => {
    const stated = statedScale(legend);
    const total = countRows(numbers);
    const above = (limit) => countRows(numbers, ({ number }) => number > limit);
    // A lone 11 is a slip. Many are another scale.
    const tooHigh = above(10) > Math.max(1, total / 4) || (total > 0 && above(10) === total);
    const outOf = statedScale({ top: numbers[0]?.value.outOf });
    const likely = tooHigh ? (above(20) > total / 4 ? HUNDRED_POINT : BORG) : TEN_POINT;
    const guess = stated ?? outOf ?? likely;
    // RPE is out of 10 by definition. An "effort" that never passes 5 may be out of 5.
    const mayBeOutOfFive =
        !stated && !outOf && total > 0 && above(5) === 0 && !/rpe|exertion/.test(column.words);
    return decide({
        key: `scale:rpe:${column.letter}`,
        message: `What scale is ${column.title} on?`,
        options: [...new Set([TEN_POINT, BORG, HUNDRED_POINT, '1–5', guess])],
        guess,
        settled: Boolean(legend.range) || (guess === TEN_POINT && !mayBeOutOfFive),
    });
};

const toTenPoint = (number, scale) => {
    const { min, max } = endsOf(scale);
    // The 100-point scale is the 10-point one with finer steps.
    const rpe = max === 100 ? number / 10 : 1 + (9 * (number - min)) / (max - min);
    return Math.max(1, Math.round(rpe));
};

/** Makes `row => RPE`, a whole number from 1 to 10. */
export const createRpeReader = (sheet) => {
    const item = surveyItem('rpe', sheet);
    const scale = decideScale(item, sheet.decide);
    const mayRound = (cell) =>
        sheet.decide({
            key: `fractions:${item.column.letter}`,
            message: `Plimsoll keeps RPE in whole numbers. What should happen to ones such as ${quote(cell)}?`,
            options: [ROUND, SKIP_LINES],
            guess: ROUND,
        }) === ROUND;

    return requiredReader('rpe', sheet, (cell, fault) => {
        const answer = parseAnswer(cell);
        if (answer?.number === 0) return fault('means rest, which needs no log');
        const misfit = faultOnScale(answer, scale);
        if (misfit) return fault(misfit);
        const isFraction = scale === TEN_POINT && !Number.isInteger(answer.number);
        if (isFraction && !mayRound(cell)) return fault('is not a whole number');
        return toTenPoint(answer.number, scale);
    });
};
