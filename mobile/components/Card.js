import { View } from 'react-native';
import { fillOf, GUTTER, RADIUS, SMALL_GAP, usePalette, useStyles } from '../src/theme/index.js';
import Tappable from './Tappable.js';

/**
 * `stripe` is the tone of a state. `isFlush` leaves the padding to the rows inside. With `onPress`,
 * the whole card is a button.
 */
const Card = ({ stripe, isFlush, style, ...props }) => {
    const palette = usePalette();
    const styles = useStyles(stylesFor);
    const marked = stripe && { borderLeftWidth: 3, borderLeftColor: fillOf(palette, stripe) };
    const Frame = props.onPress ? Tappable : View;
    return (
        <Frame
            style={[styles.card, isFlush ? styles.flush : styles.padded, marked, style]}
            {...props}
        />
    );
};

const stylesFor = (palette) => ({
    card: {
        backgroundColor: palette.card,
        borderColor: palette.outline,
        borderWidth: 1,
        borderRadius: RADIUS.card,
    },
    padded: { padding: GUTTER, gap: SMALL_GAP },
    flush: { overflow: 'hidden' },
});

export default Card;
