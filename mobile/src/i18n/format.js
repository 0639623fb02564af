// How figures, dates and failures are worded everywhere in the app.
import { daysBetween, REFUSAL_STATUS } from '@plimsoll/core';
import moment from 'moment';
import i18next from './index.js';

const { t } = i18next;

export const NO_FIGURE = '—';

const numberFormats = [];

export const formatNumber = (value, decimals = 0) => {
    if (value == null) return NO_FIGURE;
    numberFormats[decimals] ??= new Intl.NumberFormat(i18next.language, {
        maximumFractionDigits: decimals,
    });
    return numberFormats[decimals].format(value);
};

/** ACWR and its kin always show two decimals. */
export const formatRatio = (value) => (value == null ? NO_FIGURE : value.toFixed(2));

/** 90 is "1:30". */
export const formatSeconds = (seconds) =>
    `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const DATE_PATTERNS = t('common.dateFormats', { returnObjects: true });

// A date has no zone, so it can skip moment's parser, which is most of the cost.
const momentOf = (date) =>
    /^\d{4}-\d\d-\d\d$/.test(date) ? moment.utc(Date.parse(date)) : moment(date);

/** `style` is a key of `common.dateFormats`. It takes a date, or a time on the device's clock. */
export const formatDate = (date, style = 'short') => momentOf(date).format(DATE_PATTERNS[style]);

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "Today", "Mon 4 Jan", or with the year where that differs. */
export const formatDay = (date, today) => {
    const near = NEAR_DAYS[daysBetween(today, date)];
    if (near) return t(`common.${near}`);
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'withYear');
};

export const formatAge = (time, now) => moment(Math.min(new Date(time), now)).from(now);

export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** "4 × 5 · 80 kg · rest 3:00" */
export const formatPrescription = ({ sets, reps, load, restSec }) => {
    const volume =
        sets && reps ? `${sets} × ${reps}` : reps || (sets && t('terms.setCount', { count: sets }));
    return joinDetails(
        volume,
        load,
        restSec > 0 && t('terms.rest', { time: formatSeconds(restSec) }),
    );
};

/** Core and the server word their messages in English, which is also the key of a translation. */
export const messageText = (message) =>
    i18next.getResource(i18next.language, 'messages', message, { keySeparator: false }) ?? message;

export const failureText = ({ code, message, fields = {} }) => {
    if (code === 'unreachable') return t('common.unreachable');
    const isFromServer = code === 'internal' || code in REFUSAL_STATUS;
    return isFromServer
        ? messageText(Object.values(fields)[0] ?? message)
        : t('common.deviceFailure');
};
