import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatNumber } from '../src/i18n/format.js';
import { fillOf, readinessTone, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';

const SIZE = 108;
const STROKE = 10;
const RING = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: (SIZE - STROKE) / 2,
    strokeWidth: STROKE,
    fill: 'none',
};
const LENGTH = 2 * Math.PI * RING.r;

const ReadinessRing = ({ readiness }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const label =
        readiness === null ? t('home.readiness.noScore') : t('home.readiness.score', { readiness });
    return (
        <View accessible role="img" aria-label={label} style={styles.ring}>
            <Svg width={SIZE} height={SIZE} style={styles.drawing}>
                <Circle {...RING} stroke={palette.track} />
                {readiness > 0 && (
                    <Circle
                        {...RING}
                        stroke={fillOf(palette, readinessTone(readiness))}
                        strokeLinecap="round"
                        strokeDasharray={[(LENGTH * readiness) / 100, LENGTH]}
                        transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
                    />
                )}
            </Svg>
            <AppText
                variant="figure"
                tone={readiness === null ? 'faint' : 'ink'}
                maxFontSizeMultiplier={1.2}
            >
                {formatNumber(readiness)}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={1.2}>
                {t('home.readiness.outOf')}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute' },
});

export default ReadinessRing;
