import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../src/theme/index.js';
import AppText from './AppText.js';
import Tappable from './Tappable.js';

const LinkButton = ({ label, tone = 'blue', style, ...props }) => (
    <Tappable style={[styles.link, style]} {...props}>
        <AppText variant="strong" tone={tone}>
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
        justifyContent: 'center',
    },
});

export default LinkButton;
