import { addDays } from '@plimsoll/core';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import i18next from '../../src/i18n/index.js';

const { t } = i18next;

/** "60 min · RPE 7" */
export const effortText = ({ plannedMinutes, plannedRpe }) =>
    joinDetails(
        plannedMinutes && t('terms.minutes', { minutes: plannedMinutes }),
        plannedRpe && t('terms.rpe', { rpe: plannedRpe }),
    );

/** "11 Jan – 17 Jan" */
export const weekRangeText = (monday) =>
    t('planner.week.range', { from: formatDate(monday), to: formatDate(addDays(monday, 6)) });
