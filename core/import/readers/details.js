import { LIMITS, RANGES } from '../../limits.js';
import { BODY_SIDES } from '../../pain.js';
import { CHECK_IN_KINDS } from '../../readiness.js';
import { isStorableText } from '../../text.js';
import { parseDuration } from '../cells/duration.js';
import { parseYesNo, parseKind, parsePainArea, parsePainSide } from '../cells/keywords.js';
import { isBlank, unescapeFormula } from '../cells/text.js';
import { isWellnessExport } from '../exportColumns.js';
import { optionalReader } from './cellReader.js';
import { decideUnit, HOURS } from './durationUnits.js';

const createHoursReader = (sheet) => {
    const { min, max } = RANGES.hoursSlept;
    const expected = { usual: HOURS, mostHours: 24, mostMinutes: 24 * 60 };
    const { unit, toMinutes } = decideUnit(sheet.mapping.hoursSlept, expected, sheet);
    const toHours = ({ number, clock, minutes }) =>
        clock ?? (unit === HOURS ? number : null) ?? (minutes ?? toMinutes(number)) / 60;

    return optionalReader('hoursSlept', sheet, null, (cell, fault) => {
        const length = parseDuration(cell);
        if (!length) return fault('is not a length of time, such as 7.5 or 7:30');
        const hours = toHours(length);
        return hours >= min && hours <= max ? hours : fault(`is out of range (${min}–${max})`);
    });
};

const createNotesReader = (sheet) => {
    // Our own notes come back to the letter. Elsewhere, padding and "n/a" are not notes.
    const isOurs = isWellnessExport(sheet.columns);
    return optionalReader('notes', sheet, null, (cell, fault) => {
        if (!isOurs && isBlank(cell)) return null;
        const note = unescapeFormula(isOurs ? cell : cell.trim());
        if (note.length > LIMITS.notes)
            return fault(`is over ${LIMITS.notes.toLocaleString('en')} characters`);
        return isStorableText(note) ? note : fault('holds characters that are not text');
    });
};

const saysNo = (cell) => parseYesNo(cell) === false;

/** For each of a check-in's optional fields, `row => value`. */
export const createDetailReaders = (sheet) => {
    const keyword = (field, empty, parse, expected) =>
        optionalReader(
            field,
            sheet,
            empty,
            (cell, fault) => parse(cell) ?? (saysNo(cell) ? empty : fault(`is not ${expected}`)),
        );
    return {
        kind: keyword('kind', 'daily', parseKind, `one of: ${CHECK_IN_KINDS.join(', ')}`),
        hoursSlept: createHoursReader(sheet),
        notes: createNotesReader(sheet),
        ill: keyword('ill', null, parseYesNo, 'yes or no'),
        painArea: keyword('painArea', null, parsePainArea, 'a body area, such as knee'),
        painSide: keyword('painSide', null, parsePainSide, `one of: ${BODY_SIDES.join(', ')}`),
    };
};
