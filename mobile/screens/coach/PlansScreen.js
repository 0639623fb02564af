import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Page from '../../components/Page.js';
import Checkout from '../../components/plans/Checkout.js';
import CurrentPlan from '../../components/plans/CurrentPlan.js';
import PlanComparison from '../../components/plans/PlanComparison.js';
import TierPicker from '../../components/plans/TierPicker.js';
import SectionHeading from '../../components/SectionHeading.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import { usePlan } from '../../src/hooks/usePlan.js';
import { PAID_TIERS, usePlanChoice } from '../../src/hooks/usePlanChoice.js';
import { usePurchase } from '../../src/hooks/usePurchase.js';

const PlansPage = ({ plan, canBuy, isStale }) => {
    const { t } = useTranslation();
    const choice = usePlanChoice(plan, PAID_TIERS);
    const { buy, restore } = usePurchase();
    const offer = { plan, choice, canBuy };
    return (
        <Page isRefreshable>
            <CurrentPlan plan={plan} />
            <SectionHeading title={t('plans.choose')} />
            <TierPicker {...offer} />
            <Checkout {...offer} buy={buy} isOffline={isStale} />
            <SectionHeading title={t('plans.compare')} />
            <PlanComparison currentTier={plan.tier} />
            {canBuy && !isStale && (
                <Button
                    variant="outline"
                    label={t('plans.restore.action')}
                    isBusy={restore.isBusy}
                    onPress={restore.run}
                />
            )}
        </Page>
    );
};

const PlansScreen = () => {
    const { snapshot, canBuy } = usePlan();
    return (
        <SnapshotGate snapshot={snapshot}>
            {(plan, { isStale }) => <PlansPage plan={plan} canBuy={canBuy} isStale={isStale} />}
        </SnapshotGate>
    );
};

export default PlansScreen;
