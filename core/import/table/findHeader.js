import Papa from 'papaparse';
import { createFieldCounter } from '../columns/rankHeader.js';
import { eachRow, isFilled } from './eachRow.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_CHARACTERS = 65536;
const SEARCHED_ROWS = 50;

// Splitting at LF also reads CRLF, and a file that mixes the two.
const newlineOf = (start) =>
    Papa.parse(start, { preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';

// A quote opens a cell only straight after the delimiter, so in `a, "b, c"` the space is part of it.
const withPadding = ({ delimiter, cells }, text) =>
    cells.slice(1).every((cell) => cell.startsWith(' ')) &&
    new RegExp(`[${delimiter}] "[^"]`).test(text) &&
    !text.includes(`${delimiter}"`)
        ? `${delimiter} `
        : delimiter;

/** A header's cells, each empty one taken from the row above, as merged cells are saved. */
export const withUpper = (cells, upper) =>
    cells.map((cell, index) => cell.trim() || (upper[index] ?? ''));

/**
 * The header's line, and how the file is split: the row and delimiter that name the most fields.
 * Counting separators instead would be misled by titles and decimal commas.
 */
export const findHeader = (text) => {
    const start = text.slice(0, SEARCHED_CHARACTERS);
    const newline = newlineOf(start);
    const countFieldsNamed = createFieldCounter();
    const candidates = [];
    for (const delimiter of DELIMITERS) {
        let upper = [];
        eachRow(start, { delimiter, newline, preview: SEARCHED_ROWS }, ({ line, cells }) => {
            if (!cells.some(isFilled)) return;
            const labels = cells.filter((cell) => /\p{L}/u.test(cell));
            // One known word is as likely to be a title or a note as a header.
            const fields =
                countFieldsNamed(labels) > 1 ? countFieldsNamed(withUpper(cells, upper)) : 1;
            upper = cells;
            candidates.push({ delimiter, line, cells, fields, labels: labels.length });
        });
    }
    const [best] = candidates.sort(
        (a, b) => b.fields - a.fields || b.labels - a.labels || a.line - b.line,
    );
    return best && { line: best.line, delimiter: withPadding(best, text), newline };
};
