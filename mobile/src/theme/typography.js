// One family per weight: Android picks a bundled font by its file's name.
export const FONTS = {
    regular: 'Inter-Regular',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
    heavy: 'Inter-ExtraBold',
};

/** iOS goes up to 3.6 times, at which a pinned footer would leave no room for its page. */
export const LARGEST_TEXT_SCALE = 2;

const face = (fontFamily, fontSize, lineHeight, more) => ({
    fontFamily,
    fontSize,
    lineHeight,
    ...more,
});

export const TYPE = {
    figure: face(FONTS.heavy, 32, 38, { letterSpacing: -0.5 }),
    title: face(FONTS.heavy, 26, 32, { letterSpacing: -0.4 }),
    stat: face(FONTS.heavy, 22, 28),
    section: face(FONTS.bold, 17, 22),
    row: face(FONTS.bold, 16, 21),
    body: face(FONTS.regular, 15, 21),
    strong: face(FONTS.semiBold, 15, 21),
    detail: face(FONTS.regular, 13, 18),
    detailStrong: face(FONTS.semiBold, 13, 18),
    caption: face(FONTS.regular, 11, 14),
    badge: face(FONTS.bold, 11, 14),
    label: face(FONTS.bold, 11, 14, { letterSpacing: 0.7, textTransform: 'uppercase' }),
};
