import { StyleSheet, View } from 'react-native';
import { RADIUS, tintOf, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';

const Badge = ({ label, tone = 'violet' }) => (
    <View style={[styles.badge, { backgroundColor: tintOf(usePalette(), tone) }]}>
        <AppText variant="badge" tone={tone}>
            {label}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    badge: { borderRadius: RADIUS.badge, paddingHorizontal: 9, paddingVertical: 4 },
});

export default Badge;
