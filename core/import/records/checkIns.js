import { readinessOf } from '../../readiness.js';
import { CHECK_IN_FIELDS } from '../columns/fields.js';
import { createAnswerTimeReader } from '../readers/answerTime.js';
import { createDetailReaders } from '../readers/details.js';
import { createRatingReaders } from '../readers/ratings.js';
import { readRecords } from './readRecords.js';

// An athlete has one daily check-in a date. Pre and post ones may repeat, so each is its own.
const slotOf = ({ kind, date, athleteId, athlete, line }) =>
    kind === 'daily' ? `${date} ${athleteId ?? athlete}` : line;

const latestBySlot = (checkIns, sheet) => {
    const answeredAt = createAnswerTimeReader(sheet);
    const rowOnLine = new Map(sheet.rows.map((row) => [row.line, row]));
    const timeOf = ({ line }) => answeredAt(rowOnLine.get(line));
    const latest = new Map();
    for (const checkIn of checkIns) {
        const slot = slotOf(checkIn);
        const rival = latest.get(slot);
        if (!rival || timeOf(checkIn) >= timeOf(rival)) latest.set(slot, checkIn);
    }
    return latest;
};

export const readCheckIns = (sheet) => {
    const readers = { ...createRatingReaders(sheet), ...createDetailReaders(sheet) };
    const { records: answers, skipped } = readRecords(
        { noun: 'Check-in', group: CHECK_IN_FIELDS, readers },
        sheet,
    );
    const latest = latestBySlot(answers, sheet);
    const kept = new Set(latest.values());
    const records = [];
    for (const checkIn of answers) {
        if (kept.has(checkIn)) {
            checkIn.readiness = readinessOf(checkIn);
            records.push(checkIn);
        } else {
            const reason = `Check-in replaced by a later answer, on line ${latest.get(slotOf(checkIn)).line}.`;
            skipped.push({ line: checkIn.line, reason });
        }
    }
    return { records, skipped };
};
