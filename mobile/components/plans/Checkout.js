import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { tiersAbove } from '../../src/hooks/usePlanChoice.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Callout from '../Callout.js';
import AskOperator from './AskOperator.js';
import { tierName } from './planWording.js';

const stepFrom = (plan, { tier, period }) => {
    if (tier !== plan.tier) return tiersAbove(plan.tier).includes(tier) ? 'upgrade' : 'downgrade';
    if (plan.status !== 'active' || !plan.period) return 'renew';
    return period === plan.period ? 'none' : period;
};

/** The way from `plan` to `choice`: the store through the action `buy`, or else the operator. */
const Checkout = ({ plan, choice, canBuy, isOffline, buy }) => {
    const { t } = useTranslation();
    const { confirm } = usePrompts();
    if (!canBuy) return <AskOperator email={plan.operatorEmail} tier={choice.tier} />;
    if (isOffline)
        return <Callout icon="cloud-off-outline" tone="caution" text={t('plans.offline')} />;

    const step = stepFrom(plan, choice);
    const tier = tierName(choice.tier);
    const handleBuy = async () => {
        const question = { ...t('plans.downgrade', { returnObjects: true, tier }), tone: 'violet' };
        if (step === 'downgrade' && !(await confirm(question))) return;
        // Or the choice would move on to the next tier up, under the coach's thumb.
        choice.setTier(choice.tier);
        await buy.run(choice.tier, choice.period);
    };

    return (
        <>
            <Button
                label={t(`plans.actions.${step}`, { tier })}
                disabled={step === 'none'}
                isBusy={buy.isBusy}
                onPress={handleBuy}
            />
            <AppText variant="caption" isCentered>
                {t('plans.smallPrint')}
            </AppText>
        </>
    );
};

export default Checkout;
