import { JOURNAL_FORMATS } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, tintOf, useStyles } from '../../src/theme/index.js';
import IconButton from '../IconButton.js';

const ICONS = {
    heading: 'format-size',
    bold: 'format-bold',
    italic: 'format-italic',
    underline: 'format-underline',
    bulletList: 'format-list-bulleted',
    orderedList: 'format-list-numbered',
    blockquote: 'format-quote-close-outline',
};

const FormatToolbar = ({ active, onToggle }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    return (
        <View role="toolbar" aria-label={t('journal.toolbar')} style={styles.bar}>
            {JOURNAL_FORMATS.map((format) => {
                const isOn = active.includes(format);
                return (
                    <IconButton
                        key={format}
                        role="checkbox"
                        aria-checked={isOn}
                        icon={ICONS[format]}
                        label={t(`journal.formats.${format}`)}
                        tone={isOn ? 'violet' : 'soft'}
                        style={isOn && styles.on}
                        onPress={() => onToggle(format)}
                    />
                );
            })}
        </View>
    );
};

const stylesFor = (palette) => ({
    bar: {
        flexDirection: 'row',
        justifyContent: 'space-evenly',
        paddingVertical: 4,
        borderTopWidth: 1,
        borderColor: palette.outline,
    },
    on: { borderRadius: RADIUS.control, backgroundColor: tintOf(palette, 'violet') },
});

export default FormatToolbar;
