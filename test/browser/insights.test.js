import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, lastDays } from '@plimsoll/core';
import { appForTests } from '../support/browserTests.js';
import { chartOf } from '../support/charts.js';
import { SAMPLES } from '../support/samples.js';
import { TODAY } from '../support/testServer.js';
import { newSquad, spike, trainSteadily } from '../support/training.js';

const { server, open } = await appForTests();

const openProfile = async (phone) => {
    await phone.openTab('Squad');
    await phone.tap('Roster');
    await phone.tap(/Ingrid Dahl/);
    await phone.see('Activity');
};

test("acceptance check 10: a coach sees an athlete's profile, and finds nothing of the journal", async () => {
    const { coach, athlete } = await newSquad(server, { tier: 'free' });
    await athlete.checkIn({ notes: 'Tight calf' });
    await athlete.log({ exercises: SAMPLES.templates.exercises });
    for (const name of ['results', 'journal-entries']) await athlete.write(name, SAMPLES[name]);
    const phone = await open(coach);
    const assertNoJournal = async () =>
        assert.doesNotMatch(
            await phone.page.locator('#phone').textContent(),
            /Felt quick|speed|Journal/,
        );

    await openProfile(phone);
    await chartOf(phone, /Readiness: 75, on one day/).see();
    await phone.seeNo(/^ACWR: |^Workload ratio$/);
    for (const [section, content] of [
        ['Overview', 'Total load: 300'],
        ['Results', '100m'],
        ['Activity', 'Tight calf'],
    ]) {
        await phone.tap(section);
        await phone.see(content);
        await assertNoJournal();
    }
    await phone.tap(/60 min · RPE 5/);
    await phone.see('Sled push');
    await assertNoJournal();

    await phone.openTab('Squad');
    await phone.fill('Search athletes', SAMPLES['journal-entries'].tags[0]);
    await phone.see(/^Nothing matches/);
    assert.deepEqual((await coach.get('/journal-entries')).items, []);
});

test('on Pro a profile says why the athlete is in their group, and stays readable offline', async () => {
    const { coach, athlete } = await newSquad(server, { hasPush: false });
    await trainSteadily(athlete, 3);
    await spike(athlete);
    const phone = await open(coach);
    await openProfile(phone);
    await phone.within('Risk group').see(/1\.60.* 60% above/);
    await phone.within('Risk group').see('26 of 28 days known.');
    await phone.see('Manage');
    await phone.seeNo('Fitness and fatigue');

    await server.setTier(coach, 'elite');
    await phone.bringToFront();
    await chartOf(phone, /Performance forecast/).see();

    await phone.goOffline();
    await phone.restart();
    await openProfile(phone);
    await phone.see(/^Offline\. Last updated/);
    await phone.see('ACWR: 1.60');
    await phone.seeNo('Manage');
});

test('analytics asks for Elite, then shows the trend, the links and each forecast', async () => {
    const { coach, team, athlete } = await newSquad(server, { hasPush: false });
    await server.newAthlete({ team, displayName: 'Zoë Müller' });
    for (const [index, date] of lastDays(TODAY, 16).entries()) {
        await athlete.checkIn({ date, sleep: index % 2 ? 2 : 5 });
        await athlete.log({ date, rpe: index % 2 ? 8 : 2 });
    }
    await coach.put(`/competitions/${randomUUID()}`, {
        teamId: team.id,
        name: 'Winter Open',
        date: addDays(TODAY, 4),
    });
    const phone = await open(coach);
    await phone.openTab('Insights');
    await phone.tap(/Advanced analytics/);
    await phone.sheet.see('This needs the Elite plan.');
    await phone.sheet.tap('Upgrade to Elite');

    await chartOf(phone, /Readiness: last 63/).tapDot(0);
    await phone.see('Team average on Tue 12 Jan');
    const links = phone.within('Wellness and next-day load');
    for (const words of [
        '+1.00',
        'n = 14',
        'Strong: better sleep goes with more load next day.',
        '—',
    ])
        await links.see(words);
    const forecast = chartOf(phone, /Performance forecast/);
    await forecast.see();
    assert.equal(await forecast.dots.count(), 2);
    for (const words of ['Winter Open', 'Sat 16 Jan · Not entered', 'by then'])
        await phone.within('Ingrid Dahl forecast').see(words);

    await phone.goOffline();
    await phone.bringToFront();
    await phone.see(/^Offline\. Last updated/);
    await phone.fill('Search athletes', 'zoe');
    await phone.seeNo('Ingrid Dahl forecast');
    await phone.see('No forecast until they log a session');
    await phone.tap('90 days');
    await phone.see('This needs a connection');
});
