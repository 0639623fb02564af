import { FEWEST_PAIRS, strengthOf } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber, formatRatio, NO_FIGURE } from '../../src/i18n/format.js';
import { useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import ChartCard from '../charts/ChartCard.js';
import { withSign } from '../charts/withSign.js';
import Column from '../Column.js';
import Row from '../Row.js';

const readingOf = (t, { item, r, n }) => {
    if (n < FEWEST_PAIRS) return t('analytics.links.tooFew', { needed: FEWEST_PAIRS });
    if (r === null) return t('analytics.links.noVariance');
    const strength = strengthOf(r);
    if (strength === 'none') return t('analytics.links.none');
    return t(r > 0 ? 'analytics.links.more' : 'analytics.links.less', {
        strength: t(`analytics.links.strengths.${strength}`),
        better: t(`analytics.links.better.${item}`),
    });
};

const Correlation = ({ correlation }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const { item, r, n } = correlation;
    const span = { left: `${50 + 50 * Math.min(0, r)}%`, width: `${50 * Math.abs(r)}%` };
    return (
        <Column accessible gap={6} style={styles.correlation}>
            <Row align="baseline">
                <AppText variant="strong" style={styles.name}>
                    {t(`terms.items.${item}`)}
                </AppText>
                <AppText variant="caption">
                    {t('analytics.links.pairs', { n: formatNumber(n) })}
                </AppText>
                <AppText variant="row" tone={r === null ? 'faint' : 'blue'} style={styles.figure}>
                    {r === null ? NO_FIGURE : withSign(r, formatRatio)}
                </AppText>
            </Row>
            <View style={styles.track}>
                {r !== null && <View style={[styles.bar, span]} />}
                <View style={styles.zero} />
            </View>
            <AppText variant="detail">{readingOf(t, correlation)}</AppText>
        </Column>
    );
};

const Correlations = ({ correlations }) => {
    const { t } = useTranslation();
    return (
        <ChartCard
            title={t('analytics.links.title')}
            caption={t('analytics.links.caption')}
            explanation={t('analytics.links.explanation')}
        >
            {correlations.map((correlation) => (
                <Correlation key={correlation.item} correlation={correlation} />
            ))}
        </ChartCard>
    );
};

const stylesFor = (palette) => ({
    correlation: { marginTop: 6 },
    name: { flex: 1 },
    figure: { minWidth: 50, textAlign: 'right' },
    track: { height: 6, borderRadius: 3, backgroundColor: palette.track },
    bar: { position: 'absolute', height: 6, backgroundColor: palette.blue },
    zero: { alignSelf: 'center', top: -3, width: 2, height: 12, backgroundColor: palette.faint },
});

export default Correlations;
