import { hasFeature, hasRoom, TIERS } from '@plimsoll/core';
import { useState } from 'react';

export const PAID_TIERS = TIERS.slice(1);

export const tiersAbove = (tier) => TIERS.slice(TIERS.indexOf(tier) + 1);

/** The higher tiers that have the feature, or room for all that counts against the limit. */
export const tiersThatHelp = ({ tier, usage }, { limit, feature }) =>
    tiersAbove(tier).filter((higher) =>
        limit ? hasRoom(higher, limit, usage[limit] - 1) : hasFeature(higher, feature),
    );

/** What the coach has picked among `tiers`: at first the next one up, billed as they are now. */
export const usePlanChoice = (plan, tiers) => {
    const [pickedTier, setTier] = useState();
    const [pickedPeriod, setPeriod] = useState();
    const nextUp = tiers.find((tier) => tiersAbove(plan.tier).includes(tier));
    return {
        tiers,
        tier: tiers.includes(pickedTier) ? pickedTier : (nextUp ?? tiers.at(-1)),
        period: pickedPeriod ?? plan?.period ?? 'month',
        setTier,
        setPeriod,
    };
};
