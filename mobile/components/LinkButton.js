import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../src/theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

const LinkButton = ({ label, icon, tone = 'blue', style, ...props }) => (
    <Tappable style={[styles.link, style]} {...props}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="strong" tone={tone} style={styles.label}>
            {label}
        </AppText>
    </Tappable>
);

// The target is a full thumb's size, while the layout gives it only about a line.
const styles = StyleSheet.create({
    link: {
        minHeight: TOUCH_SIZE,
        minWidth: TOUCH_SIZE,
        marginVertical: -8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
    },
    label: { flexShrink: 1 },
});

export default LinkButton;
