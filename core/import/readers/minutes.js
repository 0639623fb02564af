import { RANGES } from '../../limits.js';
import { parseDuration } from '../cells/duration.js';
import { isBlank } from '../cells/text.js';
import { cellOf } from '../table/column.js';
import { quote } from '../wording.js';
import { requiredCellReader } from './cellReader.js';
import { CROSSOVER, decideUnit, hoursOrMinutes, MINUTES } from './durationUnits.js';

const { min: SHORTEST, max: LONGEST } = RANGES.minutes;

const HOUR_CLOCK = 'Hours and minutes';
const MINUTE_CLOCK = 'Minutes and seconds';
const MIXED_CLOCK = 'Hours below 5:00, minutes from there';

const CLOCK_MINUTES = {
    [HOUR_CLOCK]: (clock) => clock * 60,
    [MINUTE_CLOCK]: (clock) => clock,
    [MIXED_CLOCK]: hoursOrMinutes,
};

const decideClock = (column, lengths, decide) => {
    const clocks = lengths.filter(({ value }) => value.clock > 0);
    if (clocks.length === 0) return HOUR_CLOCK;

    const all = (test) => clocks.every(({ value }) => test(value.clock));
    const saysHours = /\b(?:h+|hrs?|hours?)\b(?! mm ss)/.test(column.words);
    const saysMinutes = /(?<!h )\b(?:mm ss|min sec)\b/.test(column.words);
    const allShort = all((clock) => clock < CROSSOVER);
    const likely = allShort
        ? HOUR_CLOCK
        : all((clock) => clock >= CROSSOVER)
          ? MINUTE_CLOCK
          : MIXED_CLOCK;
    const isEvident = allShort ? !/\bmin/.test(column.words) : all((clock) => clock * 60 > LONGEST);
    return decide({
        key: `clock:${column.letter}`,
        message: `What are times such as ${quote(clocks[0].cell)} in ${column.title}?`,
        options: Object.keys(CLOCK_MINUTES),
        guess: saysHours ? HOUR_CLOCK : saysMinutes ? MINUTE_CLOCK : likely,
        settled: saysHours || saysMinutes || isEvident,
    });
};

const createLengthReader = (toMinutes) =>
    requiredCellReader('minutes', (cell, fault) => {
        const length = parseDuration(cell);
        if (!length) return fault('is not a length of time, such as 75, 1:15:00 or 1h 15m');
        const exact = length.minutes ?? toMinutes(length);
        if (exact === null) return fault('looks like hours among minutes');
        const minutes = Math.round(exact);
        const fits = minutes >= SHORTEST && minutes <= LONGEST;
        return fits ? minutes : fault(`is out of range (${SHORTEST}–${LONGEST} minutes)`);
    });

const fromOneColumn = (sheet) => {
    const column = sheet.mapping.minutes;
    const expected = { usual: MINUTES, mostHours: 9, mostMinutes: LONGEST };
    const { unit, toMinutes, lengths } = decideUnit(column, expected, sheet);
    const clockMinutes = CLOCK_MINUTES[decideClock(column, lengths, sheet.decide)];
    const readLength = createLengthReader(({ number, clock }) => {
        if (clock !== undefined) return clockMinutes(clock);
        const looksLikeHours = number > 0 && number < CROSSOVER && !Number.isInteger(number);
        return unit === MINUTES && looksLikeHours ? null : toMinutes(number);
    });
    return (row) => readLength(cellOf(row, column));
};

const fromTwoColumns = ({ mapping }) => {
    const readLength = createLengthReader(() => null);
    const part = (cell, unit) => (isBlank(cell) ? '' : `${cell} ${unit} `);
    return (row) =>
        readLength(
            part(cellOf(row, mapping.wholeHours), 'h') + part(cellOf(row, mapping.minutes), 'min'),
        );
};

/** Makes `row => minutes`, a session's length to the nearest one. */
export const createMinutesReader = (sheet) =>
    sheet.mapping.wholeHours ? fromTwoColumns(sheet) : fromOneColumn(sheet);
