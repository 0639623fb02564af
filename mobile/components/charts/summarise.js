import { mean, withoutGaps } from '@plimsoll/core';
import { formatDate } from '../../src/i18n/format.js';

const summariseSeries = (t, { label, values }, format) => {
    const present = withoutGaps(values);
    if (present.length === 0) return t('charts.summary.empty', { label });
    return t('charts.summary.series', {
        label,
        count: present.length,
        last: format(present[present.length - 1]),
        mean: format(mean(present)),
        low: format(Math.min(...present)),
        high: format(Math.max(...present)),
    });
};

/** What a screen reader says in place of the drawing. */
export const summarise = (t, dates, series, format) =>
    [
        t('charts.summary.span', {
            from: formatDate(dates[0], 'withYear'),
            to: formatDate(dates[dates.length - 1], 'withYear'),
        }),
        ...series.filter(({ label }) => label).map((one) => summariseSeries(t, one, format)),
    ].join(' ');
