import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrow } from '../../src/hooks/useIsNarrow.js';
import { formatDate } from '../../src/i18n/format.js';
import { GAP, GUTTER, RADIUS, SMALL_GAP, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import Meter from '../Meter.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import { listNames } from './briefWords.js';
import RemindButton from './RemindButton.js';

const MOST_NAMED = 3;

const firstNameOf = ({ displayName }) => displayName.split(' ')[0];

const linesOf = (t, brief) => {
    const firstNames = [...brief.missing, ...brief.present].map(firstNameOf);
    const isShared = (name) => firstNames.indexOf(name) !== firstNames.lastIndexOf(name);
    const nameOf = (athlete) =>
        isShared(firstNameOf(athlete)) ? athlete.displayName : firstNameOf(athlete);
    const line = (list) =>
        brief[list].length > 0 &&
        t(`brief.${list}`, { names: listNames(t, brief[list].map(nameOf), MOST_NAMED) });
    return [line('missing') || t('brief.everyone'), line('unlogged')].filter(Boolean);
};

const TurnoutCard = ({ teamId, brief, isStale }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles(stylesFor);
    const isNarrow = useIsNarrow();
    const { date, checkedIn, total, missing, unlogged } = brief;
    const owing = [...missing, ...unlogged];

    return (
        <View style={styles.card}>
            <Tappable
                onPress={() => navigation.navigate('RollCall', { teamId })}
                style={styles.count}
            >
                <AppText variant="label" tone="onBrand">
                    {formatDate(date, 'long')}
                </AppText>
                <Row isSpread gap={0} style={styles.headline}>
                    <AppText
                        variant={isNarrow ? 'stat' : 'title'}
                        tone="onBrand"
                        style={styles.heading}
                    >
                        {t('brief.checkedIn', { checkedIn, total })}
                    </AppText>
                    <Icon name="chevron-right" tone="onBrand" />
                </Row>
                <Meter share={checkedIn / (total || 1)} tone="onBrand" />
            </Tappable>
            <Row gap={GAP}>
                <Column isFilling gap={4}>
                    {linesOf(t, brief).map((line) => (
                        <AppText key={line} variant="detail" tone="onBrand">
                            {line}
                        </AppText>
                    ))}
                </Column>
                {owing.length > 0 && !isStale && <RemindButton teamId={teamId} owing={owing} />}
            </Row>
        </View>
    );
};

const stylesFor = ({ brand }) => ({
    card: { padding: GUTTER, gap: GAP, borderRadius: RADIUS.card, backgroundColor: brand },
    count: { gap: 4 },
    heading: { flexShrink: 1 },
    headline: { marginBottom: SMALL_GAP },
});

export default TurnoutCard;
