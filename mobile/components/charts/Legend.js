import { StyleSheet, View } from 'react-native';
import { fillOf, GAP, usePalette } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Row from '../Row.js';

/** `entries` are `{ label, tone }`. */
const Legend = ({ entries }) => {
    const palette = usePalette();
    return (
        <Row isWrapping gap={GAP} style={styles.legend}>
            {entries.map(({ label, tone }) => (
                <Row key={label} gap={6} style={styles.shrinking}>
                    <View style={[styles.swatch, { backgroundColor: fillOf(palette, tone) }]} />
                    <AppText variant="detail" style={styles.shrinking}>
                        {label}
                    </AppText>
                </Row>
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    legend: { rowGap: 2 },
    shrinking: { flexShrink: 1 },
    swatch: { width: 10, height: 10, borderRadius: 5 },
});

export default Legend;
