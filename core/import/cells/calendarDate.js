import moment from 'moment';
import { FILLERS, MONTHS } from './calendarWords.js';
import { toWords } from './text.js';

const isDigits = (word) => /^\d+$/.test(word);

const toDay = (year, month, day) => {
    if (![2, 4].includes(year.length) || month.length > 2 || day.length > 2) return null;
    const fullYear = year.length === 2 ? String(moment.parseTwoDigitYear(year)) : year;
    const exists = moment.utc([Number(fullYear), month - 1, Number(day)]).isValid();
    return exists ? `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : null;
};

/** The readings of a date that can be read one way only. */
const certainly = (day) => day && { dayFirst: day, monthFirst: day, yearFirst: day };

const withMonthName = (names, [first, second]) => {
    // "mar" is both a Spanish Tuesday and March, so the month is the last name that can be one.
    const monthAt = names.findLastIndex((name) => MONTHS.has(name));
    if (monthAt < 0 || names.some((name, at) => at !== monthAt && !FILLERS.has(name))) return null;
    const month = String(MONTHS.get(names[monthAt]));
    return certainly(
        first.length === 4 ? toDay(first, month, second) : toDay(second, month, first),
    );
};

const inDigits = ([first, second, third]) => {
    if (first.length === 4) return certainly(toDay(first, second, third));
    const readings = {
        dayFirst: toDay(third, second, first),
        monthFirst: toDay(third, first, second),
        yearFirst: toDay(first, second, third),
    };
    return Object.values(readings).some(Boolean) ? readings : null;
};

/**
 * The day that a date means under each order of its parts, `{ dayFirst, monthFirst, yearFirst }`,
 * with null for an order that gives no real day. Null if it is no date at all.
 */
export const parseCalendarDate = (text) => {
    const words = toWords(text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')).split(' ');
    const numbers = words.filter(isDigits);
    const names = words.filter((word) => !isDigits(word));
    if (numbers.length === 2) return withMonthName(names, numbers);
    const isNumeric = numbers.length === 3 && names.every((name) => FILLERS.has(name));
    return isNumeric ? inDigits(numbers) : null;
};
