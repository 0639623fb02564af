import { randomUUID } from 'node:crypto';
import { isoTime, MS_PER_DAY } from '@plimsoll/core';

const PERIOD_DAYS = { month: 30, year: 365 };

/** An app store that keeps subscriptions in memory. It is also the server's purchase verifier. */
export const createAppStore = (clock) => {
    const subscriptions = new Map();
    const periodFrom = (time, period) => isoTime(time + PERIOD_DAYS[period] * MS_PER_DAY);

    return {
        /** A customer has one subscription, so buying again with their receipt changes it. */
        buy({ tier, period, receipt = `dev-receipt-${randomUUID()}` }) {
            subscriptions.set(receipt, {
                externalCustomerId: `customer-of-${receipt}`,
                tier,
                period,
                status: 'active',
                currentPeriodEnd: periodFrom(clock(), period),
            });
            return receipt;
        },

        /** `event` is 'renewed', 'past_due', 'canceled' or 'expired'. */
        happen(receipt, event) {
            const subscription = subscriptions.get(receipt);
            if (!subscription) return;
            const { currentPeriodEnd, period } = subscription;
            const renewal = {
                status: 'active',
                currentPeriodEnd: periodFrom(Date.parse(currentPeriodEnd), period),
            };
            Object.assign(subscription, event === 'renewed' ? renewal : { status: event });
        },

        async verify(receipt) {
            return subscriptions.has(receipt) ? { ...subscriptions.get(receipt) } : null;
        },

        async cancel({ receipt }) {
            this.happen(receipt, 'canceled');
        },
    };
};
