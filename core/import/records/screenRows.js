import { isBlank, toWords } from '../cells/text.js';
import { createFieldCounter, rankHeader } from '../columns/rankHeader.js';
import { badCell, missing } from '../problem.js';
import { remember } from '../remember.js';
import { cellOf } from '../table/column.js';
import { isFilled } from '../table/eachRow.js';

const FIELDS_IN_A_HEADER = 3;

// An unquoted "7,5" pushes cells to the right. Where the last column may be empty, all that
// sticks out is an empty cell.
const createOverflowTest = (rows, width) => {
    const mayEndEmpty = rows.some(({ cells }) => cells.length === width && !isFilled(cells.at(-1)));
    return ({ cells }) =>
        cells.length > width && cells.findLastIndex(isFilled) >= (mayEndEmpty ? width - 1 : width);
};

/**
 * Parts the rows that can be records from those that can't: totals, further headers, broken lines.
 * It comes first, so that a total's figures never count as evidence of a scale or a unit.
 */
export const screenRows = ({ rows, columns, mapping, parseStamp }) => {
    const wordsOf = remember(toWords);
    const namesDate = remember((cell) => !/\d/.test(cell) && rankHeader('date', wordsOf(cell)) > 0);
    const countFieldsNamed = createFieldCounter();
    const isHeader = ({ cells }) =>
        cells.some(namesDate) && countFieldsNamed(cells) >= FIELDS_IN_A_HEADER;
    const repeatsHeader = (row) =>
        Object.values(mapping).every((column) => wordsOf(cellOf(row, column)) === column.words);
    const overflows = createOverflowTest(rows, columns.length);
    let otherTableLine = null;

    const reasonToSkip = (row) => {
        const date = cellOf(row, mapping.date);
        const isDated = parseStamp(date) !== null;
        if (!isDated && isHeader(row)) {
            otherTableLine = repeatsHeader(row) ? null : row.line;
            if (!otherTableLine) return 'It repeats the header.';
        }
        if (otherTableLine) {
            return `A table with other columns starts on line ${otherTableLine}. Import it on its own.`;
        }
        if (row.hasBadQuote) return 'It has a stray quotation mark.';
        if (overflows(row)) {
            return 'It has more cells than the header. A value that holds the separator needs quotes.';
        }
        if (isDated) return null;
        const fault = 'is not a real date with a year, such as 2026-03-31';
        return (isBlank(date) ? missing('date') : badCell('date', date, fault)).reason;
    };

    const [dated, skipped] = [[], []];
    for (const row of rows) {
        const reason = reasonToSkip(row);
        if (reason) skipped.push({ line: row.line, reason });
        else dated.push(row);
    }
    return { dated, skipped };
};
