import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCountdown, useRestTimer } from '../../src/hooks/useRestTimer.js';
import { formatSeconds } from '../../src/i18n/format.js';
import {
    fillOf,
    GUTTER,
    SMALL_GAP,
    TOUCH_SIZE,
    usePalette,
    useStyles,
} from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import { PHASE_TONES } from './phaseTones.js';

/** Keeps a rest in view above the tab bar, whose props it takes, on every screen but the timer's. */
const RestTimerBar = ({ state, navigation }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const styles = useStyles(stylesFor);
    const { rest, start, stop } = useRestTimer();
    const countdown = useCountdown(rest);
    const tab = state.routes[state.index];
    if (!countdown || getFocusedRouteNameFromRoute(tab) === 'RestTimer') return null;

    const { phase, secondsLeft, fraction } = countdown;
    const tone = PHASE_TONES[phase];
    const isOver = phase === 'over';
    const reading = isOver ? t('restTimer.phases.over') : formatSeconds(secondsLeft);
    const progress = { width: `${100 * fraction}%`, backgroundColor: fillOf(palette, tone) };

    return (
        <Row gap={0} style={styles.bar}>
            <View style={[styles.progress, progress]} />
            <Tappable
                aria-label={t('restTimer.open', { reading, label: rest.label })}
                onPress={() =>
                    navigation.navigate(tab.name, { screen: 'RestTimer', initial: false })
                }
                style={styles.summary}
            >
                <Icon name="timer-outline" tone={tone} />
                <AppText variant="row" tone={tone} style={styles.reading}>
                    {reading}
                </AppText>
                <AppText variant="detail" numberOfLines={1} style={styles.label}>
                    {rest.label}
                </AppText>
            </Tappable>
            {isOver && (
                <IconButton
                    icon="replay"
                    tone="violet"
                    label={t('restTimer.repeat')}
                    onPress={() => start(rest)}
                />
            )}
            <IconButton
                icon="close"
                tone="soft"
                size={20}
                label={t('restTimer.dismiss')}
                onPress={stop}
            />
        </Row>
    );
};

const stylesFor = (palette) => ({
    bar: {
        paddingRight: 4,
        borderTopWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    progress: { position: 'absolute', top: -1, left: 0, height: 3 },
    summary: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SMALL_GAP,
        minHeight: TOUCH_SIZE + 4,
        paddingLeft: GUTTER,
    },
    reading: { fontVariant: ['tabular-nums'] },
    label: { flex: 1 },
});

export default RestTimerBar;
