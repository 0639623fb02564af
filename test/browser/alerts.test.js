import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@plimsoll/core';
import { logSession } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';
import { shownOn, tapNotification, untilRegistered } from '../support/notificationSteps.js';
import { TODAY } from '../support/testServer.js';
import { newSquad, spike, trainSteadily } from '../support/training.js';
import { waitUntil } from '../support/waitUntil.js';

const { server, open } = await appForTests();

/** Readiness 75, then 25 a week later: 25 points under the mean. */
const slump = async (athlete) => {
    await athlete.checkIn({ date: addDays(TODAY, -7) });
    await athlete.checkIn({ sleep: 2, energy: 2, soreness: 2, mood: 2 });
    await server.settle();
};

test('acceptance check 8: an ACWR above 1.5 brings one alert and one push, and more load no other', async () => {
    const { coach, athlete, alerts } = await newSquad(server, { hasPush: false });
    await trainSteadily(athlete);
    const phone = await open(coach);
    await untilRegistered(server, coach);

    await logSession(await open(athlete), { minutes: 300, rpe: 10 });
    const [push] = await shownOn(phone, 1);
    assert.equal(push.title, 'Ingrid Dahl · Sprint group');
    await phone.see('Alerts, 1 new');

    await spike(athlete);
    assert.equal((await alerts()).length, 1);
    assert.equal(server.pushOutbox.sent.filter(({ data }) => data.coachId === coach.id).length, 1);

    await tapNotification(phone, push);
    await phone.see('From your notification');
    await phone
        .within('Ingrid Dahl · Overtraining')
        .see('Their 7-day load rose to 73% above their 4-week average (ACWR 1.73).');
    await phone.see('28 of 28 days known.');
});

test('an alert is acknowledged and resolved offline, and both reach the server', async () => {
    const { coach, team, athlete, alerts } = await newSquad(server);
    await slump(athlete);
    await slump(await server.newAthlete({ team, displayName: 'Tom Berg' }));
    const [, ingrids] = await alerts();
    const phone = await open(coach);
    await phone.tap('Alerts, 2 new');
    await phone.see('Their readiness over 3 days fell 25 points below their 4-week average.');

    await phone.goOffline();
    await phone.see(/^Offline\. Last updated/);
    // By the second tap, Ingrid's alert is where Tom's was. A slow machine must not part the two.
    await phone.page.clock.setFixedTime(server.clock());
    await phone.control('Acknowledge').first().dblclick({ delay: 100 });
    await phone.page.clock.setSystemTime(server.clock());
    await phone.within('Ingrid Dahl · Falling wellness').tap('Resolve');
    await phone.see('New · 1');
    await phone.sheet.tap('Resolve');
    await phone.see('Alert resolved.');
    await phone.restart();
    await phone.tap('Alerts');
    await phone.see('Acknowledged · 1');
    await phone.see('Not sent yet');
    await phone.seeNo('Ingrid Dahl');

    await phone.goOnline();
    await waitUntil(async () => (await alerts()).length === 1);
    assert.equal((await alerts())[0].state, 'acknowledged');
    await phone.seeNo('Not sent yet');
    await tapNotification(phone, { data: { type: 'alert', alertId: ingrids.id } });
    await phone.see('That alert is no longer open.');
});

test('with permission denied alerts still show, and allowing it later registers the phone', async () => {
    const { coach, athlete, mails } = await newSquad(server, { hasPush: false });
    const phone = await open(coach, { controls: { permissionAnswer: 'denied' } });
    await waitUntil(async () => (await phone.readControls()).permission === 'denied');
    await phone.tap('Alerts');
    await phone.see('No open alerts');
    await slump(athlete);
    await phone.bringToFront();
    await phone.see('Ingrid Dahl · Falling wellness');
    assert.equal((await mails()).length, 1);

    await phone.tap('Allow');
    await untilRegistered(server, coach);
    await phone.seeNo(/^Notifications are off/);
});

test('with no push service, a refresh notifies of each alert once, unless that is switched off', async () => {
    const { coach, team } = await newSquad(server);
    const phone = await open(coach, { controls: { without: ['createPush'] } });
    let total = 0;
    const raise = async (...names) => {
        await phone.goOffline();
        for (const displayName of names)
            await slump(await server.newAthlete({ team, displayName }));
        total += names.length;
        await phone.goOnline();
        await phone.see(`Alerts, ${total} new`);
    };
    const takeShown = async () => {
        const [{ title, body }] = await shownOn(phone, 1);
        await phone.setControls({ shown: [] });
        return `${title}: ${body}`;
    };
    const flipSwitch = async (isOn) => {
        await phone.tap('Settings');
        await phone.tap('Alerts');
        await waitUntil(async () => (await coach.get('/me')).notifications.alerts === isOn);
        await phone.tap('Back');
    };

    await phone.see('Alerts');
    await raise('Tom Berg');
    assert.equal(
        await takeShown(),
        'Tom Berg · Sprint group: There is a new alert. Open Plimsoll to see it.',
    );
    await phone.restart();
    await flipSwitch(false);
    await raise('Eli Haddad');
    await flipSwitch(true);
    await raise('Ada', 'Bo', 'Cy', 'Di');
    assert.equal(await takeShown(), '4 new alerts: Open Plimsoll to see them.');
});

test('on Free the bell leads to the offer', async () => {
    const phone = await open(await server.newCoach());
    await phone.tap('Alerts');
    await phone.sheet.see('This needs the Pro plan.');
    assert.equal((await phone.readControls()).permission, 'undetermined');
});
