import { isBlank, toWords } from '../cells/text.js';
import { quote, shorten } from '../wording.js';

const SAMPLE_SIZE = 50;

const letterOf = (index) =>
    (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
    String.fromCharCode(65 + (index % 26));

/** A row's cell. A short row, or a field with no column, gives an empty one. */
export const cellOf = (row, column) => (column && row.cells[column.index]) ?? '';

export const describeColumn = (header, index, rows) => {
    const samples = [];
    for (const { cells } of rows) {
        if (cells[index] && !isBlank(cells[index])) samples.push(cells[index].trim());
        if (samples.length === SAMPLE_SIZE) break;
    }
    const letter = letterOf(index);
    return {
        index,
        letter,
        header,
        samples,
        words: toWords(header),
        title: header ? quote(header) : `column ${letter}`,
        option: `${letter}: ${shorten(header) || '(no header)'}`,
    };
};

/** Each distinct filled cell of a column, as `{ cell, count, value }`, if `parse` can read it. */
export const tally = (rows, column, parse) => {
    const counts = new Map();
    for (const row of rows) {
        const cell = cellOf(row, column);
        counts.set(cell, (counts.get(cell) ?? 0) + 1);
    }
    const entries = [];
    for (const [cell, count] of counts) {
        const value = isBlank(cell) ? null : parse(cell);
        if (value !== null) entries.push({ cell, count, value });
    }
    return entries;
};

/** How many rows of a tally have a value that passes `test`. */
export const countRows = (entries, test = () => true) =>
    entries.reduce((sum, { count, value }) => (test(value) ? sum + count : sum), 0);
