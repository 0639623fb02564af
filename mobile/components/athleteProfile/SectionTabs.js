import { TOUCH_SIZE, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';

/** Underlined, so that they read as a level above the range chips beneath them. */
const SectionTabs = ({ options, value, onChange }) => {
    const styles = useStyles(stylesFor);
    return (
        <Row role="tablist" gap={0} align="stretch" style={styles.tabs}>
            {options.map((option) => (
                <Tappable
                    key={option.value}
                    role="tab"
                    aria-selected={option.value === value}
                    style={[styles.tab, option.value === value && styles.chosen]}
                    onPress={() => onChange(option.value)}
                >
                    <AppText
                        variant="strong"
                        tone={option.value === value ? 'violet' : 'soft'}
                        isCentered
                    >
                        {option.label}
                    </AppText>
                </Tappable>
            ))}
        </Row>
    );
};

const stylesFor = (palette) => ({
    tabs: { borderBottomWidth: 1, borderColor: palette.outline },
    tab: {
        flexGrow: 1,
        minHeight: TOUCH_SIZE,
        justifyContent: 'center',
        borderBottomWidth: 2,
        borderColor: palette.page,
    },
    chosen: { borderColor: palette.violet },
});

export default SectionTabs;
