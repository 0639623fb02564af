import { loadOf } from '../../load.js';
import { LOG_FIELDS } from '../columns/fields.js';
import { createMinutesReader } from '../readers/minutes.js';
import { createRpeReader } from '../readers/rpe.js';
import { createTypeReader } from '../readers/sessionType.js';
import { createNotDoneReader } from '../readers/status.js';
import { readRecords } from './readRecords.js';

const DAY_BEFORE = "The day before the row's date";
const YESTERDAY = /\b(?:yesterdays?|previous day|last night)\b/;

// A morning form often asks about yesterday's training.
const decideDayShift = ({ mapping, decide }) => {
    const column = [mapping.rpe, mapping.minutes].find(({ words }) => YESTERDAY.test(words));
    const answer =
        column &&
        decide({
            key: 'sessionDay',
            message: `On which day were the sessions in ${column.title}?`,
            options: [DAY_BEFORE, "On the row's date"],
            guess: DAY_BEFORE,
        });
    return answer === DAY_BEFORE ? -1 : 0;
};

export const readLogs = (sheet) => {
    const ruleOut = createNotDoneReader(sheet);
    // The figures of a session that never took place are no evidence of a scale or a unit.
    const done = { ...sheet, rows: sheet.rows.filter((row) => !ruleOut(row)) };
    const readers = {
        rpe: createRpeReader(done),
        minutes: createMinutesReader(done),
        type: createTypeReader(done),
    };
    const dayShift = decideDayShift(sheet);
    const read = readRecords(
        { noun: 'Session', group: LOG_FIELDS, readers, dayShift, ruleOut },
        sheet,
    );
    for (const log of read.records) log.load = loadOf(log);
    return read;
};
