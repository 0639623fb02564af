import { TOUCH_SIZE } from '@plimsoll/mobile/src/theme/metrics.js';
import axe from 'axe-core';
import { layoutFaults } from './layoutFaults.js';

const loadAxe = async (page) => {
    if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
};

/** What axe-core rates serious or critical, one line for each element. */
export const findAxeFaults = async (page) => {
    await loadAxe(page);
    const violations = await page.evaluate(
        async () => (await window.axe.run('#phone', { resultTypes: ['violations'] })).violations,
    );
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, help, nodes }) =>
            nodes.map(({ html, any }) => {
                const element = html.replace(/ (class|style|dir)="[^"]*"/g, '').slice(0, 120);
                return `${id}: ${any[0]?.message ?? help} ${element}`;
            }),
        );
};

/** Controls that lack a role, a name or a thumb's room, and whatever doesn't fit the width. */
export const findLayoutFaults = async (page) => {
    await loadAxe(page);
    return page.evaluate(layoutFaults, TOUCH_SIZE);
};
