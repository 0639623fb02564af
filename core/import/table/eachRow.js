import Papa from 'papaparse';

const countOf = (character, text) => text.split(character).length - 1;

/**
 * Calls `visit({ line, cells, hasBadQuote, lineCount })` for each row, empty ones too. `line` is
 * where the row starts, counting from 1; a quoted cell can run over several.
 */
export const eachRow = (text, { delimiter, newline, preview }, visit) => {
    let line = 1;
    Papa.parse(text, {
        delimiter,
        newline,
        preview,
        fastMode: false, // fast mode splits the whole text before the first row
        step: ({ data: cells, errors, meta }) => {
            // Split at LF, a CRLF leaves its CR on a last cell that isn't quoted.
            const endsInCrlf =
                text.startsWith('\r\n', meta.cursor - 2) && text[meta.cursor - 3] !== '"';
            if (endsInCrlf) cells.push(cells.pop().replace(/\r$/, ''));

            let lineCount = 1;
            for (const cell of cells) {
                if (cell.includes(newline)) lineCount += countOf(newline, cell);
            }
            visit({ line, cells, hasBadQuote: errors.length > 0, lineCount });
            line += lineCount;
        },
    });
};

export const isFilled = (cell) => cell.trim() !== '';
