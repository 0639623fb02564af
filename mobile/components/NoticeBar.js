import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../src/hooks/useReducedMotion.js';
import { GAP, GUTTER, RADIUS, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';

const SHOWN_MS = 3000;
const READING_MS_PER_CHARACTER = 60;

const NoticeBar = ({ text, tone, onGone }) => {
    const palette = usePalette();
    const { top } = useSafeAreaInsets();
    const isStill = useReducedMotion();
    const [translateY] = useState(() => new Animated.Value(isStill ? 0 : -120));

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text);
        Animated.spring(translateY, {
            toValue: 0,
            speed: 18,
            useNativeDriver: Platform.OS !== 'web',
        }).start();
        const timer = setTimeout(
            onGone,
            Math.max(SHOWN_MS, text.length * READING_MS_PER_CHARACTER),
        );
        return () => clearTimeout(timer);
    }, [text, translateY, onGone]);

    const placed = { top: top + 6, backgroundColor: palette[tone], transform: [{ translateY }] };
    return (
        <Animated.View role="alert" style={[styles.bar, placed]}>
            <AppText variant="strong" tone="onViolet">
                {text}
            </AppText>
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        left: GAP,
        right: GAP,
        paddingHorizontal: GUTTER,
        paddingVertical: GAP,
        borderRadius: RADIUS.control,
        pointerEvents: 'none',
    },
});

export default NoticeBar;
