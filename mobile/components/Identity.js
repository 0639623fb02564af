import { View } from 'react-native';
import { GUTTER, tintOf, useStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Disc from './Disc.js';

const DISC_SIZE = 64;
const RING = 4;

/** Who a page is about. `children` go beneath the `detail`. */
const Identity = ({ name, detail, children }) => {
    const styles = useStyles(stylesFor);
    return (
        <Card isFlush>
            <View style={styles.band} />
            <View style={styles.ring}>
                <Disc name={name} size={DISC_SIZE} style={styles.disc} />
            </View>
            <View style={styles.words}>
                <AppText variant="stat" role="heading" isCentered>
                    {name}
                </AppText>
                <AppText variant="detail" isCentered>
                    {detail}
                </AppText>
                <View style={styles.extra}>{children}</View>
            </View>
        </Card>
    );
};

const stylesFor = (palette) => ({
    band: { height: 48, backgroundColor: tintOf(palette, 'violet') },
    ring: {
        alignSelf: 'center',
        marginTop: -DISC_SIZE / 2 - RING,
        padding: RING,
        borderRadius: DISC_SIZE,
        backgroundColor: palette.card,
    },
    disc: { borderWidth: 2, borderColor: palette.violet },
    words: { paddingHorizontal: GUTTER, paddingBottom: 10, gap: 2 },
    extra: { alignItems: 'center', marginTop: 2 },
});

export default Identity;
