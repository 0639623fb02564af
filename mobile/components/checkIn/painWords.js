// "Left back" is a footballer, so these name their side afterwards.
const MIDDLE_AREAS = ['head', 'neck', 'chest', 'back', 'other'];

const placeOf = (t, { painArea, painSide }) => {
    const area = t(`pain.areas.${painArea}`);
    if (!painSide) return area;
    const pattern = MIDDLE_AREAS.includes(painArea) ? 'besideMiddle' : 'onSide';
    return t(`pain.${pattern}.${painSide}`, { area, lowerArea: area.toLowerCase() });
};

/** "Left hamstring", "Feels ill", or both. */
export const describeReport = (t, report) =>
    [report.painArea && placeOf(t, report), report.ill && t('pain.feelsIll')]
        .filter(Boolean)
        .join('. ');

export const reportLabel = (t, { ill, painArea }) => {
    if (ill && painArea) return t('pain.both');
    return t(ill ? 'pain.ill' : 'pain.pain');
};
