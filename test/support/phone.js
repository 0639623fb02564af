import { addJitter, jitter } from './jitter.js';
import { waitUntil } from './waitUntil.js';

const PATIENCE_MS = 30_000;
const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab', 'link'];

// A finger stays with its control, even if an answer moves or redraws it. A mouse loses the tap.
const holdLikeAFinger = () => {
    const sheet = new CSSStyleSheet();
    sheet.insertRule('button * { pointer-events: none }');
    document.adoptedStyleSheets.push(sheet);
    document.addEventListener('pointerdown', ({ target, pointerId }) =>
        target.setPointerCapture(pointerId),
    );
};

/** What a user can do and see within `scope`. A string must match whole; a RegExp may match part. */
const handsOn = (scope) => {
    const uncovered = (found) =>
        found.filter({ visible: true }).locator('xpath=self::*[not(ancestor::*[@inert])]');
    const text = (wanted) => uncovered(scope.getByText(wanted, { exact: true }));
    const labelled = (name) => uncovered(scope.getByLabel(name, { exact: true }));
    const field = (name) => scope.getByRole('textbox', { name, exact: true });
    const control = (name) =>
        CONTROL_ROLES.map((role) => scope.getByRole(role, { name, exact: true })).reduce((a, b) =>
            a.or(b),
        );

    return {
        text,
        field,
        control,
        tap: (name) => control(name).click({ delay: jitter() / 4 }),
        fill: (name, value) => field(name).fill(String(value)),
        see: (wanted) => text(wanted).or(labelled(wanted)).first().waitFor(),
        seeNo: (wanted) => text(wanted).or(labelled(wanted)).first().waitFor({ state: 'detached' }),
        /** The same, inside the group or sheet of that name. */
        within: (name) => handsOn(labelled(name)),
        /** The same, inside the topmost sheet. */
        get sheet() {
            return handsOn(scope.getByRole('dialog').last());
        },
    };
};

/**
 * Opens the preview as a phone of its own, signed in as `person` if one is given, with its clock on
 * the server's. `controls` are the stand-ins' starting state.
 */
export const openPhone = async (browser, server, person, options = {}) => {
    const { width = 390, height = 844, colorScheme = 'light', controls = {} } = options;
    const saved = {
        'plimsoll-controls': { state: controls, version: 0 },
        ...(person && {
            'plimsoll-test-login': { token: person.token, user: await person.get('/me') },
        }),
    };
    const localStorage = Object.entries(saved).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
    }));
    const context = await browser.newContext({
        viewport: { width, height },
        deviceScaleFactor: options.scale,
        colorScheme,
        // A sliding sheet can look still for a frame, and then move from under a tap.
        reducedMotion: 'reduce',
        timezoneId: options.timeZone ?? person?.timeZone ?? 'UTC',
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    });
    context.setDefaultTimeout(PATIENCE_MS);
    // A server on the real clock has no `clock`, and leaves the browser's timers real too.
    if (server.clock) await context.clock.install({ time: server.clock() });
    await context.addInitScript(holdLikeAFinger);
    await addJitter(context);

    const page = await context.newPage();
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error));
    // React only logs an error that a CrashGuard has caught.
    page.on('console', (line) => {
        if (line.type() === 'error' && /Error: /.test(line.text()))
            crashes.push(new Error(line.text()));
    });
    await page.goto(server.url);
    const hands = handsOn(page.locator('#phone'));
    const setControls = (change) =>
        page.evaluate((state) => window.standIns.controls.setState(state), change);

    return Object.assign(hands, {
        page,
        crashes,
        setControls,
        readControls: () => page.evaluate(() => window.standIns.controls.getState()),
        goOffline: () => setControls({ isAirplaneMode: true }),
        goOnline: () => setControls({ isAirplaneMode: false }),
        restart: () => page.reload(),
        /** Waits until the phone's disk holds this text, or with `isHeld` false, no longer does. */
        untilOnDisk: (text, isHeld = true) =>
            waitUntil(async () => {
                const disk = await context.storageState({ indexedDB: true });
                return JSON.stringify(disk).includes(text) === isHeld;
            }),
        openTab: (name) => page.getByRole('tab', { name }).click(),
        close: () => context.close(),

        /** Answers the date or time picker that is open. */
        pick: async (value) => {
            await page.locator('dialog input').fill(value);
            await page.locator('dialog').getByText('OK').click();
        },

        /** As when the user returns to the app, which then refreshes. */
        bringToFront: () =>
            page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),

        /** Moves both clocks. No timer fires on the way, as in a suspended app. */
        async travelTo(time) {
            server.clock.set(time);
            await context.clock.setSystemTime(server.clock());
            await this.bringToFront();
        },
    });
};
