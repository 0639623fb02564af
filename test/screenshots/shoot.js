import { findAxeFaults, findLayoutFaults } from './audit.js';
import { settle, unroll } from './settle.js';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

// One thing changes at a time.
const LOOKS = [
    { colorScheme: 'light', size: PHONE },
    { colorScheme: 'dark', size: PHONE },
    { colorScheme: 'dark', size: SMALL_PHONE },
    { colorScheme: 'light', size: SMALL_PHONE },
];

/** Shoots the open screen in every look, as `STEM.THEME-WIDTH.png`, and answers its faults. */
export const shoot = async (page, stem) => {
    const faults = [];
    for (const { colorScheme, size } of LOOKS) {
        await page.emulateMedia({ colorScheme });
        if (page.viewportSize().width !== size.width) await page.setViewportSize(size);
        await settle(page);
        await unroll(page);
        await page.screenshot({ path: `${stem}.${colorScheme}-${size.width}.png` });
        faults.push(...(await findLayoutFaults(page)), ...(await findAxeFaults(page)));
    }
    await page.setViewportSize(PHONE);
    return [...new Set(faults)];
};
