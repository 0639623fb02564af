import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Spinner from './states/Spinner.js';
import Tappable from './Tappable.js';

const LARGEST_COUNT = 99;

/** `label` should state the count too, since a screen reader skips the badge. */
const IconButton = ({
    icon,
    label,
    tone = 'ink',
    size = 24,
    count,
    countTone = 'bad',
    isBusy,
    style,
    ...props
}) => {
    const palette = usePalette();
    return (
        <Tappable aria-label={label} style={[styles.button, style]} {...props}>
            {isBusy ? <Spinner /> : <Icon name={icon} size={size} tone={tone} />}
            {count > 0 && (
                <View aria-hidden style={[styles.badge, { backgroundColor: palette[countTone] }]}>
                    <AppText variant="badge" tone="card" allowFontScaling={false}>
                        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
                    </AppText>
                </View>
            )}
        </Tappable>
    );
};

const styles = StyleSheet.create({
    button: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    badge: {
        position: 'absolute',
        top: 3,
        right: 1,
        minWidth: 18,
        height: 18,
        paddingHorizontal: 4,
        borderRadius: 9,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

export default IconButton;
