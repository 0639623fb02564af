import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { checkIn } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';
import { TODAY } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const { server, open } = await appForTests();

const openSettings = async (person, options) => {
    const phone = await open(person, options);
    await phone.tap('Settings');
    return phone;
};

const seeSwitch = ({ page }, name, checked) =>
    page.getByRole('switch', { name, exact: true, checked }).waitFor();

test('an athlete edits their profile, picks a theme and starts to coach, and all of it lasts', async () => {
    const athlete = await server.newAthlete();
    const phone = await openSettings(athlete);
    await phone.tap('Edit profile');
    await phone.fill('Display name', ' ');
    await phone.tap('Save profile');
    await phone.see('Enter your name.');
    await phone.fill('Display name', 'Zoë Müller');
    await phone.tap('Save profile');
    await phone.see('Zoë Müller');
    await phone.tap('Dark');
    await phone.tap(/^My teams/);
    await phone.see("You're not on a team");
    await phone.tap('Back');
    await phone.tap(/^Add the coach role/);
    await phone.sheet.tap('Add and switch');
    await phone.see('Squad');
    const { displayName, roles } = await athlete.get('/me');
    assert.deepEqual([displayName, roles], ['Zoë Müller', ['athlete', 'coach']]);
    await phone.tap('Settings');
    await phone.tap(/^Plans/);
    await phone.see('Elite');

    await phone.restart();
    await phone.see('Squad');
    await phone.tap('Settings');
    const ink = await phone.text('Zoë Müller').evaluate((name) => getComputedStyle(name).color);
    assert.equal(ink, 'rgb(242, 242, 247)');
    await phone.tap('Athlete');
    await phone.see('Check in to see readiness.');
});

test('denied notifications are explained; toggles reach the server, or move back', async () => {
    const person = await server.newAthlete({ roles: ['athlete', 'coach'] });
    const phone = await openSettings(person, { controls: { permission: 'denied' } });
    await phone.see('Notifications are off');
    await phone.tap('Open system settings');
    await phone.seeNo('Notifications are off');

    for (const name of [
        'Sessions',
        'Replies',
        'Reminders from a coach',
        'Alerts',
        'Pain or illness',
        'Email',
    ])
        await phone.tap(name);
    await waitUntil(
        async () => !Object.values((await person.get('/me')).notifications).includes(true),
    );

    await phone.goOffline();
    await phone.tap('Replies');
    await phone.see(/^Can't reach Plimsoll/);
    await seeSwitch(phone, 'Replies', false);
});

test('offline, the download says why it failed, and signing out warns of what is unsent', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await phone.see('Everything is synced');
    await phone.goOffline();
    await checkIn(phone, [4, 4, 3, 5]);
    await phone.tap('Settings');
    await phone.tap(/^Download all my data/);
    await phone.see(/^The download didn't finish/);
    await phone.tap('Sign out');
    await phone.see("1 change hasn't been sent");
    await phone.sheet.tap('Stay signed in');

    await phone.goOnline();
    await phone.see('Everything is synced');
    await phone.tap('Sign out');
    await phone.see('Continue with email');
    await waitUntil(async () => (await athlete.call('get', '/me')).status === 401);
});

test('an athlete downloads their data and deletes the account, which also leaves the device', async () => {
    const athlete = await server.newAthlete();
    const saved = await athlete.checkIn({ notes: 'Slept at altitude' });
    const phone = await open(athlete);
    const disk = async () =>
        JSON.stringify(await phone.page.context().storageState({ indexedDB: true }));
    await waitUntil(async () => (await disk()).includes(saved.notes));
    await phone.tap('Settings');
    const downloading = phone.page.waitForEvent('download');
    await phone.tap(/^Download all my data/);
    const file = await downloading;
    assert.equal(file.suggestedFilename(), `plimsoll-data-${TODAY}.json`);
    assert.deepEqual((await json(await file.createReadStream())).checkIns, [saved]);

    await phone.tap('Delete account');
    await phone.tap('Delete my account');
    await phone.sheet.tap('Keep my account');
    await athlete.get('/me');
    await phone.tap('Delete my account');
    await phone.sheet.tap('Delete for good');
    await phone.see('Continue with email');
    assert.deepEqual(await server.query('select from users where id = $1', [athlete.id]), []);
    await waitUntil(async () => !(await disk()).includes(athlete.id));
});

test('switching role or signing out asks first about an unsaved form in another tab', async () => {
    const phone = await open(await server.newAthlete({ roles: ['athlete', 'coach'] }));
    await phone.tap('Log a session');
    await phone.fill('Minutes', 45);
    await phone.openTab('Training');
    await phone.tap('Settings');
    for (const exit of ['Coach', 'Sign out']) {
        await phone.tap(exit);
        await phone.sheet.tap('Keep editing');
    }
    await phone.openTab('Home');
    assert.equal(await phone.field('Minutes').inputValue(), '45');

    await phone.openTab('Training');
    await phone.tap('Coach');
    await phone.sheet.tap('Discard');
    await phone.see('Squad');
    await phone.tap('Settings');
    await phone.tap('Sign out');
    await phone.see('Continue with email');
});
