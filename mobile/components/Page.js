import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshAll } from '../src/hooks/useSync.js';
import { GAP, GUTTER, SMALL_GAP, usePalette } from '../src/theme/index.js';
import KeyboardRoom from './KeyboardRoom.js';

const PullToRefresh = (props) => {
    const { violet } = usePalette();
    const refreshAll = useRefreshAll();
    const [isPulled, setPulled] = useState(false);
    const handleRefresh = async () => {
        setPulled(true);
        await refreshAll();
        setPulled(false);
    };
    return (
        <RefreshControl
            refreshing={isPulled}
            onRefresh={handleRefresh}
            tintColor={violet}
            colors={[violet]}
            {...props}
        />
    );
};

/** A screen's body: it scrolls, clears the keyboard and the home bar, and pins `footer` beneath. */
const Page = ({ footer, isRefreshable, Scroller = ScrollView, ...props }) => {
    const { bottom } = useSafeAreaInsets();
    const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
    return (
        <KeyboardRoom>
            <Scroller
                style={styles.fill}
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
                refreshControl={isRefreshable ? <PullToRefresh /> : undefined}
                {...props}
            />
            {footer && <View style={styles.footer}>{footer}</View>}
            {!isAboveTabs && <View style={{ height: bottom }} />}
        </KeyboardRoom>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { flexGrow: 1, padding: GUTTER, gap: GAP },
    footer: {
        paddingHorizontal: GUTTER,
        paddingTop: SMALL_GAP,
        paddingBottom: GAP,
        gap: SMALL_GAP,
    },
});

export default Page;
