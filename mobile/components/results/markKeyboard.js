import { Platform } from 'react-native';

/** Props for a mark's box. A number pad has no colon, and no letters for DNF. */
export const MARK_KEYBOARD = {
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
};
