import { formatMark, marginOver } from '@plimsoll/core';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import i18next from '../../src/i18n/index.js';

/** "60 m · Final" */
export const eventTitle = ({ event, round }) => joinDetails(event, round);

export const formatMargin = (record, value) =>
    formatMark({ ...record, value: marginOver(record, value) });

/** "0.21 s better since March 2026", once the first mark has been beaten. */
export const improvementText = ({ marks: [first], best }) =>
    best === first
        ? null
        : i18next.t('results.improved', {
              margin: formatMargin(first, best.value),
              since: formatDate(first.date, 'month'),
          });
