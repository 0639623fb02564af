import { formatDate } from '../../src/i18n/format.js';

export const nameOfFile = (t, { fileName }) => fileName || t('importing.pasted');

export const describeDates = (t, { firstDate, lastDate }) => {
    if (!firstDate) return null;
    const [first, last] = [firstDate, lastDate].map((date) => formatDate(date, 'withYear'));
    return first === last ? first : t('importing.dates', { first, last });
};

/** "Lines 4, 9–12" */
export const describeLines = (t, { lines, count }) => {
    const runs = [];
    for (const line of lines) {
        if (runs.at(-1)?.last === line - 1) runs.at(-1).last = line;
        else runs.push({ first: line, last: line });
    }
    const listed = runs
        .map(({ first, last }) => (first === last ? first : `${first}–${last}`))
        .join(', ');
    return count > lines.length
        ? t('importing.moreLines', { lines: listed, count: count - lines.length })
        : t('importing.lines', { lines: listed, count });
};
