import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes.js';

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);

const sheets = new Map(Object.values(PALETTES).map((palette) => [palette, new WeakMap()]));

/** `stylesFor(palette)` runs once per theme, however many components use it. */
export const useStyles = (stylesFor) => {
    const palette = usePalette();
    const built = sheets.get(palette);
    if (!built.has(stylesFor)) built.set(stylesFor, StyleSheet.create(stylesFor(palette)));
    return built.get(stylesFor);
};
