import { FlatList, StyleSheet } from 'react-native';
import { GUTTER, SMALL_GAP } from '../src/theme/index.js';
import Chip from './Chip.js';

const renderChip = ({ item }) => <Chip {...item} />;

/** One line of `chips`, each a Chip's props, that scrolls from edge to edge under the gutters. */
const ChipStrip = ({ chips, ...props }) =>
    chips.length > 0 && (
        <FlatList
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.chips}
            data={chips}
            keyExtractor={({ label }) => label}
            renderItem={renderChip}
            {...props}
        />
    );

const styles = StyleSheet.create({
    strip: { flexGrow: 0, marginHorizontal: -GUTTER },
    chips: { paddingHorizontal: GUTTER, gap: SMALL_GAP },
});

export default ChipStrip;
