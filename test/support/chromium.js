import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

// The address bar's popups cost each new phone a second of CPU. Naming any feature replaces
// Playwright's own list, so the rest repeat what matters of that: above all, no calls to Google.
const UNWANTED_FEATURES = [
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'AimEnabled',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
];

export const findChromium = () => {
    const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
        NAMES.map((name) => join(folder, name)),
    );
    const found = process.env.CHROMIUM_PATH || onPath.find(existsSync);
    if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    return found;
};

export const launchChromium = () =>
    chromium.launch({
        executablePath: findChromium(),
        args: ['--disable-gpu', '--disable-quic', `--disable-features=${UNWANTED_FEATURES}`],
    });
