import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/http.js';
import { fetchPlan } from '../api/plans.js';
import { usePrompts, useWorkspace } from '../context/appContexts.js';
import { failureText } from '../i18n/format.js';
import { useAction } from './useAction.js';
import { useBilling } from './useBilling.js';
import { useRefreshAll } from './useSync.js';

/** The actions `buy.run(tier, period)` and `restore.run()`. Every outcome is put into words. */
export const usePurchase = ({ onPaid } = {}) => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const { snapshots } = useWorkspace();
    const billing = useBilling();
    const refreshAll = useRefreshAll();

    const explain = (failure, kind) => {
        if (!(failure instanceof ApiError)) return t(`plans.${kind}.failed`);
        return failure.isRefusal ? failureText(failure) : t('plans.unconfirmed');
    };

    const askStore = async (kind, request) => {
        let plan;
        try {
            plan = await request();
        } catch (failure) {
            return notify(explain(failure, kind), 'bad');
        }
        if (!plan) return notify(t(`plans.${kind}.nothing`), 'caution');
        refreshAll();
        // Whatever the coach does next must meet the new limits.
        await snapshots.refresh('plan', fetchPlan);
        if (plan.tier === 'free') return notify(t('plans.news.expired'), 'caution');
        notify(t('plans.news.active', { tier: t(`terms.tiers.${plan.tier}`) }));
        return onPaid?.();
    };

    return {
        buy: useAction((tier, period) =>
            askStore('purchase', () => billing.purchase(tier, period)),
        ),
        restore: useAction(() => askStore('restore', () => billing.restore())),
    };
};
