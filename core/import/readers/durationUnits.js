import { parseDuration } from '../cells/duration.js';
import { isWellnessExport } from '../exportColumns.js';
import { countRows, tally } from '../table/column.js';
import { quote } from '../wording.js';

export const MINUTES = 'Minutes';
export const HOURS = 'Hours';
const SECONDS = 'Seconds';
const DOTTED = 'Hours and minutes (1.30 is 90 minutes)';
const MIXED = 'Hours below 5, minutes from there';
const DAYS = 'Parts of a day';

// Few sessions last this many hours, and fewer less than this many minutes.
export const CROSSOVER = 5;

export const hoursOrMinutes = (number) => (number < CROSSOVER ? number * 60 : number);

const TO_MINUTES = {
    [MINUTES]: (number) => number,
    [HOURS]: (number) => number * 60,
    [SECONDS]: (number) => number / 60,
    [DOTTED]: (number) => Math.trunc(number) * 60 + Math.round((number % 1) * 100),
    [MIXED]: hoursOrMinutes,
    [DAYS]: (number) => number * 1440,
};

const UNIT_IN_HEADER = [
    [/\bh+ mm?\b|\b(?:hours?|hrs?|h) (?:and )?min/, null],
    [/\b(?:minut\w*|mins?)\b/, MINUTES],
    [/hours|\b(?:hour|hrs?|h|timer|stunden|std|heures|horas)\b/, HOURS],
    [/\b(?:seconds|secs?|s$)\b/, SECONDS],
];

const medianOf = (numbers) => {
    let rowsToGo = countRows(numbers) / 2;
    const sorted = numbers.toSorted((a, b) => a.value.number - b.value.number);
    return sorted.find(({ count }) => (rowsToGo -= count) < 0);
};

// 1.15, 1.30 and 1.45 with no 1.5 or 1.75 among them are a clock typed with a point.
const looksDotted = (numbers) => {
    const fractions = numbers.filter(({ value }) => !Number.isInteger(value.number));
    const endsIn =
        (pattern) =>
        ({ cell }) =>
            pattern.test(cell.trim());
    return (
        fractions.some(endsIn(/[.,](?:15|30|45)$/)) &&
        fractions.every(endsIn(/[.,](?:[0-4][05]|[1-4])$/))
    );
};

/**
 * Decides the unit of a column's bare numbers, and gives `{ unit, toMinutes, lengths }`, the last
 * being the tally of its cells. Unless the header names it, the unit is the `usual` one only when
 * the typical number suits it: up to `mostHours` for hours, and from there to `mostMinutes`.
 */
export const decideUnit = (
    column,
    { usual, mostHours, mostMinutes },
    { rows, columns, decide },
) => {
    const lengths = tally(rows, column, parseDuration);
    const numbers = lengths.filter(({ value }) => value.number > 0);
    if (numbers.length === 0) return { unit: usual, toMinutes: TO_MINUTES[usual], lengths };

    const [, stated] = UNIT_IN_HEADER.find(([pattern]) => pattern.test(column.words)) ?? [];
    const { cell, value } = medianOf(numbers);
    const bounds = [
        [0.2, DAYS],
        [mostHours, HOURS],
        [mostMinutes, MINUTES],
        [Infinity, SECONDS],
    ];
    const [, suited] = bounds.find(([most]) => value.number <= most);
    const stray =
        !stated && suited === MINUTES && numbers.find((entry) => entry.value.number < CROSSOVER);
    const guess = stated ?? (stray ? MIXED : suited);
    const isDecimal =
        /\bdecimal\b|total ?in ?hours/.test(column.words) || isWellnessExport(columns);
    const mayBeDotted = guess === HOURS && !isDecimal && looksDotted(numbers);
    const unit = decide({
        key: `unit:${column.letter}`,
        message: `What are numbers such as ${quote(stray ? stray.cell : cell)} in ${column.title}?`,
        options: Object.keys(TO_MINUTES),
        guess,
        settled: (Boolean(stated) || guess === usual) && !mayBeDotted,
    });
    return { unit, toMinutes: TO_MINUTES[unit], lengths };
};
