import { daysBetween } from '../../days.js';
import { instantOf } from '../cells/stamp.js';
import { tidy } from '../cells/text.js';
import { splitTimeOfDay } from '../cells/timeOfDay.js';
import { cellOf } from '../table/column.js';

/** Makes `row => milliseconds`, good only for telling which of a day's answers came later. */
export const createAnswerTimeReader =
    ({ mapping, parseStamp, dateOrder }) =>
    (row) => {
        const dated = parseStamp(cellOf(row, mapping.date));
        const day = dated.days[dateOrder];
        const cell = cellOf(row, mapping.answeredAt);
        const stamp = parseStamp(cell);
        if (!stamp) return instantOf(day, splitTimeOfDay(tidy(cell)) ?? dated);

        // An answer is sent close to the day that it is about, whichever way its date is written.
        const distance = (other) => Math.abs(daysBetween(day, other));
        const [nearest] = Object.values(stamp.days)
            .filter(Boolean)
            .sort((a, b) => distance(a) - distance(b));
        return instantOf(nearest, stamp);
    };
