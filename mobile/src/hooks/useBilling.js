import { fetchPlan, sendReceipt } from '../api/plans.js';
import { useServices, useWorkspace } from '../context/appContexts.js';
import { useSnapshot } from './useSnapshot.js';

export const UNSENT_RECEIPT = 'unsentReceipt';

/** The store has been paid by now, so the receipt stays on disk until the server has judged it. */
export const deliverReceipt = async ({ api, local }, receipt) => {
    // A full disk must not stop the receipt from going out.
    const keep = (value) => local.set(UNSENT_RECEIPT, value).catch(() => {});
    await keep(receipt);
    try {
        const plan = await sendReceipt(api, receipt);
        await keep(undefined);
        return plan;
    } catch (failure) {
        if (failure.isRefusal && failure.code !== 'signed_out') await keep(undefined);
        throw failure;
    }
};

// One connection to the store for each sign-in.
const connections = new WeakMap();

/** The BillingService, or undefined in a build that has none. */
export const useBilling = () => {
    const { createBilling } = useServices();
    const workspace = useWorkspace();
    if (createBilling && !connections.has(workspace)) {
        const backend = {
            fetchPlan: () => fetchPlan(workspace.api),
            sendReceipt: (receipt) => deliverReceipt(workspace, receipt),
        };
        connections.set(workspace, createBilling(backend));
    }
    return connections.get(workspace);
};

/** The store's wording of each price, by tier and period, once it has answered. */
export const usePrices = () => {
    const billing = useBilling();
    return useSnapshot(billing && 'prices', () => billing.getPrices()).data;
};
