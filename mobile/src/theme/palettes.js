const LIGHT = {
    isDark: false,
    page: '#f8f8f8',
    card: '#ffffff',
    outline: '#e0e0e0',
    track: '#dedede',
    ink: '#1a1a1a',
    soft: '#555555',
    faint: '#6b6b6b',
    violet: '#6200ee',
    onViolet: '#ffffff',
    blue: '#0062cc',
    good: '#166534',
    caution: '#92400e',
    bad: '#b91c1c',
    goodFill: '#22c55e',
    cautionFill: '#f59e0b',
    badFill: '#ef4444',
    brand: '#6200ee',
    onBrand: '#ffffff',
    scrim: '#000000',
};

const DARK = {
    ...LIGHT,
    isDark: true,
    page: '#0f0f0f',
    card: '#1c1c1e',
    outline: '#2c2c2e',
    track: '#3a3a3c',
    ink: '#f2f2f7',
    soft: '#aeaeb2',
    faint: '#98989d',
    violet: '#bb86fc',
    onViolet: '#000000',
    blue: '#4db6ff',
    good: '#30d158',
    caution: '#f59e0b',
    bad: '#ff6b62',
    goodFill: '#30d158',
    cautionFill: '#f59e0b',
    badFill: '#ff6b62',
};

export const PALETTES = { light: LIGHT, dark: DARK };

// A tone is a palette key that suits text: ink, soft, faint, violet, blue, good, caution or bad.

/** The tone's colour for rings and stripes. */
export const fillOf = (palette, tone) => palette[`${tone}Fill`] ?? palette[tone];

export const withOpacity = (color, opacity) =>
    color +
    Math.round(opacity * 255)
        .toString(16)
        .padStart(2, '0');

/** The ground behind text of that tone. */
export const tintOf = (palette, tone, opacity = 0.12) =>
    withOpacity(fillOf(palette, tone), opacity);
