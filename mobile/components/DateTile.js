import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../src/i18n/format.js';
import { RADIUS, tintOf, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';

/** A day's number, beneath the same date in the `above` style of `formatDate`. */
const DateTile = ({ date, above, tone = 'violet' }) => (
    <View
        role="img"
        aria-label={formatDate(date, 'full')}
        style={[styles.tile, { backgroundColor: tintOf(usePalette(), tone) }]}
    >
        <AppText variant="label" tone={tone} allowFontScaling={false}>
            {formatDate(date, above)}
        </AppText>
        <AppText variant="stat" tone={tone} allowFontScaling={false} style={styles.day}>
            {formatDate(date, 'dayNumber')}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    tile: {
        width: 48,
        height: 54,
        borderRadius: RADIUS.control,
        alignItems: 'center',
        justifyContent: 'center',
    },
    day: { marginBottom: -3 },
});

export default memo(DateTile);
