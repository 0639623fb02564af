import { daysBetween } from '../../days.js';
import { tally } from '../table/column.js';
import { quote } from '../wording.js';

const ORDERS = { 'Day first': 'dayFirst', 'Month first': 'monthFirst', 'Year first': 'yearFirst' };

const weigh = (option, dates, latestDay) => {
    const days = dates
        .map(({ value }) => value[ORDERS[option]])
        .filter(Boolean)
        .sort();
    const past = days.filter((day) => day <= latestDay);
    const span = daysBetween(days[0], days.at(-1));
    return { option, real: days.length, past: past.length, first: past[0] ?? '', span };
};

const uncertainDates = (rows, column, parseStamp) => {
    const seen = new Set();
    return tally(rows, column, (cell) => {
        const days = parseStamp(cell)?.days;
        if (!days || seen.has(days)) return null;
        seen.add(days);
        const { dayFirst, monthFirst, yearFirst } = days;
        return dayFirst === monthFirst && (yearFirst ?? dayFirst) === dayFirst ? null : days;
    });
};

/**
 * Which reading of a column's dates to use. The file settles it only when one order alone makes
 * every date real. What is merely likelier (no future dates, a shorter span) is just the guess.
 */
export const decideDateOrder = ({ rows, mapping, parseStamp, latestDay, decide }) => {
    const column = mapping.date;
    const dates = uncertainDates(rows, column, parseStamp);
    if (dates.length === 0) return 'dayFirst';

    const [day, month, year] = Object.keys(ORDERS).map((option) => weigh(option, dates, latestDay));
    // Most two-digit years can be read as days. That is in doubt only where it gives newer dates.
    const yearContends =
        year.past === dates.length && year.first > day.first && year.first > month.first;
    const contenders = yearContends ? [day, month, year] : [day, month];
    const complete = contenders.filter(({ real }) => real === dates.length);
    const [likeliest] = contenders.toSorted(
        (a, b) => b.real - a.real || b.past - a.past || a.span - b.span,
    );

    const readingsOf = ({ value }) =>
        new Set(contenders.map(({ option }) => value[ORDERS[option]]));
    const unclear = dates.filter((date) => readingsOf(date).size > 1);
    const example = unclear.find((date) => !readingsOf(date).has(null)) ?? dates[0];
    const answer = decide({
        key: `dateOrder:${column.letter}`,
        message: `In dates such as ${quote(example.cell)}, does the day or the month come first?`,
        options: contenders.map(({ option }) => option),
        guess: likeliest.option,
        settled: complete.length === 1 || unclear.length === 0,
    });
    return ORDERS[answer];
};
