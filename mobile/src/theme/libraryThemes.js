import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperTheme } from 'react-native-paper';
import { FONTS } from './typography.js';

const font = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

// Paper's dark theme can't be imported without bundling the whole library.
export const paperThemeFor = (palette) => ({
    ...PaperTheme,
    dark: palette.isDark,
    fonts: configureFonts({ config: font(FONTS.regular) }),
    colors: {
        ...PaperTheme.colors,
        primary: palette.violet,
        onPrimary: palette.onViolet,
        background: palette.page,
        surface: palette.card,
        surfaceVariant: palette.track,
        onSurface: palette.ink,
        onSurfaceVariant: palette.soft,
        outline: palette.faint,
        outlineVariant: palette.outline,
        error: palette.bad,
        onError: palette.card,
    },
});

export const navigationThemeFor = (palette) => ({
    ...(palette.isDark ? DarkTheme : DefaultTheme),
    colors: {
        primary: palette.blue,
        background: palette.page,
        card: palette.card,
        text: palette.ink,
        border: palette.outline,
        notification: palette.bad,
    },
    fonts: {
        regular: font(FONTS.regular),
        medium: font(FONTS.semiBold),
        bold: font(FONTS.bold),
        heavy: font(FONTS.heavy),
    },
});
