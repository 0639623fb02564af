// All calendar-day arithmetic. A date is a `YYYY-MM-DD` string and belongs to no time zone.
import moment from 'moment';

export const MS_PER_DAY = 86_400_000;

const ISO_DAY = 'YYYY-MM-DD';

/** Days since 1970-01-01. */
export const dayNumber = (date) => Date.parse(date) / MS_PER_DAY;

export const isoTime = (time) => new Date(time).toISOString();

export const dayInUtc = (time) => isoTime(time).slice(0, 10);

export const dayFromNumber = (number) => dayInUtc(number * MS_PER_DAY);

export const isDay = (text) =>
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(dayNumber(text)) &&
    dayFromNumber(dayNumber(text)) === text;

export const addDays = (date, count) => dayFromNumber(dayNumber(date) + count);

export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** Both ends included. */
export const dayRange = (from, to) =>
    Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** Oldest first, ending on `date`. */
export const lastDays = (date, count) => dayRange(addDays(date, 1 - count), date);

/** Weeks start on Monday. */
export const startOfWeek = (date) => moment.utc(date).startOf('isoWeek').format(ISO_DAY);

export const startOfMonth = (date) => moment.utc(date).startOf('month').format(ISO_DAY);

export const addMonths = (date, count) => moment.utc(date).add(count, 'months').format(ISO_DAY);

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The date at `time` on this device's own calendar. */
export const dayOnDevice = (time) => moment(time).format(ISO_DAY);

/** When this device's clock reads `HH:mm` on `date`, in milliseconds. */
export const timeOnDevice = (date, clockTime) => moment(`${date}T${clockTime}`).valueOf();

// Building a formatter costs a hundred times more than using one.
const zoneFormats = new Map();

const zoneFormat = (timeZone) => {
    const key = timeZone.toLowerCase();
    if (!zoneFormats.has(key)) {
        const digits = { year: 'numeric', month: '2-digit', day: '2-digit' };
        zoneFormats.set(key, new Intl.DateTimeFormat('en-US', { timeZone, ...digits }));
    }
    return zoneFormats.get(key);
};

export const dayInZone = (time, timeZone) => {
    const [month, day, year] = zoneFormat(timeZone).format(time).split('/');
    return `${year}-${month}-${day}`;
};

/**
 * IANA names only: newer runtimes also take offsets, which know no daylight saving. And ASCII only,
 * or a name with the Kelvin sign would pass by the formatter that is kept for its twin with a K.
 */
export const isTimeZone = (name) => {
    try {
        return /^[a-z][\w/+-]*$/i.test(name) && Boolean(zoneFormat(name));
    } catch {
        return false;
    }
};
