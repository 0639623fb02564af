import { addDays, dayInZone } from '../../days.js';
import { LIMITS } from '../../limits.js';
import { instantOf } from '../cells/stamp.js';
import { badCell } from '../problem.js';
import { remember } from '../remember.js';
import { cellOf } from '../table/column.js';
import { quote } from '../wording.js';

// Every zone's day starts on a quarter of an hour.
const QUARTER_HOUR_MS = 15 * 60_000;

const AS_WRITTEN = 'The date as written';
const LOCAL = "The date in the athlete's time zone";

/** Makes `(row, timeZone, dayShift) => day`. Every row's date has been seen to parse. */
export const createDayReader = ({ rows, mapping, parseStamp, dateOrder, latestDay, decide }) => {
    const column = mapping.date;
    // Some programs write a plain date as midnight UTC, which is the evening before in America.
    const allAtMidnight = rows.every((row) => parseStamp(cellOf(row, column)).seconds === 0);

    const calendarOf = remember((timeZone) =>
        remember((quarter) => dayInZone(quarter * QUARTER_HOUR_MS, timeZone)),
    );

    const localDay = (cell, written, stamp, timeZone) => {
        const local = calendarOf(timeZone)(Math.floor(instantOf(written, stamp) / QUARTER_HOUR_MS));
        if (local === written || !allAtMidnight) return local;
        const answer = decide({
            key: `midnight:${column.letter}`,
            message: `Every time is midnight, as in ${quote(cell)}. Which date is meant?`,
            options: [AS_WRITTEN, LOCAL],
            guess: AS_WRITTEN,
        });
        return answer === LOCAL ? local : written;
    };

    return (row, timeZone, dayShift) => {
        const cell = cellOf(row, column);
        const stamp = parseStamp(cell);
        const written = stamp.days[dateOrder];
        if (!written)
            return badCell('date', cell, "doesn't exist with day and month in this order");

        const isZoned = stamp.offset !== null && timeZone;
        const rowDay = isZoned ? localDay(cell, written, stamp, timeZone) : written;
        const day = dayShift === 0 ? rowDay : addDays(rowDay, dayShift);
        if (written < LIMITS.earliestDate || day < LIMITS.earliestDate) {
            return badCell('date', cell, `is before ${LIMITS.earliestDate}`);
        }
        return day > latestDay ? badCell('date', cell, 'is in the future') : day;
    };
};
