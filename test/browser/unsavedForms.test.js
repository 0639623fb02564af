import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerCheckIn, fillSession, signInByEmail } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';
import { tapNotification } from '../support/notificationSteps.js';
import { inDays } from '../support/planning.js';
import { TODAY } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { onServer } from '../sync/samples.js';

const { server, open } = await appForTests();

const KEPT = 'Your unsaved changes are still here.';

const onlyOne = async (person, collection) => {
    await waitUntil(async () => (await onServer(person, collection)).length > 0);
    const [record, ...others] = await onServer(person, collection);
    assert.deepEqual(others, []);
    return record;
};

const killWith = async (phone, lastTyped) => {
    await phone.untilOnDisk(lastTyped);
    await phone.restart();
};

const startLog = async (phone) => {
    await phone.tap('Log a session');
    await fillSession(phone, { minutes: 47, rpe: 6 });
    await phone.untilOnDisk('rpe\\":6');
};

const expectNoForm = async (phone) => {
    await phone.untilOnDisk('formDraft/', false);
    await phone.tap('Log a session');
    assert.equal(await phone.field('Minutes').inputValue(), '');
};

test('a half-filled log outlasts two kills, is saved once, and then stays away', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await startLog(phone);
    await phone.restart();
    await phone.see(KEPT);
    await phone.fill('Minutes', 53);
    await killWith(phone, 'minutes\\":53');
    await phone.tap('Save session');
    assert.equal((await onlyOne(athlete, 'logs')).load, 53 * 6);

    await phone.restart();
    await expectNoForm(phone);
});

test('a form that has come back asks before it is left, and stays away once discarded', async () => {
    const phone = await open(await server.newAthlete());
    await startLog(phone);
    await phone.restart();
    await phone.tap('Back');
    await phone.sheet.tap('Discard');
    await phone.untilOnDisk('formDraft/', false);
    await phone.restart();
    await expectNoForm(phone);
});

test("last night's answers come back for last night", async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await phone.tap('Check in');
    await answerCheckIn(phone, [4, 4, 3, 5]);
    await phone.travelTo(`${inDays(1)}T07:00Z`);
    await killWith(phone, 'mood\\":5');
    await phone.see('This check-in is for yesterday, Tue 12 Jan.');
    await phone.tap('Save check-in');
    const { date, readiness } = await onlyOne(athlete, 'check-ins');
    assert.deepEqual([date, readiness], [TODAY, 75]);
});

test('a reminder leads to the check-in that has come back, and opens no second one', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await phone.tap('Check in');
    await answerCheckIn(phone, [4, 4, 3, 5]);
    await killWith(phone, 'mood\\":5');
    await phone.see(KEPT);
    await tapNotification(phone, { type: 'dailyReminder' });
    await phone.tap('Save check-in');
    await phone.see('Readiness 75 of 100');
});

test('a note that was emptied before a 401 is erased by the save after it', async () => {
    const athlete = await server.newAthlete();
    await athlete.checkIn({ notes: 'Private' });
    const phone = await open(athlete);
    await phone.tap('Edit check-in');
    await phone.fill('Notes', '');
    await phone.untilOnDisk('formDraft/');
    await athlete.post('/auth/sign-out');
    await phone.bringToFront();
    await signInByEmail(phone, server, athlete.email);
    await phone.see('Delete check-in');
    await phone.tap('Save check-in');
    const again = await server.newAthlete({ email: athlete.email });
    await waitUntil(async () => (await onlyOne(again, 'check-ins')).notes === null);
});

test('a result and a template come back too', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await phone.openTab('Results');
    await phone.tap('Add result');
    await phone.tap('100 m');
    await phone.fill('Result', '10,85');
    await killWith(phone, '10,85');
    await phone.tap('Save result');
    assert.equal((await onlyOne(athlete, 'results')).value, 10.85);

    const coach = await server.newCoach();
    const coachPhone = await open(coach);
    await coachPhone.openTab('Sessions');
    await coachPhone.tap('Templates');
    await coachPhone.tap('New template');
    await coachPhone.fill('Name', 'Hill sprints');
    await killWith(coachPhone, 'Hill sprints');
    await coachPhone.tap('Save');
    assert.equal((await onlyOne(coach, 'templates')).name, 'Hill sprints');
});

test('after a 401 a form waits for its own user, and signing out discards it', async () => {
    const [athlete, other] = [await server.newAthlete(), await server.newAthlete()];
    const phone = await open(athlete);
    const signOut = async () => {
        await phone.openTab('Journal');
        await phone.tap('Settings');
        await phone.tap('Sign out');
    };
    await startLog(phone);
    await athlete.post('/auth/sign-out');
    await phone.bringToFront();
    await signInByEmail(phone, server, other.email);
    await phone.tap('Log a session');
    assert.equal(await phone.field('Minutes').inputValue(), '');
    await signOut();

    await signInByEmail(phone, server, athlete.email);
    assert.equal(await phone.field('Minutes').inputValue(), '47');
    await signOut();
    await phone.sheet.tap('Discard');
    await phone.see('Continue with email');
    await phone.untilOnDisk('formDraft/', false);
});
