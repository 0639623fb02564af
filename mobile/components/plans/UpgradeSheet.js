import { needsUpgrade, overLimit } from '@plimsoll/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlan } from '../../src/hooks/usePlan.js';
import { tiersThatHelp, usePlanChoice } from '../../src/hooks/usePlanChoice.js';
import { usePurchase } from '../../src/hooks/usePurchase.js';
import { messageText } from '../../src/i18n/format.js';
import { SMALL_GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Callout from '../Callout.js';
import Column from '../Column.js';
import LinkButton from '../LinkButton.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';
import SnapshotGate from '../states/SnapshotGate.js';
import Checkout from './Checkout.js';
import PlanComparison from './PlanComparison.js';
import TierPicker from './TierPicker.js';

const Reason = ({ tier, limit, feature }) => {
    const { t } = useTranslation();
    const { message } = limit ? overLimit(tier, limit) : needsUpgrade(feature);
    return (
        <Column gap={2}>
            {!limit && <AppText tone="soft">{t(`plans.features.${feature}.pitch`)}</AppText>}
            <AppText tone="soft">{messageText(message)}</AppText>
        </Column>
    );
};

/** Compares, buys and restores in place. It never navigates, so a form beneath it is left alone. */
const UpgradeSheet = ({ limit, feature, onClose }) => {
    const { t } = useTranslation();
    const { snapshot, plan, has, isAtLimit, canBuy } = usePlan();
    const tiers = plan ? tiersThatHelp(plan, { limit, feature }) : [];
    const choice = usePlanChoice(plan, tiers);
    const { buy, restore } = usePurchase({ onPaid: onClose });
    const [isComparing, setComparing] = useState(false);
    const [cachedPlan] = useState(plan);
    const isAllowed = Boolean(plan) && (limit ? !isAtLimit(limit) : has(feature));
    // A cached plan may have lapsed; a fresh one that allows it was granted or bought elsewhere.
    const isUnlocked = isAllowed && plan !== cachedPlan;

    useEffect(() => {
        if (isUnlocked) onClose();
    }, [isUnlocked, onClose]);

    const title = t(limit ? `plans.moreRoom.${limit}` : `plans.features.${feature}.name`);
    if (!plan || isAllowed) {
        return (
            <Sheet title={title} onClose={onClose}>
                <SnapshotGate snapshot={{ error: snapshot.error }} />
            </Sheet>
        );
    }

    const offer = { plan, choice, canBuy };
    const hasOffer = tiers.length > 0;
    const checkout = <Checkout {...offer} buy={buy} isOffline={Boolean(snapshot.error)} />;
    return (
        <Sheet title={title} onClose={onClose} footer={hasOffer && checkout}>
            <Reason tier={plan.tier} limit={limit} feature={feature} />
            {hasOffer ? <TierPicker {...offer} /> : <Callout text={t('plans.largest')} />}
            <Row isSpread isWrapping style={styles.links}>
                <LinkButton
                    label={t(isComparing ? 'plans.hideComparison' : 'plans.compare')}
                    aria-expanded={isComparing}
                    onPress={() => setComparing(!isComparing)}
                />
                {canBuy && (
                    <LinkButton
                        label={t('plans.restore.action')}
                        disabled={restore.isBusy}
                        onPress={restore.run}
                    />
                )}
            </Row>
            {isComparing && <PlanComparison currentTier={plan.tier} />}
        </Sheet>
    );
};

const styles = StyleSheet.create({ links: { paddingBottom: SMALL_GAP } });

export default UpgradeSheet;
