import { useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import {
    CONTROL_HEIGHT,
    FONTS,
    LARGEST_TEXT_SCALE,
    RADIUS,
    usePalette,
    useStyles,
} from '../../src/theme/index.js';

export const inputBox = (palette) => ({
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.card,
});

/** A bare text box. In a form, use TextField. */
const Input = ({ label, value, isInvalid, onChangeText, onBlur, style, ...props }) => {
    const palette = usePalette();
    const styles = useStyles(stylesFor);
    const [isFocused, setFocused] = useState(false);
    // In a sheet a new `value` comes a render late. Given the old one meanwhile, a phone undoes the
    // key that was pressed, which moves the cursor and breaks the word being composed.
    const [justTyped, setJustTyped] = useState(null);
    useEffect(() => setJustTyped(null), [justTyped]);

    const handleChangeText = (text) => {
        setJustTyped(text);
        onChangeText(text);
    };
    const handleBlur = () => {
        setFocused(false);
        onBlur?.();
    };
    return (
        <TextInput
            aria-label={label}
            value={justTyped ?? value}
            onChangeText={handleChangeText}
            // iOS leaves a box under the keyboard if it has lines to scroll. It grows instead.
            scrollEnabled={!props.multiline}
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
            placeholderTextColor={palette.faint}
            keyboardAppearance={palette.isDark ? 'dark' : 'light'}
            onFocus={() => setFocused(true)}
            onBlur={handleBlur}
            style={[
                styles.input,
                props.multiline && styles.tall,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
                style,
            ]}
            {...props}
        />
    );
};

const stylesFor = (palette) => ({
    input: {
        ...inputBox(palette),
        color: palette.ink,
        fontFamily: FONTS.regular,
        fontSize: 16,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    tall: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
    focused: { borderColor: palette.violet },
    invalid: { borderColor: palette.bad },
});

export default Input;
