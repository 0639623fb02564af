import { StyleSheet, View } from 'react-native';
import { readinessTone, tintOf, usePalette } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import { LARGEST_CELL_SCALE } from './MatrixColumns.js';

const ReadinessCell = ({ readiness, text = readiness ?? '–' }) => {
    const palette = usePalette();
    const tone = readinessTone(readiness);
    const look =
        readiness === null
            ? [styles.gap, { borderColor: palette.track }]
            : { backgroundColor: tintOf(palette, tone, 0.16) };
    return (
        <View style={[styles.cell, look]}>
            <AppText
                variant="badge"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={LARGEST_CELL_SCALE}
            >
                {text}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    cell: { flex: 1, height: 32, borderRadius: 7, alignItems: 'center', justifyContent: 'center' },
    gap: { borderWidth: 1, borderStyle: 'dashed' },
});

export default ReadinessCell;
