import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts, useWorkspace } from '../context/appContexts.js';
import { deliverReceipt, UNSENT_RECEIPT, useBilling } from './useBilling.js';
import { useRefreshAll } from './useSync.js';

/** Follows what the store does by itself, and sends again a receipt that the server missed. */
export const useBillingUpdates = () => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const workspace = useWorkspace();
    const billing = useBilling();
    const refreshAll = useRefreshAll();

    const announce = ({ status, tier }) =>
        notify(
            t(`plans.news.${status}`, { tier: t(`terms.tiers.${tier}`) }),
            status === 'active' ? 'good' : 'caution',
        );

    const handleChange = useEffectEvent((plan) => {
        refreshAll();
        // A renewal is no news.
        if (plan.status !== 'active') announce(plan);
    });

    const resend = useEffectEvent(async () => {
        const receipt = workspace.local.get(UNSENT_RECEIPT);
        // After another failure, the next refresh tries again.
        const plan = receipt && (await deliverReceipt(workspace, receipt).catch(() => null));
        if (!plan) return;
        refreshAll();
        announce(plan);
    });

    useEffect(() => billing?.onChange((plan) => handleChange(plan)), [billing]);
    useEffect(() => {
        resend();
        return workspace.snapshots.store.subscribe(
            (now, before) => now.revision !== before.revision && resend(),
        );
    }, [workspace]);
};
