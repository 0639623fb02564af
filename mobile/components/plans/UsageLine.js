import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlan } from '../../src/hooks/usePlan.js';
import { joinDetails } from '../../src/i18n/format.js';
import { TOUCH_SIZE } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';
import { countText, tierName } from './planWording.js';

/** "Pro · 2 of 5 teams · 35 of 60 athletes", leading to Plans. */
const UsageLine = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { plan } = usePlan();
    if (!plan) return null;
    const usageOf = (limit) =>
        t('plans.usedOf', { used: plan.usage[limit], room: countText(limit, plan.limits[limit]) });
    return (
        <Tappable
            accessibilityHint={t('plans.seePlans')}
            onPress={() => navigation.navigate('Plans')}
            style={styles.line}
        >
            <AppText variant="detail" isCentered style={styles.text}>
                {joinDetails(tierName(plan.tier), usageOf('teams'), usageOf('athletes'))}
            </AppText>
            <Icon name="chevron-right" size={16} tone="faint" />
        </Tappable>
    );
};

const styles = StyleSheet.create({
    line: {
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    },
    text: { flexShrink: 1 },
});

export default UsageLine;
