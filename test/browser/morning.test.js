import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lastDays } from '@plimsoll/core';
import { answerCheckIn, checkIn, fillSession } from '../support/athleteSteps.js';
import { newBriefSquad } from '../support/brief.js';
import { appForTests } from '../support/browserTests.js';
import { inDays } from '../support/planning.js';
import { TODAY } from '../support/testServer.js';
import { trainSteadily } from '../support/training.js';
import { waitUntil } from '../support/waitUntil.js';

const { server, open } = await appForTests();

/** Waits until the phone's next reminders are at these times. */
const expectReminders = (phone, ...times) =>
    waitUntil(async () => {
        const due = (await phone.readControls()).scheduled
            .map(({ at }) => at)
            .sort((a, b) => a - b);
        return times.every((time, index) => Date.parse(time) === due[index]);
    });

const acceptReminder = async (phone) => {
    await checkIn(phone, [4, 4, 4, 4]);
    await phone.tap(/^Reminder time: /);
    await phone.pick('07:00');
    await phone.tap('Remind me');
};

const datesIn = (athlete, collection) =>
    waitUntil(async () => {
        const { items } = await athlete.get(`/${collection}`);
        return items.length > 0 && items.map(({ date }) => date);
    });

test('a 07:00 reminder in London stays at 07:00 across both clock changes', async () => {
    for (const [now, ...mornings] of [
        ['2027-03-26T12:00Z', '2027-03-27T07:00Z', '2027-03-28T06:00Z', '2027-03-29T06:00Z'],
        ['2027-10-29T12:00Z', '2027-10-30T06:00Z', '2027-10-31T07:00Z', '2027-11-01T07:00Z'],
    ]) {
        server.clock.set(now);
        const phone = await open(await server.newAthlete({ timeZone: 'Europe/London' }));
        await acceptReminder(phone);
        await expectReminders(phone, ...mornings);
    }
});

test("a check-in at 06:30 stops that day's 07:00 reminder, and leaves the next", async () => {
    const phone = await open(await server.newAthlete());
    await acceptReminder(phone);
    await expectReminders(phone, `${inDays(1)}T07:00Z`);
    await phone.see(/^We'll remind you at 07:00/);

    await phone.travelTo(`${inDays(1)}T06:30Z`);
    await phone.restart();
    await checkIn(phone, [3, 3, 3, 3]);
    await expectReminders(phone, `${inDays(2)}T07:00Z`);
    assert.deepEqual((await phone.readControls()).shown, []);
});

test('Settings explains a reminder that is blocked, moves it, and turns it off', async () => {
    const phone = await open(await server.newAthlete(), {
        controls: { permissionAnswer: 'denied' },
    });
    await acceptReminder(phone);
    await phone.see(/^Notifications are off\. Allow them in Settings/);
    await phone.tap('Settings');
    await phone.see('Open system settings');

    await phone.tap('Reminder time: 07:00');
    await phone.pick('18:45');
    await expectReminders(phone, `${inDays(1)}T18:45Z`, `${inDays(2)}T18:45Z`);
    await phone.tap('Daily reminder');
    await waitUntil(async () => (await phone.readControls()).scheduled.length === 0);
});

test('Home compares with the usual, then asks about yesterday, and "Rested" makes it known', async () => {
    const athlete = await server.newAthlete();
    await trainSteadily(athlete, 2);
    for (const date of lastDays(inDays(-1), 14)) await athlete.checkIn({ date, soreness: 3 });
    const phone = await open(athlete);
    await phone.see('26 of 28 days known.');
    await phone.seeNo('Did you train yesterday?');

    await checkIn(phone, [2, 4, 3, 4]);
    await phone.see('Below your usual 69. Sleep is 2, usually 4.');
    await phone.tap('Rested');
    await phone.see('27 of 28 days known.');
    await phone.see('Want a daily reminder?');
    assert.deepEqual(await datesIn(athlete, 'rest-days'), [inDays(-1)]);
});

test('"Trained" logs a session for yesterday, and a question that was skipped stays away', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await checkIn(phone, [4, 4, 4, 4]);
    await phone.tap('No reminder');
    await phone.tap('Skip this question');
    await phone.see('Join a team');

    await phone.travelTo(`${inDays(1)}T07:00Z`);
    await checkIn(phone, [4, 4, 4, 4]);
    await phone.tap('Trained');
    await phone.see('Date: Yesterday');
    await fillSession(phone, { minutes: 45, rpe: 6 });
    await phone.tap('Save session');
    assert.deepEqual(await datesIn(athlete, 'logs'), [TODAY]);
});

test('a form left open past midnight names its day, and saves the day that it shows', async () => {
    for (const [taps, date] of [
        [[], TODAY],
        [['Use today'], inDays(1)],
    ]) {
        server.clock.set(`${TODAY}T23:50Z`);
        const athlete = await server.newAthlete();
        const phone = await open(athlete);
        await phone.tap('Check in');
        await answerCheckIn(phone, [4, 4, 4, 4]);
        await phone.travelTo(`${inDays(1)}T07:00Z`);
        await phone.see('This check-in is for yesterday, Tue 12 Jan.');
        for (const name of [...taps, 'Save check-in']) await phone.tap(name);
        assert.deepEqual(await datesIn(athlete, 'check-ins'), [date]);
    }
});

test('a reply that arrives in a pocket is still there next morning, and gone the day after', async () => {
    const { athlete, respond } = await newBriefSquad(server);
    const phone = await open(athlete);
    const setVisibility = (value) =>
        phone.page.evaluate(
            (state) => void Object.defineProperty(document, 'visibilityState', state),
            { value, configurable: true },
        );
    await phone.see('Everything is synced');
    await setVisibility('hidden');
    await phone.goOffline();
    await respond(await athlete.checkIn(), { reply: 'Sleep well.', report: null });
    await phone.goOnline();
    await phone.see('Sleep well.');

    await setVisibility('visible');
    await phone.travelTo(`${inDays(1)}T07:00Z`);
    await phone.see('Marit Solheim, on your check-in of Tue 12 Jan');
    await phone.travelTo(`${inDays(2)}T07:00Z`);
    await phone.seeNo('Sleep well.');
});
