import { useMemo } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { PaletteContext, PALETTES } from '../src/theme/index.js';
import { paperThemeFor } from '../src/theme/libraryThemes.js';

/** `choice` is 'light' or 'dark'; anything else follows the system. */
const AppearanceProvider = ({ choice, children }) => {
    const system = useColorScheme();
    const palette = PALETTES[choice] ?? PALETTES[system] ?? PALETTES.light;
    const paperTheme = useMemo(() => paperThemeFor(palette), [palette]);
    return (
        <PaletteContext value={palette}>
            <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
            <PaperProvider theme={paperTheme}>
                <View style={{ flex: 1, backgroundColor: palette.page }}>{children}</View>
            </PaperProvider>
        </PaletteContext>
    );
};

export default AppearanceProvider;
