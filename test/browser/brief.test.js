import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerCheckIn } from '../support/athleteSteps.js';
import { HAMSTRING, listenForPushes, newBriefSquad } from '../support/brief.js';
import { appForTests } from '../support/browserTests.js';
import { inDays } from '../support/planning.js';
import { plantAssignment } from '../support/training.js';

const { server, open } = await appForTests();

test('pain reported offline heads the brief on reconnecting, and the reply reaches the athlete', async () => {
    const { coach, athlete, addAthlete } = await newBriefSquad(server);
    await (await addAthlete('Ada Berg')).checkIn({ mood: 1 });
    const phone = await open(athlete);
    await phone.tap('Check in');
    await phone.see('Your coach at Sprint group sees this check-in.');
    await phone.goOffline();
    await answerCheckIn(phone, [4, 4, 4, 4]);
    for (const name of ['Pain or illness', 'Hamstring', 'Left', 'Done', 'Save check-in'])
        await phone.tap(name);
    await phone.see('Train as planned');
    await phone.see(/^Pain: left hamstring\./);

    const coachPhone = await open(coach);
    await coachPhone.see('1 of 2 checked in');
    await phone.goOnline();
    await phone.see('Everything is synced');
    await coachPhone.bringToFront();
    await coachPhone.see('2 of 2 checked in');
    const first = coachPhone.within('Talk to first').control(/./).first();
    assert.match(await first.innerText(), /Ingrid Dahl\s+Pain\s+Left hamstring\./);

    await first.click();
    await coachPhone.tap('Reply');
    await coachPhone.fill('Your reply', 'No sprints today.');
    await coachPhone.goOffline();
    await coachPhone.tap('Send reply');
    await coachPhone.see(/^Can't reach Plimsoll/);
    await coachPhone.goOnline();
    await coachPhone.tap('Send reply');
    await coachPhone.see('Edit reply');

    await phone.bringToFront();
    await phone.see('No sprints today.');
    await phone.see('Seen by Marit Solheim');
    for (const name of [
        'Edit check-in',
        /^Pain or illness: /,
        'I feel ill',
        'Done',
        'Save check-in',
    ])
        await phone.tap(name);
    await phone.see(/^You feel ill/);
    await phone.seeNo('Seen by Marit Solheim');
});

test('a Free coach sees the count, the missing and pain, reminds once and marks all seen', async () => {
    const { coach, athlete, addAthlete } = await newBriefSquad(server, { tier: 'free' });
    const pushes = await listenForPushes(server, await addAthlete('Jonas Vik'));
    await athlete.checkIn({ mood: 1, ...HAMSTRING });
    await plantAssignment(server, coach, athlete, inDays(-1));
    const phone = await open(coach);
    await phone.see('Missing: Jonas');
    await phone.see('Not logged yesterday: Ingrid');
    await phone.within('Pain or illness').see('Left hamstring.');

    await phone.tap('Remind');
    await phone.see('Reminded');
    assert.equal((await pushes()).length, 1);

    await phone.tap(/1 of 2 checked in/);
    await phone.see('Not checked in · 1');
    await phone.tap('Mark all seen');
    await phone.see('Seen');
    assert.equal((await athlete.get('/replies')).items.length, 1);
});

test('offline, the brief stays readable and hides what needs the server', async () => {
    const { coach, addAthlete } = await newBriefSquad(server);
    await (await addAthlete('Ada Berg')).checkIn({ mood: 1 });
    const phone = await open(coach);
    await phone.see('Remind');
    await phone.see('Mark all seen');
    await phone.goOffline();
    await phone.seeNo('Remind');
    await phone.seeNo('Mark all seen');
    await phone.see('Mood 1.');
});

test("offline, Home gives the brief's own age, though the list of teams is newer", async () => {
    const { coach } = await newBriefSquad(server);
    const phone = await open(coach);
    await phone.see('0 of 1 checked in');
    await phone.openTab('Sessions');
    await phone.see('Nothing planned this week');
    await phone.travelTo(`${inDays(0)}T15:00:00Z`);
    await coach.createTeam('Juniors');
    await phone.bringToFront();
    await phone.see(/Switch team$/);
    await phone.goOffline();
    await phone.openTab('Home');
    await phone.see('Offline. Last updated 6 hours ago.');
});

test('a reply that is being typed on a profile outlasts a newer check-in', async () => {
    const { coach, athlete } = await newBriefSquad(server);
    await athlete.checkIn({ date: inDays(-1) });
    const phone = await open(coach);
    await phone.openTab('Squad');
    await phone.tap(/^Ingrid Dahl/);
    await phone.tap('Reply');
    await phone.fill('Your reply', 'Well done yesterday.');
    await athlete.checkIn({ notes: 'Up early' });
    await phone.bringToFront();
    await phone.see('Up early');
    assert.equal(await phone.field('Your reply').inputValue(), 'Well done yesterday.');
});
