// Turns series of daily values into chart-kit's rows, in which `x` is the day's index.
import { withoutGaps } from '@plimsoll/core';

export const keyOf = (seriesIndex) => `series${seriesIndex}`;

// Two empty rows give the first and last day a whole slot.
const padded = (rows, count) => [{ x: -0.5 }, ...rows, { x: count - 0.5 }];

export const lineRows = (series) => {
    const rows = series[0].values.map((_, x) => ({ x }));
    series.forEach(({ values }, index) => {
        const key = keyOf(index);
        for (const row of rows) row[key] = values[row.x];
    });
    return padded(rows, rows.length);
};

/** Each bar is one upright stroke, so a year of them is a single path instead of 365 views. */
export const barRows = ([{ values }]) =>
    padded(
        values.flatMap((value, x) =>
            value ? [0, value, null].map((y) => ({ x, [keyOf(0)]: y })) : [],
        ),
        values.length,
    );

/** A line needs two neighbouring days, so a value between two gaps would not be drawn. */
export const isLone = (values, index) => values[index - 1] == null && values[index + 1] == null;

/** The y axis holds `domain` and every value. With no domain it runs from zero to a round number. */
export const axisFor = (series, domain) => {
    const drawn = series.flatMap(({ values }) => withoutGaps(values));
    if (domain) return [Math.min(...domain, ...drawn), Math.max(...domain, ...drawn)];
    // Left to itself, chart-kit draws a range of nothing but zeros from -1 to 1.
    return drawn.some(Boolean) ? { includeZero: true, nice: true } : [0, 100];
};
