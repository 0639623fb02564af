import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCountdown, useRestTimer } from '../../src/hooks/useRestTimer.js';
import { formatSeconds } from '../../src/i18n/format.js';
import { CONTROL_HEIGHT, GUTTER } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Callout from '../Callout.js';
import Card from '../Card.js';
import ProgressRing from '../ProgressRing.js';
import Row from '../Row.js';
import { PHASE_TONES } from './phaseTones.js';

const EXTRA_SECONDS = 15;
// Below this height an idle ring would push the presets out of view.
const ROOMY_HEIGHT = 660;
const IDLE = { phase: 'idle', secondsLeft: 0, fraction: 0 };

const Controls = ({ phase }) => {
    const { t } = useTranslation();
    const { rest, start, extend, stop } = useRestTimer();
    if (phase === 'idle') {
        return (
            <AppText variant="detail" isCentered style={styles.hint}>
                {t('restTimer.hint')}
            </AppText>
        );
    }
    return phase === 'over' ? (
        <>
            <Button isFilling variant="outline" label={t('common.done')} onPress={stop} />
            <Button isFilling label={t('restTimer.repeat')} onPress={() => start(rest)} />
        </>
    ) : (
        <>
            <Button isFilling variant="danger" label={t('restTimer.stop')} onPress={stop} />
            <Button
                isFilling
                variant="outline"
                label={t('restTimer.extend', { seconds: EXTRA_SECONDS })}
                onPress={() => extend(EXTRA_SECONDS)}
            />
        </>
    );
};

const CountdownCard = () => {
    const { t } = useTranslation();
    const { rest } = useRestTimer();
    const { phase, secondsLeft, fraction } = useCountdown(rest) ?? IDLE;
    const time = formatSeconds(secondsLeft);
    const caption = t(`restTimer.phases.${phase}`);
    const isShort = useWindowDimensions().height < ROOMY_HEIGHT;
    if (phase === 'idle' && isShort)
        return <Callout icon="timer-outline" text={t('restTimer.hint')} />;
    return (
        <Card style={styles.card}>
            <AppText variant="section" numberOfLines={1}>
                {phase === 'idle' ? t('restTimer.choose') : rest.label}
            </AppText>
            <ProgressRing
                accessible
                role="timer"
                aria-label={secondsLeft > 0 ? t('restTimer.left', { time }) : caption}
                size={208}
                thickness={12}
                fraction={phase === 'over' ? 1 : fraction}
                tone={PHASE_TONES[phase]}
            >
                <AppText
                    variant="figure"
                    tone={phase === 'idle' ? 'faint' : 'ink'}
                    allowFontScaling={false}
                    style={styles.time}
                >
                    {time}
                </AppText>
                <AppText variant="label" tone={PHASE_TONES[phase]} maxFontSizeMultiplier={1.5}>
                    {caption}
                </AppText>
            </ProgressRing>
            <Row style={styles.controls}>
                <Controls phase={phase} />
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: GUTTER },
    // Large enough to read from a phone on the gym floor.
    time: { fontSize: 54, lineHeight: 64, fontVariant: ['tabular-nums'] },
    controls: { alignSelf: 'stretch', minHeight: CONTROL_HEIGHT },
    hint: { flex: 1 },
});

export default CountdownCard;
