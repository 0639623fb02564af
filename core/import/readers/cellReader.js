import { isBlank } from '../cells/text.js';
import { FIELD_LABELS } from '../columns/fields.js';
import { badCell, isProblem, missing } from '../problem.js';
import { remember } from '../remember.js';
import { cellOf, countRows, tally } from '../table/column.js';

export const SKIP_LINES = 'Skip those lines';
const LEAVE_OUT = 'Import them without it';

// Above this share, unreadable cells are how the column is written, not slips.
const SLIP_SHARE = 0.2;

const withFault = (field, read) => (cell) =>
    read(cell, (fault) => badCell(FIELD_LABELS[field], cell, fault));

const byRow = (column, readCell) => (row) => readCell(cellOf(row, column));

/**
 * Makes `cell => value` from `read(cell, fault)`, which returns the value or `fault('is wrong')`.
 * An empty cell is a problem.
 */
export const requiredCellReader = (field, read) => {
    const readCell = withFault(field, read);
    return remember((cell) => (isBlank(cell) ? missing(FIELD_LABELS[field]) : readCell(cell)));
};

/** Makes `row => value` in that way, from the field's column. */
export const requiredReader = (field, { mapping }, read) =>
    byRow(mapping[field], requiredCellReader(field, read));

/** The same for a field that may be `empty`. The user can keep rows whose cell is unreadable. */
export const optionalReader = (field, { rows, mapping, decide }, empty, read) => {
    const column = mapping[field];
    if (!column) return () => empty;

    const readCell = withFault(field, read);
    const entries = tally(rows, column, readCell);
    const problem = entries.find(({ value }) => isProblem(value))?.value;
    const answer =
        problem &&
        decide({
            key: `unreadable:${column.letter}`,
            message: `${problem.reason} What should happen to such lines?`,
            options: [LEAVE_OUT, SKIP_LINES],
            guess: SKIP_LINES,
            settled: countRows(entries, isProblem) <= Math.max(1, rows.length * SLIP_SHARE),
        });
    return byRow(
        column,
        remember((cell) => {
            if (cell === '') return empty;
            const value = readCell(cell);
            return isProblem(value) && (answer === LEAVE_OUT || isBlank(cell)) ? empty : value;
        }),
    );
};
