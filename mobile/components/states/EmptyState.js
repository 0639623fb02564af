import { StyleSheet, View } from 'react-native';
import { GUTTER, SMALL_GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Disc from '../Disc.js';

/** `action` is a Button's props. */
const EmptyState = ({ icon, tone, title, hint, action }) => (
    <View style={styles.state}>
        <Disc icon={icon} tone={tone} size={72} style={styles.disc} />
        <AppText variant="section" role="heading" isCentered>
            {title}
        </AppText>
        <AppText tone="soft" isCentered>
            {hint}
        </AppText>
        {action && (
            <View style={styles.action}>
                <Button {...action} />
            </View>
        )}
    </View>
);

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: 1.5 * GUTTER,
        gap: SMALL_GAP,
    },
    disc: { marginBottom: SMALL_GAP },
    action: { marginTop: SMALL_GAP, minWidth: 200, maxWidth: '100%' },
});

export default EmptyState;
