import { PLAN_LIMITS } from '@plimsoll/core';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import i18next from '../../src/i18n/index.js';

const { t } = i18next;

export const LIMIT_NAMES = Object.keys(PLAN_LIMITS.free);

export const tierName = (tier) => t(`terms.tiers.${tier}`);

/** "5 teams". Null is unlimited. */
export const countText = (limit, count) =>
    count === null ? t(`plans.unlimited.${limit}`) : t(`plans.count.${limit}`, { count });

/** "5 teams · 60 athletes · 100 templates" */
export const limitsText = (tier) =>
    joinDetails(...LIMIT_NAMES.map((limit) => countText(limit, PLAN_LIMITS[tier][limit])));

/** When the plan renews or ends. A plan without a period was granted by the operator. */
export const termText = ({ tier, status, period, currentPeriodEnd }) => {
    const running = tier === 'free' ? 'free' : (period ?? 'granted');
    return t(`plans.term.${status === 'active' ? running : status}`, {
        tier: tierName(tier),
        date: currentPeriodEnd && formatDate(currentPeriodEnd, 'withYear'),
    });
};

/** What a downgrade left above the limits, or null. */
export const readOnlyText = ({ tier, usage, limits }) => {
    const things = LIMIT_NAMES.filter((limit) => usage[limit] > (limits[limit] ?? Infinity))
        .map((limit) => countText(limit, usage[limit] - limits[limit]))
        .join(', ');
    return things ? t('plans.readOnly.summary', { tier: tierName(tier), things }) : null;
};
