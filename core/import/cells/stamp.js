import moment from 'moment';
import { remember } from '../remember.js';
import { parseCalendarDate } from './calendarDate.js';
import { toNumber } from './number.js';
import { tidy } from './text.js';
import { splitTimeOfDay } from './timeOfDay.js';

const SERIAL_DAY = /^[3-5]\d{4}(?:[.,]\d+)?$/; // a spreadsheet's count of days: 1982 to 2064
const SERIAL_OF_UNIX_EPOCH = 25569;
const UNIX_TIME = /^(1\d{9})(?:\d{3}|\.\d+)?$/;
const COMPACT_TIME = /^(\d{8})t?(\d\d)(\d\d)(\d\d)/;

const spellOut = (text) => {
    if (SERIAL_DAY.test(text)) {
        const seconds = Math.round((toNumber(text) - SERIAL_OF_UNIX_EPOCH) * 86400);
        return moment.unix(seconds).toISOString().slice(0, 19).toLowerCase();
    }
    const unix = UNIX_TIME.exec(text);
    if (unix) return moment.unix(Number(unix[1])).toISOString().toLowerCase();
    return text.replace(COMPACT_TIME, '$1t$2:$3:$4');
};

/**
 * Makes the parser of one file's dates and timestamps. It gives `{ days, seconds, offset }` or
 * null: the date's readings, and the time as `splitTimeOfDay` tells it.
 */
export const createStampParser = () => {
    const readingsOf = remember(parseCalendarDate);
    return remember((cell) => {
        const text = spellOut(tidy(cell));
        const time = splitTimeOfDay(text);
        const timedDays = time && readingsOf(time.before);
        if (timedDays) return { days: timedDays, seconds: time.seconds, offset: time.offset };
        // "14.09.26" looks like a time, and "Oct 7:15" like a date.
        const days = text.includes(':') ? null : readingsOf(text);
        return days && { days, seconds: 0, offset: null };
    });
};

/** Milliseconds since the epoch. A stamp with no zone counts as UTC, which keeps its order. */
export const instantOf = (day, { seconds, offset }) =>
    Date.parse(day) + (seconds - (offset ?? 0) * 60) * 1000;
