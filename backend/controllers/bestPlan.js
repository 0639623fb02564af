import { tierAt, TIERS } from '@plimsoll/core';

const endOf = ({ currentPeriodEnd }) => Date.parse(currentPeriodEnd) || 0;

/** Of a coach's grant and subscriptions, the one with the highest tier now, and then the last to end. */
export const bestPlanAt = (plans, now) => {
    const rankOf = (plan) => TIERS.indexOf(tierAt(plan, now));
    return plans.toSorted((a, b) => rankOf(b) - rankOf(a) || endOf(b) - endOf(a))[0];
};

export const bestTierAt = (plans, now) => tierAt(bestPlanAt(plans, now), now);
