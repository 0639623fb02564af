import { StyleSheet, Text } from 'react-native';
import { LARGEST_TEXT_SCALE, TYPE, useStyles } from '../src/theme/index.js';

const QUIET_TONES = { detail: 'soft', caption: 'faint', label: 'faint' };

/** `variant` is a key of the type scale, and `tone` one of the palette. */
const AppText = ({ variant = 'body', tone, isCentered, style, ...props }) => {
    const ink = useStyles(inksFor)[tone ?? QUIET_TONES[variant] ?? 'ink'];
    return (
        <Text
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
            style={[styles[variant], ink, isCentered && styles.centered, style]}
            {...props}
        />
    );
};

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: 'center' } });

const inksFor = ({ isDark: _, ...colors }) =>
    Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }]));

export default AppText;
