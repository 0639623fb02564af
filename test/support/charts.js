/** The chart whose summary for screen readers matches `summary`, as it is drawn. */
export const chartOf = (phone, summary) => {
    const chart = phone.page.getByRole('img', { name: summary });
    return {
        see: () => chart.locator('svg').waitFor(),
        dots: chart.locator('circle'),
        /** The SVG path of its first series. */
        readPath: () => chart.locator('path').first().getAttribute('d'),
        /** A dot takes no touches itself, so this taps the chart where the dot is. */
        tapDot: async (index) => {
            await chart.click({ trial: true });
            await chart.locator('circle').nth(index).click({ force: true });
        },
    };
};
