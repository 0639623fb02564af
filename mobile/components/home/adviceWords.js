import { personalReading, recordsOn, reportWarnings, warningsOn } from '@plimsoll/core';
import { formatNumber } from '../../src/i18n/format.js';
import { listNames } from '../brief/briefWords.js';
import { describeReport } from '../checkIn/painWords.js';

const WARNINGS = {
    pain: {
        icon: 'bandage',
        tone: 'bad',
        values: (t, pain) => ({
            place: describeReport(t, pain).toLowerCase(),
            context: pain.isUrgent ? 'urgent' : undefined,
        }),
    },
    illness: { icon: 'thermometer', tone: 'bad' },
    lowest_answer: {
        icon: 'alert-circle-outline',
        tone: 'caution',
        values: (t, { items }) => {
            const [first, ...rest] = items.map((item) => t(`checkIn.items.${item}`));
            const names = [first, ...rest.map((name) => name.toLowerCase())];
            return { items: listNames(t, names), count: items.length };
        },
    },
    high_load: {
        icon: 'trending-up',
        tone: 'caution',
        values: (_t, { lastNight }) => ({ context: lastNight ? 'lastNight' : undefined }),
    },
};

/** "Below your usual 69. Sleep is 2, usually 4." */
export const personalLine = (t, history, today) => {
    const { usual, standing, checkInsToGo, drop, lowestItem } = personalReading(history, today);
    const about = (key, answer) =>
        t(`home.personal.${key}`, {
            ...answer,
            item: t(`checkIn.items.${answer.item}`),
            context: answer.item,
        });
    return [
        standing && t(`home.personal.${standing}`, { usual: formatNumber(usual) }),
        drop ? about('drop', drop) : lowestItem && about('lowest', { item: lowestItem }),
        checkInsToGo > 0 && t('home.personal.learning', { count: checkInsToGo }),
    ]
        .filter(Boolean)
        .join(' ');
};

/** Each as a Callout's props. */
export const warningLines = (t, history, checkIns, today) =>
    [...reportWarnings(recordsOn(checkIns, today)), ...warningsOn(history, today)].map(
        (warning) => {
            const { values, ...look } = WARNINGS[warning.code];
            return { ...look, text: t(`home.warnings.${warning.code}`, values?.(t, warning)) };
        },
    );
