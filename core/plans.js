import { Refusal } from './refusal.js';

export const TIERS = ['free', 'pro', 'elite'];
export const PERIODS = ['month', 'year'];
export const PLAN_STATUSES = ['active', 'past_due', 'canceled', 'expired'];

/** Null is unlimited. */
export const PLAN_LIMITS = {
    free: { teams: 1, athletes: 8, templates: 5 },
    pro: { teams: 5, athletes: 60, templates: 100 },
    elite: { teams: 20, athletes: 300, templates: null },
};

/** The lowest tier that has each paid feature. */
export const FEATURE_TIERS = {
    attention: 'pro',
    matrix: 'pro',
    impact: 'pro',
    alerts: 'pro',
    competitions: 'pro',
    export: 'pro',
    analytics: 'elite',
};

const TIER_NAMES = { free: 'Free', pro: 'Pro', elite: 'Elite' };

/** A plan keeps its tier to the end of its period, even when unpaid or cancelled. */
export const tierAt = (plan, now) =>
    plan && plan.status !== 'expired' && Date.parse(plan.currentPeriodEnd) > now
        ? plan.tier
        : 'free';

export const hasFeature = (tier, feature) =>
    TIERS.indexOf(tier) >= TIERS.indexOf(FEATURE_TIERS[feature]);

/** Whether there is room behind `count` older ones. */
export const hasRoom = (tier, limit, count) => count < (PLAN_LIMITS[tier][limit] ?? Infinity);

export const overLimit = (tier, limit) => {
    const allowed = PLAN_LIMITS[tier][limit];
    const noun = allowed === 1 ? limit.slice(0, -1) : limit;
    const message = `The ${TIER_NAMES[tier]} plan has room for ${allowed} ${noun}.`;
    return new Refusal('plan_limit', message, { limit });
};

export const needsUpgrade = (feature) => {
    const message = `This needs the ${TIER_NAMES[FEATURE_TIERS[feature]]} plan.`;
    return new Refusal('plan_required', message, { feature });
};
