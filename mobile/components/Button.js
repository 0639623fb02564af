import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, GAP, RADIUS, SMALL_GAP, tintOf, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Spinner from './states/Spinner.js';
import Tappable from './Tappable.js';

const LOOKS = {
    primary: (palette) => ({ tone: 'onViolet', backgroundColor: palette.violet }),
    outline: (palette) => ({ tone: 'violet', borderColor: palette.violet, borderWidth: 1 }),
    dashed: (palette) => ({ ...LOOKS.outline(palette), borderStyle: 'dashed' }),
    danger: (palette) => ({ tone: 'bad', backgroundColor: tintOf(palette, 'bad') }),
    quiet: () => ({ tone: 'soft' }),
};

const Button = ({ label, variant = 'primary', icon, isBusy, isFilling, ...props }) => {
    const { tone, ...look } = LOOKS[variant](usePalette());
    return (
        <Tappable
            aria-label={label}
            aria-busy={isBusy}
            style={[styles.button, look, isFilling && styles.filling]}
            {...props}
        >
            {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={20} tone={tone} />}
            <AppText variant="row" tone={tone} isCentered style={styles.label}>
                {label}
            </AppText>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: CONTROL_HEIGHT,
        paddingHorizontal: GAP,
        paddingVertical: SMALL_GAP,
        borderRadius: RADIUS.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SMALL_GAP,
    },
    // Two in a row share it about evenly, unless one's words need more to stay on a line.
    filling: { flexGrow: 1, flexShrink: 1, minWidth: '38%' },
    label: { flexShrink: 1 },
});

export default Button;
