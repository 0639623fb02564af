import { parseAnswer } from '../cells/answer.js';
import { CHECK_IN_FIELDS } from '../columns/fields.js';
import { readLegend } from '../columns/legend.js';
import { tally } from '../table/column.js';
import { decideBestEnds } from './bestEnd.js';
import { requiredReader } from './cellReader.js';
import { decideScales, endsOf } from './scales.js';
import { decideWordRatings } from './wordRatings.js';

/** A rated field's column, with its header's legend and its answers: `numbers` and bare `words`. */
export const surveyItem = (field, { rows, mapping }) => {
    const column = mapping[field];
    const answers = tally(rows, column, parseAnswer);
    return {
        field,
        column,
        legend: readLegend(column.header, field),
        numbers: answers.filter(({ value }) => value.number !== undefined),
        words: answers.filter(({ value }) => value.number === undefined),
    };
};

/** Why an answer doesn't belong on the scale, or null if it does. */
export const faultOnScale = (answer, scale) => {
    if (answer?.number === undefined) return 'is not a number';
    const { min, max } = endsOf(scale);
    const fits = answer.number >= min && answer.number <= max && (answer.outOf ?? max) === max;
    return fits ? null : `is out of range (${scale})`;
};

const createRatingReader = (item, scale, highIsBest, sheet) => {
    const wordRatings = decideWordRatings(item, sheet.decide);
    return requiredReader(item.field, sheet, (cell, fault) => {
        const answer = parseAnswer(cell);
        if (answer?.number === undefined)
            return wordRatings.get(answer?.label) ?? fault('is not a rating');
        const misfit = faultOnScale(answer, scale);
        if (misfit) return fault(misfit);
        const { min, max } = endsOf(scale);
        const fromWorst = highIsBest ? answer.number - min : max - answer.number;
        return Math.round(1 + (4 * fromWorst) / (max - min));
    });
};

/** For each of the four items, `row => rating` on 1–5, with 5 best. */
export const createRatingReaders = (sheet) => {
    const items = CHECK_IN_FIELDS.required.map((field) => surveyItem(field, sheet));
    const scales = decideScales(items, sheet);
    const highIsBest = decideBestEnds(items, scales, sheet);
    return Object.fromEntries(
        items.map((item) => [
            item.field,
            createRatingReader(item, scales[item.field], highIsBest[item.field], sheet),
        ]),
    );
};
