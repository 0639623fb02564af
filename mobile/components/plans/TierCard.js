import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../src/i18n/format.js';
import { GAP, RADIUS, tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import { limitsText, tierName } from './planWording.js';

const TierCard = ({ tier, period, price, isChosen, isCurrent, onPress }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const per = t(`plans.per.${period}`);
    const adds = t(`plans.adds.${tier}`);
    return (
        <Tappable
            role="radio"
            aria-checked={isChosen}
            aria-label={joinDetails(
                tierName(tier),
                isCurrent && t('plans.current'),
                price && `${price} ${per}`,
                limitsText(tier),
                adds,
            )}
            onPress={onPress}
            style={[styles.card, isChosen && styles.chosen]}
        >
            <Row isSpread isWrapping>
                <Row>
                    <Icon
                        name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                        tone={isChosen ? 'violet' : 'faint'}
                    />
                    <AppText variant="section">{tierName(tier)}</AppText>
                    {isCurrent && <Badge label={t('plans.current')} tone="good" />}
                </Row>
                {price ? (
                    <Row gap={4} align="baseline">
                        <AppText variant="row">{price}</AppText>
                        <AppText variant="detail">{per}</AppText>
                    </Row>
                ) : null}
            </Row>
            <AppText variant="detailStrong">{limitsText(tier)}</AppText>
            <AppText variant="detail">{adds}</AppText>
        </Tappable>
    );
};

const stylesFor = (palette) => ({
    card: {
        gap: 4,
        paddingVertical: GAP,
        paddingHorizontal: 14,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: palette.track,
        backgroundColor: palette.card,
    },
    chosen: { borderColor: palette.violet, backgroundColor: tintOf(palette, 'violet', 0.08) },
});

export default TierCard;
