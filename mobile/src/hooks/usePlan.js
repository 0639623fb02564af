import { hasFeature } from '@plimsoll/core';
import { fetchPlan } from '../api/plans.js';
import { useServices } from '../context/appContexts.js';
import { useSnapshot } from './useSnapshot.js';

/** The coach's plan as last heard. The server has the final word on every limit. */
export const usePlan = () => {
    const snapshot = useSnapshot('plan', fetchPlan);
    const { createBilling } = useServices();
    const plan = snapshot.data;
    return {
        snapshot,
        plan,
        // Without a verifier on the server, the store would take money for nothing.
        canBuy: Boolean(createBilling && plan?.takesPurchases),
        has: (feature) => Boolean(plan) && hasFeature(plan.tier, feature),
        isAtLimit: (limit) =>
            Boolean(plan) && plan.usage[limit] >= (plan.limits[limit] ?? Infinity),
    };
};
