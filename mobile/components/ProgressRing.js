import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { fillOf, usePalette } from '../src/theme/index.js';

/** A ring around its children, filled clockwise from the top to `fraction`, from 0 to 1. */
const ProgressRing = ({ fraction, tone, size, thickness, children, ...props }) => {
    const palette = usePalette();
    const middle = size / 2;
    const radius = middle - thickness / 2;
    const length = 2 * Math.PI * radius;
    const ring = { cx: middle, cy: middle, r: radius, strokeWidth: thickness, fill: 'none' };
    return (
        <View style={[styles.ring, { width: size, height: size }]} {...props}>
            <Svg width={size} height={size} style={styles.drawing}>
                <Circle {...ring} stroke={palette.track} />
                {fraction > 0 && (
                    <Circle
                        {...ring}
                        stroke={fillOf(palette, tone)}
                        strokeLinecap="round"
                        strokeDasharray={[length * fraction, length]}
                        transform={`rotate(-90 ${middle} ${middle})`}
                    />
                )}
            </Svg>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute' },
});

export default ProgressRing;
