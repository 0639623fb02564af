// All the work that grows with a file's rows. It answers in strings, which cross threads cheaply.
import { overLimit, Refusal } from '@plimsoll/core';
import { groupSkipped, readSpreadsheet, totalsOf } from '@plimsoll/core/import';
import { batchRowsOf } from '../../models/importBatch.js';

const withoutReadOnly = (read, { members = [], tier }) => {
    const closed = new Set(members.filter(({ readOnly }) => readOnly).map(({ id }) => id));
    const isOpen = ({ athleteId }) => !closed.has(athleteId);
    const records = [...read.checkIns, ...read.logs];
    const left = records.filter((record) => !isOpen(record));
    if (left.length === 0) return read;
    const refusal = overLimit(tier, 'athletes');
    if (left.length === records.length) throw refusal;
    const skipped = left.map(({ line, athlete }) => ({
        line,
        reason: `${athlete} is read-only. ${refusal.message}`,
    }));
    return {
        ...read,
        checkIns: read.checkIns.filter(isOpen),
        logs: read.logs.filter(isOpen),
        skipped: [...read.skipped, ...skipped].sort((a, b) => a.line - b.line),
    };
};

const previewOf = ({ checkIns, logs, skipped, ...rest }, { rows }) => ({
    checkIns: checkIns.slice(0, rows),
    logs: logs.slice(0, rows),
    skipped: skipped.slice(0, rows),
    reasons: groupSkipped(skipped),
    ...rest,
});

const readFile = ({ preview, ...file }) => {
    const read = withoutReadOnly(readSpreadsheet(file), file);
    const { athleteIds, ...totals } = totalsOf(read);
    const { firstDate, lastDate } = totals;
    const isReady = read.questions.length === 0 && athleteIds.length > 0;
    return {
        totals,
        questions: read.questions,
        batch: isReady ? { athleteIds, firstDate, lastDate, ...batchRowsOf(read, file.now) } : null,
        previewJson: preview && JSON.stringify(previewOf(read, preview)),
    };
};

export default (file) => {
    try {
        return readFile(file);
    } catch (error) {
        // A thrown error would reach the other thread without its class.
        if (error instanceof Refusal) return { refusal: error.toJSON() };
        throw error;
    }
};
