import { createListeners } from './listeners.js';

const PRICES = {
    pro: { month: '€14.99', year: '€149.00' },
    elite: { month: '€39.99', year: '€399.00' },
};

/**
 * The phone's side of the dev app store. `createBilling` makes its BillingService, and `happen`
 * plays an event of the store's own, such as a renewal.
 */
export const createStorefront = ({ controls, dev }) => {
    const events = createListeners();

    const createBilling = ({ fetchPlan, sendReceipt }) => {
        const restore = async () => {
            const { receipt } = controls.getState();
            return receipt ? sendReceipt(receipt) : null;
        };
        return {
            getPlan: fetchPlan,
            getPrices: async () => PRICES,
            purchase: async (tier, period) => {
                const { purchaseOutcome, receipt } = controls.getState();
                if (purchaseOutcome === 'cancel') return null;
                if (purchaseOutcome === 'fail') throw new Error('The store declined the payment.');
                controls.setState({
                    receipt: await dev.post('/store/purchases', { tier, period, receipt }),
                });
                return restore();
            },
            restore,
            onChange: (listener) =>
                events.add(async () => {
                    // The app itself sends again a receipt that didn't get through.
                    const plan = await restore().catch(() => null);
                    if (plan) listener(plan);
                }),
        };
    };

    const happen = async (event) => {
        await dev.post('/store/events', { receipt: controls.getState().receipt, event });
        events.emit();
    };

    return { createBilling, happen };
};
