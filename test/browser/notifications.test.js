import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTICES } from '@plimsoll/backend/mail/notices.js';
import { addDays } from '@plimsoll/core';
import { appForTests } from '../support/browserTests.js';
import { tapNotification, untilRegistered } from '../support/notificationSteps.js';
import { TODAY } from '../support/testServer.js';
import { newSquad, plantAssignment } from '../support/training.js';

const { server, open } = await appForTests();

const newCoachWhoTrains = () => server.newCoach({ tier: 'pro', roles: ['athlete', 'coach'] });

test('an athlete is asked for permission once they are on a team', async () => {
    const { team } = await newSquad(server);
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await phone.see('Join a team');
    assert.equal((await phone.readControls()).permission, 'undetermined');

    await athlete.join(team);
    await phone.bringToFront();
    await untilRegistered(server, athlete);
});

test('a phone that starts offline registers for pushes when it reconnects', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete, {
        controls: { permission: 'granted', isAirplaneMode: true },
    });
    await phone.see('Offline');
    await phone.goOnline();
    await untilRegistered(server, athlete);
});

test('every kind of notification opens its screen, in whichever role that needs', async () => {
    const { coach, team, athlete } = await newSquad(server);
    const user = await newCoachWhoTrains();
    await user.join(team);
    await athlete.join(await user.createTeam());
    const date = addDays(TODAY, 30);
    await plantAssignment(server, coach, user, date);

    const sights = {
        sessionAssigned: 'Hills',
        restTimer: 'Medium',
        logReminder: 'Yesterday',
        alert: 'No open alerts',
        painReport: /so their readiness is unknown/,
        sessionMoved: 'Hills',
        checkInReminder: 'Save check-in',
        reply: 'Check in to see readiness.',
        dailyReminder: 'Save check-in',
        sessionCancelled: 'Thu 11 Feb',
    };
    for (const type of Object.keys(NOTICES)) assert.ok(type in sights, type);
    const phone = await open(user);
    await phone.see('Check in to see readiness.');
    await tapNotification(phone, { data: { type: 'fromALaterVersion' } });
    for (const [type, sight] of Object.entries(sights)) {
        await tapNotification(phone, { data: { type, date, athleteId: athlete.id } });
        await phone.see(sight);
    }
});

test('a push that starts the app opens its screen, and Back leads Home', async () => {
    const tappedPush = { data: { type: 'alert' } };
    for (const user of [await server.newCoach({ tier: 'pro' }), await newCoachWhoTrains()]) {
        const phone = await open(user, { controls: { tappedPush } });
        await phone.see('No open alerts');
        await phone.tap('Back');
        await phone.see('Settings');
    }
});

test('a notification for the other role asks first about what is typed in a sheet', async () => {
    const phone = await open(await newCoachWhoTrains());
    await phone.tap('Settings');
    await phone.tap('Coach');
    await phone.tap('Create your first team');
    await phone.sheet.fill('Team name', 'Hurdlers');
    await tapNotification(phone, { data: { type: 'dailyReminder' } });
    await phone.sheet.tap('Keep editing');
    assert.equal(await phone.field('Team name').inputValue(), 'Hurdlers');
});

test('a tapped notification loses nothing that was being typed', async () => {
    const phone = await open(await newCoachWhoTrains());
    await phone.tap('Log a session');
    await phone.fill('Minutes', 45);
    await tapNotification(phone, { data: { type: 'dailyReminder' } });
    await phone.see('Save check-in');
    await tapNotification(phone, { data: { type: 'checkInReminder' } });
    await phone.tap('Back');

    await tapNotification(phone, { data: { type: 'alert' } });
    await phone.sheet.tap('Keep editing');
    assert.equal(await phone.field('Minutes').inputValue(), '45');
    await tapNotification(phone, { data: { type: 'alert' } });
    await phone.sheet.tap('Discard');
    await phone.see('No open alerts');
});
