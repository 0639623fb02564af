import moment from 'moment';
import { NUMBER, parseNumber, toNumber } from './number.js';
import { tidy } from './text.js';

const HOURS = '(?:hours?|hrs?|h|timer?|t|stunden?|std|heures?|horas?)\\.?';
const MINUTES = "(?:minut[a-z]{0,2}|mins?|mn|m|')\\.?";
const SECONDS = `(?:seconds?|se[ck]s?|s|"|'')\\.?`;

const WITH_UNITS = new RegExp(
    `^(?:(${NUMBER}) ?${HOURS},? ?(?:and )?)?(?:(${NUMBER}) ?${MINUTES} ?)?(?:(${NUMBER}) ?${SECONDS})?$`,
);
const HOURS_THEN_DIGITS = new RegExp(`^(\\d+) ?${HOURS} ?([0-5]\\d)$`);
const FULL_CLOCK = /^(\d+)[:.]([0-5]\d)[:.]([0-5]\d(?:[.,]\d+)?)$/;
const SHORT_CLOCK = new RegExp(`^(\\d+):([0-5]\\d)(?: ?(${HOURS})|( ?${MINUTES}|[.,]\\d+))?$`);
const ISO_PERIOD = /^pt(?=\d)(?:\d+h)?(?:\d+m)?(?:\d+(?:\.\d+)?s)?$/;

const toMinutes = (hours = '0', minutes = '0', seconds = '0') => ({
    minutes: toNumber(hours) * 60 + toNumber(minutes) + toNumber(seconds) / 60,
});

/**
 * A length of time, as far as the cell alone tells it, or null:
 * - `{ minutes }` where it names its units: "1h 30m", "1:15:00"
 * - `{ number }` for a bare number, whose unit is the column's
 * - `{ clock }` for "1:15", which is 1.25 hours or minutes
 */
export const parseDuration = (cell) => {
    const number = parseNumber(cell);
    if (number !== null) return { number };

    const text = tidy(cell);
    if (text === '') return null;
    if (ISO_PERIOD.test(text)) return { minutes: moment.duration(text.toUpperCase()).asMinutes() };

    const short = SHORT_CLOCK.exec(text);
    if (short) {
        const [, whole, sixtieths, inHours, inMinutes] = short;
        if (inHours) return toMinutes(whole, sixtieths);
        const length = toMinutes('0', whole, sixtieths);
        return inMinutes ? length : { clock: length.minutes };
    }
    const parts = FULL_CLOCK.exec(text) ?? HOURS_THEN_DIGITS.exec(text) ?? WITH_UNITS.exec(text);
    return parts && toMinutes(...parts.slice(1));
};
