import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { launchChromium } from './chromium.js';
import { openPhone } from './phone.js';
import { startTestServer } from './testServer.js';

/**
 * The real server and Chromium for one test file. After each test its phones are closed and the
 * clock is put back. An uncaught error in a page fails the test, and a failure prints the screen.
 */
export const appForTests = async (parts) => {
    const [server, browser] = await Promise.all([startTestServer(parts), launchChromium()]);
    const phones = [];

    afterEach(async (test) => {
        const used = phones.splice(0);
        for (const { page } of test.passed ? [] : used.filter(({ page }) => !page.isClosed()))
            console.log(`On screen:\n${await page.locator('#phone').ariaSnapshot()}`);
        await Promise.all(used.map((phone) => phone.close()));
        server.clock.set();
        assert.deepEqual(
            used.flatMap(({ crashes }) => crashes),
            [],
        );
    });
    after(async () => {
        await browser.close();
        await server.stop();
    });

    return {
        server,
        open: async (person, options) => {
            const phone = await openPhone(browser, server, person, options);
            phones.push(phone);
            return phone;
        },
    };
};
