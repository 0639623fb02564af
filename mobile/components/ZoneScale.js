import { ZONE_EDGES } from '@plimsoll/core';
import { View } from 'react-native';
import { tintOf, usePalette, useStyles, ZONE_TONES } from '../src/theme/index.js';
import AppText from './AppText.js';

const EDGES = [0, ...Object.values(ZONE_EDGES), 2];
const MARKER = 18;

const placeOf = (acwr) => `${Math.min(1, acwr / EDGES.at(-1)) * 100}%`;

/** Where an ACWR lies among the four zones. The figure and its badge say the same in words. */
const ZoneScale = ({ acwr, zone }) => {
    const palette = usePalette();
    const styles = useStyles(stylesFor);
    return (
        <View aria-hidden style={styles.scale}>
            <View style={styles.bar}>
                {Object.entries(ZONE_TONES).map(([name, tone], index) => (
                    <View
                        key={name}
                        style={{
                            flex: EDGES[index + 1] - EDGES[index],
                            backgroundColor: tintOf(palette, tone, name === zone ? 1 : 0.28),
                        }}
                    />
                ))}
            </View>
            {acwr !== null && <View style={[styles.marker, { left: placeOf(acwr) }]} />}
            {Object.values(ZONE_EDGES).map((edge) => (
                <AppText
                    key={edge}
                    variant="caption"
                    isCentered
                    allowFontScaling={false}
                    style={[styles.edge, { left: placeOf(edge) }]}
                >
                    {edge}
                </AppText>
            ))}
        </View>
    );
};

const stylesFor = (palette) => ({
    scale: { height: 36 },
    bar: {
        flexDirection: 'row',
        gap: 2,
        height: 8,
        marginTop: 5,
        borderRadius: 4,
        overflow: 'hidden',
    },
    marker: {
        position: 'absolute',
        width: MARKER,
        height: MARKER,
        marginLeft: -MARKER / 2,
        borderRadius: MARKER / 2,
        borderWidth: 3,
        borderColor: palette.ink,
        backgroundColor: palette.card,
    },
    edge: { position: 'absolute', top: 21, width: 26, marginLeft: -13 },
});

export default ZoneScale;
