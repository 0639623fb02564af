export const useBillingUpdates = () => {};
