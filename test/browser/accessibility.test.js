import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findAxeFaults, findLayoutFaults } from '../screenshots/audit.js';
import { SMALL_PHONE } from '../screenshots/shoot.js';
import { see, tab, takeSteps } from '../screenshots/steps.js';
import { appForTests } from '../support/browserTests.js';
import { newFullClub } from '../support/fullClub.js';
import { trainSteadily } from '../support/training.js';

const { server, open } = await appForTests();
const { athlete, coach } = await newFullClub(server);
await trainSteadily(athlete);

const faultsAlong = async (phone, stops) => {
    const faults = [];
    for (const steps of stops) {
        await takeSteps(phone, steps);
        faults.push(...(await findAxeFaults(phone.page)), ...(await findLayoutFaults(phone.page)));
    }
    return faults;
};

test("an athlete's main screens pass axe and fit a small phone", async () => {
    const faults = await faultsAlong(await open(athlete, SMALL_PHONE), [
        [see('Edit check-in')],
        ['Edit check-in'],
        [tab('Training')],
        [tab('History'), see('Daily load')],
        [tab('Results'), see('Personal records')],
        [tab('Journal'), see('1 entry')],
        ['Settings'],
    ]);
    assert.deepEqual(faults, []);
});

test("a coach's main screens pass axe and fit a small phone, in the dark", async () => {
    const faults = await faultsAlong(await open(coach, { ...SMALL_PHONE, colorScheme: 'dark' }), [
        [see('Talk to first')],
        [tab('Squad'), 'Matrix', see('Team readiness')],
        [tab('Sessions'), see('Load per athlete')],
        [tab('Compete'), see('Coming up')],
        [tab('Insights'), see('Readiness against load')],
    ]);
    assert.deepEqual(faults, []);
});

test('the checks catch faint text, a bare control and what runs off the screen', async () => {
    const spoil = ({ page }) =>
        page.locator('#phone').evaluate((root) => {
            root.innerHTML = `
                <p style="color: #eee; background: #fff">Faint</p>
                <div tabindex="0" style="width: 20px; height: 20px"></div>
                <p style="width: 500px">Wide</p>
                <p style="width: 20px; overflow-wrap: anywhere">Cramped</p>`;
        });
    const faults = await faultsAlong(await open(), [[see('Continue with Apple'), spoil]]);
    assert.deepEqual(
        faults.map((fault) => fault.split(':')[0]),
        [
            'color-contrast',
            'has no role',
            'has no name',
            'is only 20 by 20',
            'runs off the screen',
            'breaks inside a word',
        ],
    );
});
