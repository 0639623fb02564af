import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkIn, logSession } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';

const { server, open } = await appForTests();

const loadsOf = async (athlete) => (await athlete.get('/logs')).items.map(({ load }) => load);

test('with no network the app opens signed in, shows what waits, and sends it on reconnecting', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await phone.see('Everything is synced');
    await phone.goOffline();
    await checkIn(phone, [4, 4, 3, 5]);
    await logSession(phone, { minutes: 60, rpe: 5 });
    await phone.see('2 changes waiting');

    await phone.restart();
    await phone.see('Readiness 75 of 100');
    await phone.see('2 changes waiting');
    assert.deepEqual(await loadsOf(athlete), []);

    await phone.goOnline();
    await phone.see('Everything is synced');
    assert.equal((await athlete.get('/check-ins')).items.length, 1);
    assert.deepEqual(await loadsOf(athlete), [300]);
});

test('the top bar leads to a refused write, which can be put right or discarded', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    // The form allows nothing that the server refuses, so the request is spoilt on its way.
    const spoil = (route) =>
        route.continue({ postData: { ...route.request().postDataJSON(), rpe: 11 } });
    await phone.page.route('**/v1/logs/*', spoil, { times: 2 });
    await logSession(phone, { minutes: 60, rpe: 5 });
    await logSession(phone, { minutes: 20, rpe: 2 });

    await phone.tap('2 changes were refused');
    await phone.see('Enter a whole number from 1 to 10.');
    await phone.control('Discard').last().click();
    await phone.sheet.tap('Discard');
    await phone.see('1 change was refused');
    await phone.tap('Edit');
    assert.equal(await phone.field('Minutes').inputValue(), '60');
    await phone.tap('Save session');
    await phone.see('Everything is synced');
    assert.deepEqual(await loadsOf(athlete), [300]);
});

test('a slow server shows as a spinner, over the cached figures', async () => {
    const athlete = await server.newAthlete();
    await athlete.checkIn();
    const phone = await open(athlete);
    await phone.see('Readiness 75 of 100');
    await phone.page.route('**/v1/**', () => {});
    await phone.restart();
    await phone.see('Syncing');
    await phone.see('Readiness 75 of 100');
});
