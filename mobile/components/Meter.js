import { StyleSheet, View } from 'react-native';
import { fillOf, tintOf, usePalette } from '../src/theme/index.js';

/** A bar filled to `share`, from 0 to 1. Decoration only: the text beside it gives the figures. */
const Meter = ({ share, tone = 'violet' }) => {
    const palette = usePalette();
    const filled = {
        width: `${100 * Math.min(share, 1)}%`,
        backgroundColor: fillOf(palette, tone),
    };
    return (
        <View aria-hidden style={[styles.bar, { backgroundColor: tintOf(palette, tone, 0.2) }]}>
            <View style={[styles.bar, filled]} />
        </View>
    );
};

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });

export default Meter;
