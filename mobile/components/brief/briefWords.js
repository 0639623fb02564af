import { CHRONIC_DAYS, percentFromAverage } from '@plimsoll/core';
import { formatDay, formatNumber } from '../../src/i18n/format.js';
import { describeReport, reportLabel } from '../checkIn/painWords.js';

/** "Ada, Jonas and Leo", or past `most` names "Ada, Jonas and 2 more". */
export const listNames = (t, names, most = Infinity) => {
    const more = names.length - most;
    const parts =
        more > 0 ? [...names.slice(0, most), t('brief.names.more', { count: more })] : names;
    if (parts.length === 1) return parts[0];
    return t('brief.names.last', { names: parts.slice(0, -1).join(', '), last: parts.at(-1) });
};

const SENTENCES = {
    pain: (t, reason, today) =>
        t(reason.date === today ? 'brief.reasons.report' : 'brief.reasons.earlierReport', {
            report: describeReport(t, reason),
            day: formatDay(reason.date, today),
        }),
    lowest_answer: (t, { item, value, usual }) =>
        t(usual === null ? 'brief.reasons.answer' : 'brief.reasons.answerAgainstUsual', {
            item: t(`checkIn.items.${item}`),
            value,
            usual,
        }),
    below_usual: (t, { value, usual, hoursSlept }) =>
        t(hoursSlept === null ? 'brief.reasons.belowUsual' : 'brief.reasons.belowUsualWithSleep', {
            value,
            usual: formatNumber(usual),
            hours: formatNumber(hoursSlept, 1),
        }),
    load_spike: (t, { value, knownDays }) =>
        t('brief.reasons.loadSpike', {
            percent: percentFromAverage(value),
            known: knownDays,
            days: CHRONIC_DAYS,
        }),
};

/** "Left hamstring. Soreness 1, usually 4." `date` is the athlete's today. */
export const describeReasons = (t, { reasons, date }) =>
    reasons.map((reason) => SENTENCES[reason.code](t, reason, date)).join(' ');

/** A Badge's props for the most pressing reason. */
export const badgeFor = (t, [reason]) =>
    reason.code === 'pain'
        ? { label: reportLabel(t, reason), tone: 'bad' }
        : { label: t(`brief.badges.${reason.item ?? reason.code}`), tone: 'caution' };
