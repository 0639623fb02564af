import { FlatList, StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../src/theme/index.js';
import Column from './Column.js';
import Page from './Page.js';

const styles = StyleSheet.create({
    content: { flexGrow: 1, padding: GUTTER },
    gapAbove: { paddingTop: GAP },
    gapBeneath: { paddingBottom: GAP },
});

// Not the style `gap`: a FlatList whose window ends between two items mounts all of them.
const GAPS = {
    ItemSeparatorComponent: ({ leadingItem }) =>
        leadingItem.joinsNext ? null : <View style={styles.gapAbove} />,
    ListHeaderComponentStyle: styles.gapBeneath,
    ListFooterComponentStyle: styles.gapAbove,
};

/** A Page for a list of any length. It takes FlatList's props; items are keyed by `key` or `id`. */
const ListPage = ({ header, empty, isGapless, ...props }) => (
    <Page
        Scroller={FlatList}
        isRefreshable
        // Or each new batch of items draws the earlier ones again.
        strictMode
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header ? <Column gap={GAP}>{header}</Column> : null}
        ListEmptyComponent={empty}
        {...(!isGapless && GAPS)}
        {...props}
    />
);

export default ListPage;
