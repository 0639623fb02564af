import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePlan } from '../../src/hooks/usePlan.js';
import Callout from '../Callout.js';
import { readOnlyText, termText } from './planWording.js';

/** Speaks up on Home for a failed payment, or for what a downgrade made read-only. */
const PlanWarning = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { plan } = usePlan();
    const isPastDue = plan?.status === 'past_due';
    const text = isPastDue ? termText(plan) : plan && readOnlyText(plan);
    if (!text) return null;
    return (
        <Callout
            icon={isPastDue ? 'credit-card-off-outline' : 'lock-outline'}
            tone="caution"
            text={text}
            action={{ label: t('plans.seePlans'), onPress: () => navigation.navigate('Plans') }}
        />
    );
};

export default PlanWarning;
