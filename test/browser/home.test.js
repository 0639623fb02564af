import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, lastDays } from '@plimsoll/core';
import { apiClient } from '../support/apiClient.js';
import { answerCheckIn, checkIn, logSession } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';
import { TODAY } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const { server, open } = await appForTests();

const syncedCheckIns = async (phone, athlete) => {
    await phone.see('Everything is synced');
    const { items } = await athlete.get('/check-ins');
    return items.map(({ date, readiness }) => [date, readiness]);
};

test('acceptance check 2: sleep 4, energy 4, soreness 3 and mood 5 give 75, in six taps', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await checkIn(phone, [4, 4, 3, 5]);
    await phone.see('Readiness 75 of 100');
    await phone.see('Train as planned');
    assert.deepEqual(await syncedCheckIns(phone, athlete), [[TODAY, 75]]);
});

test('a saved check-in uncovers its readiness without waiting for the stack to close it', async () => {
    const phone = await open(await server.newAthlete());
    const { page } = phone;
    await phone.tap('Check in');
    await answerCheckIn(phone, [4, 4, 3, 5]);
    await page.clock.pauseAt(server.clock() + 60_000);
    await phone.tap('Save check-in');
    const isDrawn = (label) =>
        page.getByLabel(label).evaluate((one) => one.checkVisibility({ opacityProperty: true }));
    await waitUntil(async () => !(await isDrawn('Save check-in')));
    assert.ok(await isDrawn('Readiness 75 of 100'));

    await page.clock.resume();
    await phone.seeNo('Save check-in');
    await phone.see('Edit check-in');
});

test('acceptance check 3: a second daily check-in edits the first', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await checkIn(phone, [4, 4, 3, 5]);
    await phone.tap('Edit check-in');
    await answerCheckIn(phone, [2, 2, 3, 3]);
    await phone.tap('Save check-in');
    await phone.see('Recovery focus');
    assert.deepEqual(await syncedCheckIns(phone, athlete), [[TODAY, 38]]);
});

test('acceptance check 4: 28 days at 300 and then 900 give an ACWR of 1.20, optimal', async () => {
    const athlete = await server.newAthlete();
    for (const date of lastDays(addDays(TODAY, -1), 28)) await athlete.log({ date });
    const phone = await open(athlete);
    await logSession(phone, { minutes: 90, rpe: 10 });
    const card = phone.within('Workload ratio (ACWR)');
    await card.see('1.20');
    await card.see('Optimal');
    await card.see(/Last 7 days: 20% above your 4-week average/);
});

test('checking in half an hour into the new year in Paris is dated 1 January, and the account follows the phone there', async () => {
    server.clock.set('2026-12-31T23:30:00Z');
    const athlete = await server.newAthlete();
    const phone = await open(athlete, { timeZone: 'Europe/Paris' });
    await checkIn(phone, [4, 4, 4, 4]);
    await phone.see('Friday 1 January');
    assert.deepEqual(await syncedCheckIns(phone, athlete), [['2027-01-01', 75]]);
    await waitUntil(async () => (await athlete.get('/me')).timeZone === 'Europe/Paris');
    assert.equal((await athlete.get('/today')).readiness, 75);
});

test('an app left open overnight asks again in the morning, and leaves yesterday alone', async () => {
    server.clock.set(`${TODAY}T23:50:00Z`);
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await checkIn(phone, [4, 4, 4, 4]);
    await phone.see('Readiness 75 of 100');

    const tomorrow = addDays(TODAY, 1);
    await phone.travelTo(`${tomorrow}T07:00:00Z`);
    await phone.see('Check in to see readiness.');
    await checkIn(phone, [3, 3, 3, 3]);
    await phone.see('Readiness 50 of 100');
    assert.deepEqual(await syncedCheckIns(phone, athlete), [
        [TODAY, 75],
        [tomorrow, 50],
    ]);
});

test("the watch gets a token and each change of today's summary, and is cleared with the session", async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    const payload = async () => (await phone.readControls()).watchPayload;
    const { serverUrl, token, today } = JSON.parse(await waitUntil(payload));
    assert.deepEqual(today, await apiClient(serverUrl, token).get('/today'));

    await phone.goOffline();
    await phone.restart();
    await checkIn(phone, [5, 5, 5, 5]);
    await waitUntil(async () => JSON.parse(await payload()).today.readiness === 100);

    await athlete.post('/auth/sign-out');
    await phone.goOnline();
    await phone.see(/^You were signed out/);
    await waitUntil(async () => (await payload()) === '');
});
