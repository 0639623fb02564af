const gaps = (count) => Array(count).fill(null);

/** A series, and its dashed continuation from its last day through the values `ahead`. */
export const withForecast = (t, { label, tone, values }, ahead) => [
    { label, tone, values: [...values, ...gaps(ahead.length)] },
    {
        label: t('charts.forecastOf', { label }),
        tone,
        isDashed: true,
        values: [...gaps(values.length - 1), ...values.slice(-1), ...ahead],
    },
];
