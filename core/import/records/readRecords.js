import { isBlank } from '../cells/text.js';
import { isProblem } from '../problem.js';
import { cellOf } from '../table/column.js';

/**
 * Reads one kind of record from every row, with a reader for each field: `{ records, skipped }`.
 * Where a file holds check-ins and sessions, a row may fill only one group of fields.
 */
export const readRecords = ({ noun, group, readers, dayShift = 0, ruleOut }, sheet) => {
    const { rows, groups, mapping, athleteOf, dayOf } = sheet;
    const fields = Object.entries(readers);
    const otherGroup = groups.find((other) => other !== group);
    const fills = (row, { required }) =>
        required.some((field) => !isBlank(cellOf(row, mapping[field])));

    const readRow = (row) => {
        const athlete = athleteOf(row);
        if (isProblem(athlete)) return athlete;
        const objection = ruleOut?.(row);
        if (objection) return objection;
        const date = dayOf(row, athlete.timeZone, dayShift);
        if (isProblem(date)) return date;
        const record = { line: row.line, athlete: athlete.name, athleteId: athlete.id, date };
        for (const [field, read] of fields) {
            record[field] = read(row);
            if (isProblem(record[field])) return record[field];
        }
        return record;
    };

    const [records, skipped] = [[], []];
    for (const row of rows) {
        if (otherGroup && !fills(row, group) && fills(row, otherGroup)) continue;
        const result = readRow(row);
        if (!isProblem(result)) records.push(result);
        else
            skipped.push({
                line: row.line,
                reason: otherGroup ? `${noun}: ${result.reason}` : result.reason,
            });
    }
    return { records, skipped };
};
