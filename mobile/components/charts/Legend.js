import { StyleSheet, View } from 'react-native';
import { fillOf, usePalette } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Row from '../Row.js';

/** `entries` are `{ label, value, tone }`: each line's name, over its figure. */
const Legend = ({ entries }) => {
    const palette = usePalette();
    return (
        <Row isWrapping style={styles.legend}>
            {entries.map(({ label, value, tone }) => (
                <Column key={label} accessible align="center">
                    <Row gap={5}>
                        <View style={[styles.swatch, { backgroundColor: fillOf(palette, tone) }]} />
                        <AppText variant="caption">{label}</AppText>
                    </Row>
                    <AppText variant="row">{value}</AppText>
                </Column>
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    legend: { justifyContent: 'space-around', marginTop: 4 },
    swatch: { width: 8, height: 8, borderRadius: 4 },
});

export default Legend;
