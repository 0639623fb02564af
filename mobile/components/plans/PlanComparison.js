import { FEATURE_TIERS, hasFeature, PLAN_LIMITS, TIERS } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GAP, tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import RowGroup from '../RowGroup.js';
import { LIMIT_NAMES, tierName } from './planWording.js';

const Cell = ({ value }) =>
    typeof value === 'boolean' ? (
        <Icon name={value ? 'check' : 'minus'} tone={value ? 'violet' : 'faint'} size={18} />
    ) : (
        <AppText variant="detailStrong" isCentered>
            {value}
        </AppText>
    );

/** `valueIn(tier)` is a figure, a word, or whether the tier has it. */
const Line = ({ name, valueIn, currentTier, isHeading }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const spoken = TIERS.map((tier) => {
        const value = valueIn(tier);
        const words = { true: t('plans.included'), false: t('plans.notIncluded') };
        return `${tierName(tier)} ${words[value] ?? value}`;
    });
    const access = isHeading
        ? { 'aria-hidden': true }
        : { accessible: true, role: 'group', 'aria-label': `${name}: ${spoken.join(', ')}` };
    return (
        <Row gap={0} align="stretch" {...access}>
            <AppText variant="detail" tone="ink" style={styles.name}>
                {name}
            </AppText>
            {TIERS.map((tier) => (
                <View key={tier} style={[styles.cell, tier === currentTier && styles.current]}>
                    <Cell value={valueIn(tier)} />
                </View>
            ))}
        </Row>
    );
};

/** Every tier's limits and features, read from the table that the server enforces. */
const PlanComparison = ({ currentTier }) => {
    const { t } = useTranslation();
    const lines = [
        ...LIMIT_NAMES.map((limit) => ({
            name: t(`plans.limits.${limit}`),
            valueIn: (tier) => PLAN_LIMITS[tier][limit] ?? t('plans.noLimit'),
        })),
        ...Object.values(t('plans.basics', { returnObjects: true })).map((name) => ({
            name,
            valueIn: () => true,
        })),
        ...Object.keys(FEATURE_TIERS).map((feature) => ({
            name: t(`plans.features.${feature}.name`),
            valueIn: (tier) => hasFeature(tier, feature),
        })),
    ];
    return (
        <RowGroup>
            <Line isHeading valueIn={tierName} currentTier={currentTier} />
            {lines.map((line) => (
                <Line key={line.name} {...line} currentTier={currentTier} />
            ))}
        </RowGroup>
    );
};

const stylesFor = (palette) => ({
    name: { flex: 1, alignSelf: 'center', paddingLeft: GAP, paddingRight: 4, paddingVertical: 10 },
    cell: {
        width: '19%',
        minHeight: 38,
        padding: 4,
        alignItems: 'center',
        justifyContent: 'center',
    },
    current: { backgroundColor: tintOf(palette, 'violet', 0.08) },
});

export default PlanComparison;
