import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Callout from '../Callout.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Row from '../Row.js';
import { LIMIT_NAMES, readOnlyText, termText, tierName } from './planWording.js';
import UsageBar from './UsageBar.js';

const STATUS_TONES = { active: 'good', past_due: 'bad', canceled: 'caution' };

const CurrentPlan = ({ plan }) => {
    const { t } = useTranslation();
    const { tier, status, usage, limits } = plan;
    const readOnly = readOnlyText(plan);
    return (
        <Card role="group" aria-label={t('plans.yourPlan')} style={styles.card}>
            <Column gap={2}>
                <AppText variant="label">{t('plans.yourPlan')}</AppText>
                <Row isSpread>
                    <AppText variant="title" role="heading">
                        {tierName(tier)}
                    </AppText>
                    {tier !== 'free' && (
                        <Badge label={t(`plans.statuses.${status}`)} tone={STATUS_TONES[status]} />
                    )}
                </Row>
                <AppText variant="detail">{termText(plan)}</AppText>
            </Column>
            {LIMIT_NAMES.map((limit) => (
                <UsageBar key={limit} limit={limit} used={usage[limit]} room={limits[limit]} />
            ))}
            {readOnly && (
                <Callout
                    icon="lock-outline"
                    tone="caution"
                    text={`${readOnly} ${t('plans.readOnly.rule')}`}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({ card: { gap: GAP } });

export default CurrentPlan;
