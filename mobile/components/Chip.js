import { RADIUS, tintOf, TOUCH_SIZE, useStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** A button, or with the role `radio` or `checkbox` a choice. */
const Chip = ({ label, icon, isChosen = false, isFilling, role, ...props }) => {
    const styles = useStyles(stylesFor);
    const tone = isChosen ? 'violet' : 'soft';
    return (
        <Tappable
            role={role}
            aria-label={label}
            aria-checked={role ? isChosen : undefined}
            style={[styles.chip, isChosen && styles.chosen, isFilling && styles.filling]}
            {...props}
        >
            {icon && <Icon name={icon} size={18} tone={tone} />}
            <AppText variant="detailStrong" tone={tone} isCentered style={styles.label}>
                {label}
            </AppText>
        </Tappable>
    );
};

const stylesFor = (palette) => ({
    chip: {
        minHeight: TOUCH_SIZE,
        minWidth: TOUCH_SIZE,
        maxWidth: '100%',
        paddingHorizontal: 14,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        borderRadius: RADIUS.chip,
        borderWidth: 1,
        borderColor: palette.track,
        backgroundColor: palette.card,
    },
    chosen: { borderColor: palette.violet, backgroundColor: tintOf(palette, 'violet') },
    filling: { flex: 1, paddingHorizontal: 2 },
    label: { flexShrink: 1, minWidth: 0 },
});

export default Chip;
