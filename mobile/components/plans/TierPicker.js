import { PERIODS } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { usePrices } from '../../src/hooks/useBilling.js';
import { SMALL_GAP } from '../../src/theme/index.js';
import Choices from '../Choices.js';
import Column from '../Column.js';
import TierCard from './TierCard.js';

/** `choice` comes from usePlanChoice. Periods and prices show only where a plan can be bought. */
const TierPicker = ({ plan, choice, canBuy }) => {
    const { t } = useTranslation();
    const prices = usePrices();
    const { tiers, period, setTier, setPeriod } = choice;
    return (
        <>
            {canBuy && (
                <Choices
                    label={t('plans.billing')}
                    options={PERIODS.map((value) => ({
                        value,
                        label: t(`plans.periods.${value}`),
                    }))}
                    value={period}
                    onChange={setPeriod}
                />
            )}
            <Column role="radiogroup" aria-label={t('plans.choose')} gap={SMALL_GAP}>
                {tiers.map((tier) => (
                    <TierCard
                        key={tier}
                        tier={tier}
                        period={period}
                        price={canBuy && prices?.[tier]?.[period]}
                        isChosen={tier === choice.tier}
                        isCurrent={tier === plan.tier}
                        onPress={() => setTier(tier)}
                    />
                ))}
            </Column>
        </>
    );
};

export default TierPicker;
