import { Text } from 'react-native';
import { LARGEST_TEXT_SCALE, TYPE, usePalette } from '../src/theme/index.js';

const QUIET_TONES = { detail: 'soft', caption: 'faint', label: 'faint' };

/** `variant` is a key of the type scale, and `tone` one of the palette. */
const AppText = ({ variant = 'body', tone, isCentered, style, ...props }) => {
    const color = usePalette()[tone ?? QUIET_TONES[variant] ?? 'ink'];
    return (
        <Text
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
            style={[TYPE[variant], { color }, isCentered && { textAlign: 'center' }, style]}
            {...props}
        />
    );
};

export default AppText;
