import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@plimsoll/core';
import { mapInParallel } from '../replay/mapInParallel.js';
import { checkIn, logSession } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';
import { TODAY } from '../support/testServer.js';
import { newSquad, spike, trainSteadily } from '../support/training.js';
import { waitUntil } from '../support/waitUntil.js';

const { server, open } = await appForTests();

const openMatrix = async (coach, options) => {
    const phone = await open(coach, options);
    await phone.openTab('Squad');
    await phone.tap('Matrix');
    return phone;
};

test('the matrix groups a team by risk within 320 points, and a row leads to the reason', async () => {
    const { coach, team, athlete } = await newSquad(server, { displayName: 'Sara Nilsen' });
    await trainSteadily(athlete);
    await spike(athlete);
    const newcomer = await server.newAthlete({ team, displayName: 'Ö'.repeat(60) });
    for (const daysAgo of [22, 7]) await newcomer.log({ date: addDays(TODAY, -daysAgo) });

    const phone = await openMatrix(coach, { width: 320 });
    for (const text of [
        'High risk · 1',
        '1.73 High risk',
        'No recent check-in · 1',
        '0.00 Undertraining',
        'Last night 2.00 (High risk)',
        'Provisional ACWR',
    ])
        await phone.see(text);
    const lastCell = await phone.text('–').last().boundingBox();
    assert.ok(lastCell.x + lastCell.width < 320);

    await phone.tap(/^Sara Nilsen 1\.73/);
    await phone.see(/^ACWR is 1\.73/);
});

test("acceptance check 11: a check-in made in airplane mode reaches the coach's matrix", async () => {
    const { coach, athlete } = await newSquad(server);
    const athletePhone = await open(athlete);
    await athletePhone.see('Check in to see readiness.');
    await athletePhone.goOffline();
    await checkIn(athletePhone, [4, 4, 3, 5]);
    await athletePhone.see('Readiness 75 of 100');

    const coachPhone = await openMatrix(coach);
    await coachPhone.see(/^Today: no check-in/);
    await athletePhone.goOnline();
    await athletePhone.see('Everything is synced');
    await coachPhone.bringToFront();
    await coachPhone.within(/^Today: 75/).see('75');
    await coachPhone.within('Team readiness').see('1 of 1 checked in');
});

test('an evening log in Los Angeles keeps its date for a coach in Oslo', async () => {
    server.clock.set('2027-06-13T03:00:00Z');
    const coach = await server.newCoach({ tier: 'pro', timeZone: 'Europe/Oslo' });
    const team = await coach.createTeam();
    const athlete = await server.newAthlete({ team, timeZone: 'America/Los_Angeles' });
    await trainSteadily(athlete);
    await athlete.checkIn();
    const athletePhone = await open(athlete);
    await logSession(athletePhone, { minutes: 90, rpe: 10 });
    await athletePhone.see('1.20');
    await athletePhone.see('Everything is synced');

    const phone = await openMatrix(coach);
    await phone.tap(/^Ingrid Dahl 1\.20 Optimal Today: no check-in, Yesterday: 75/);
    await phone.tap('Activity');
    await phone.tap(/90 min/);
    await phone.see(/^Sat(urday)? 12 Jun/);
});

test('a Paris check-in half an hour into the new year is on 1 January for a coach in New York', async () => {
    server.clock.set('2026-12-31T23:30:00Z');
    const coach = await server.newCoach({ tier: 'pro', timeZone: 'America/New_York' });
    const team = await coach.createTeam();
    await (await server.newAthlete({ team, timeZone: 'Europe/Paris' })).checkIn();

    const phone = await openMatrix(coach);
    await phone.control(/Today: no check-in.* Already 1 Jan there: readiness 75$/).waitFor();
    await phone.travelTo('2027-01-01T13:00:00Z');
    await phone.see(/Today: 75, Yesterday: no check-in/);
});

test('offline, the matrix needs a connection until it is cached, then shows its age for 7 days', async () => {
    const { coach, athlete } = await newSquad(server);
    await athlete.checkIn();
    const phone = await open(coach);
    await phone.openTab('Squad');
    await phone.see('1 athlete');
    await phone.goOffline();
    await phone.tap('Matrix');
    await phone.see('This needs a connection');
    await phone.goOnline();
    await phone.see(/Today: 75/);

    await phone.goOffline();
    await phone.travelTo(`${addDays(TODAY, 1)}T10:00Z`);
    await phone.restart();
    await phone.openTab('Squad');
    await phone.control(/^Ingrid Dahl ACWR — Yesterday: 75/).waitFor();
    await phone.see('Offline. Last updated a day ago.');
    await phone.travelTo(`${addDays(TODAY, 7)}T10:00Z`);
    await phone.see('This needs a connection');
    await phone.seeNo(/Ingrid Dahl/);
});

test('on Free the matrix offers Pro, and appears once that is bought', async () => {
    const { coach } = await newSquad(server, { tier: null });
    const phone = await openMatrix(coach);
    await phone.sheet.see('This needs the Pro plan.');
    await phone.seeNo('No recent check-in · 1');
    await phone.sheet.tap('Upgrade to Pro');
    await phone.see('No recent check-in · 1');
});

test('the largest team is drawn a part at a time, and its last row can be reached', async () => {
    const coach = await server.newCoach({ tier: 'elite' });
    const team = await coach.createTeam();
    const names = Array.from({ length: 300 }, (_, index) => `Runner ${index + 101}`);
    await mapInParallel(names, (displayName) => server.newAthlete({ team, displayName }));

    const phone = await openMatrix(coach);
    await phone.control(/^Runner 101 /).hover();
    assert.ok((await phone.control(/^Runner \d+ /).count()) < 100);
    await waitUntil(async () => {
        await phone.page.mouse.wheel(0, 5000);
        return phone.text('Runner 400').isVisible();
    });
    await phone.seeNo('Runner 200');
    assert.ok((await phone.text('ACWR, zone').boundingBox()).y > 0, 'the dates stay in view');
});
