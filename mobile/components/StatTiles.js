import { StyleSheet } from 'react-native';
import { RADIUS } from '../src/theme/index.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Row from './Row.js';

// Longer figures, such as 20,000, would be cut short on the narrowest phone.
const LONGEST_AT_FULL_SIZE = 5;

const variantFor = (tiles) =>
    tiles.some(({ value }) => String(value).length > LONGEST_AT_FULL_SIZE) && tiles.length > 2
        ? 'section'
        : 'stat';

/** `tiles` are `{ value, caption, tone? }`; three fit the narrowest phone. */
const StatTiles = ({ tiles }) => (
    <Row align="stretch">
        {tiles.map(({ value, caption, tone = 'blue' }) => (
            <Card
                key={caption}
                accessible
                role="group"
                aria-label={`${caption}: ${value}`}
                style={styles.tile}
            >
                <AppText
                    variant={variantFor(tiles)}
                    tone={tone}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                >
                    {value}
                </AppText>
                <AppText variant="caption" isCentered>
                    {caption}
                </AppText>
            </Card>
        ))}
    </Row>
);

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignItems: 'center',
        gap: 2,
        borderRadius: RADIUS.control,
        paddingVertical: 12,
        paddingHorizontal: 4,
    },
});

export default StatTiles;
