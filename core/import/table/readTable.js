import { importTooLarge } from '../../imported.js';
import { LIMITS } from '../../limits.js';
import { Refusal } from '../../refusal.js';
import { tidy } from '../cells/text.js';
import { describeColumn } from './column.js';
import { eachRow, isFilled } from './eachRow.js';
import { findHeader, withUpper } from './findHeader.js';

const MAX_COLUMNS = 500;
const MAX_LINES = 2 ** 20; // a whole Excel sheet, which is sometimes saved with its empty rows
const WORKBOOK_OR_BINARY = /^PK\p{Cc}|^%PDF|^[^\n]{0,20}\0/u;
const MAX_HEADER_LENGTH = 400;
const UNIT =
    /^[([]?(?:(?:h+|hrs?|hours?|m+|mins?|minutes?|s|secs?|seconds?)(?::mm|:ss)*[)\].]?$|[016] ?(?:-|to) ?\d+(?![\d/.-])|\d+ ?=)/;

const checkText = (text) => {
    const limit = LIMITS.importBytes;
    if (text.length > limit || new TextEncoder().encode(text).length > limit) {
        throw importTooLarge();
    }
    if (WORKBOOK_OR_BINARY.test(text)) {
        throw new Refusal('invalid', 'This file can\'t be read as text. Save it as "CSV UTF-8".');
    }
};

const splitRows = (text, layout) => {
    const [above, rows] = [[], []];
    eachRow(text, layout, (row) => {
        if (row.line > MAX_LINES) throw importTooLarge(`${MAX_LINES.toLocaleString('en')} lines`);
        const width = row.cells.findLastIndex(isFilled) + 1;
        if (width === 0) return;
        if (width > MAX_COLUMNS) throw importTooLarge(`${MAX_COLUMNS} columns`);
        if (row.hasBadQuote && row.lineCount > 1) {
            throw new Refusal(
                'invalid',
                `A stray quotation mark on line ${row.line} hides the lines after it. Remove it and try again.`,
            );
        }
        if (rows.length === LIMITS.importRows) {
            throw importTooLarge(`${LIMITS.importRows.toLocaleString('en')} rows`);
        }
        (row.line > layout.line ? rows : above).push(row);
    });
    return { header: above.pop(), above, rows };
};

const isUnit = (cell = '') => UNIT.test(tidy(cell));

const isUnitsRow = ({ cells }) =>
    cells.some(isUnit) && cells.every((cell) => isUnit(cell) || !/\d/.test(cell));

/** The text as `{ title, columns, rows }`: what stands above the header, the header, the rest. */
export const readTable = (file) => {
    checkText(file);
    const text = file.replace(/^\uFEFF+/, '');
    const layout = findHeader(text);
    if (!layout) throw new Refusal('invalid', 'The file is empty.');

    const { header, above, rows } = splitRows(text, layout);
    if (rows.length === 0)
        throw new Refusal('invalid', 'The file needs a header, with rows under it.');

    const upper = above.at(-1)?.line === header.line - 1 ? above.at(-1).cells : [];
    const units = rows.length > 1 && isUnitsRow(rows[0]) ? rows.shift().cells : [];
    const columns = withUpper(header.cells.slice(0, MAX_COLUMNS), upper).map((name, index) => {
        const unit = isUnit(units[index]) ? units[index] : '';
        return describeColumn(`${name} ${unit}`.trim().slice(0, MAX_HEADER_LENGTH), index, rows);
    });
    return { title: above.flatMap(({ cells }) => cells.filter(isFilled)).join(' '), columns, rows };
};
