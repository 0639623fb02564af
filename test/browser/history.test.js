import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, lastDays } from '@plimsoll/core';
import { answerCheckIn, fillSession } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';
import { chartOf } from '../support/charts.js';
import { TODAY } from '../support/testServer.js';
import { newSquad, plantAssignment, trainSteadily } from '../support/training.js';

const { server, open } = await appForTests();

test('charts appear with the seventh day of data, offline and across a restart', async () => {
    const athlete = await server.newAthlete();
    for (const date of lastDays(addDays(TODAY, -1), 6)) await athlete.checkIn({ date });
    const phone = await open(athlete);
    await phone.openTab('History');
    await phone.see('Not enough data yet.');

    await phone.goOffline();
    await phone.tap('Open today');
    await phone.tap('Log a session');
    await fillSession(phone, { minutes: 60, rpe: 5 });
    await phone.tap('Save session');
    await phone.see('Load: 300');
    await phone.restart();
    await phone.openTab('History');
    await chartOf(phone, /Readiness: last 75, .* on 6 days/).see();
    for (const item of ['Sleep quality', 'Energy', 'Soreness', 'Mood']) {
        await phone.tap(item);
        await chartOf(phone, `${item}: last 4`).see();
    }
    await phone.tap('Hours slept');
    await phone.see('No answers in this range');
    await phone.see('Total load: 300');
    await phone.see('On last week: —');
});

test('readiness of 75, none, none, 81 is two dots and a gap, and each opens its day', async () => {
    const athlete = await server.newAthlete({ timeZone: 'America/Los_Angeles' });
    await trainSteadily(athlete, 4);
    await athlete.checkIn({ date: addDays(TODAY, -3), notes: 'Early bus' });
    await athlete.checkIn({ mood: 5 });
    const phone = await open(athlete, { width: 320 });
    await phone.openTab('History');
    await phone.see(/24 of 28 days known/);

    for (const [days, from] of [
        [7, '6 Jan 2027'],
        [28, '16 Dec 2026'],
        [90, '15 Oct 2026'],
        [365, '13 Jan 2026'],
    ]) {
        await phone.tap(`${days} days`);
        const chart = chartOf(
            phone,
            new RegExp(`${from} to 12 Jan 2027. Readiness: last 81, average 78, from 75`),
        );
        await chart.see();
        assert.equal(
            new Set(
                await chart.dots.evaluateAll((dots) => dots.map((dot) => dot.getAttribute('cx'))),
            ).size,
            2,
        );
        assert.match(await chart.readPath(), /^(M[\d., ]+){2}$/);
    }

    await phone.tap('90 days');
    await chartOf(phone, /15 Oct 2026.* Readiness:/).tapDot(0);
    await phone.see('Sat 9 Jan 2027');
    await phone.see('Early bus');
});

test("a day's records can be corrected, and those of the day before added", async () => {
    const athlete = await server.newAthlete();
    await trainSteadily(athlete, 0);
    await athlete.checkIn();
    const phone = await open(athlete);
    await phone.openTab('History');
    await phone.tap('Day by day');
    await phone.see('ACWR: 1.00');

    await phone.tap('Edit: Daily check-in');
    await phone.tap('Mood: Great');
    await phone.tap('Save check-in');
    await phone.see('Readiness: 81');
    await phone.tap(/60 min · RPE 5/);
    await fillSession(phone, { minutes: 90, rpe: 10 });
    await phone.tap('Save session');
    await phone.see('ACWR: 1.20');

    await phone.tap('Day before');
    await phone.tap('Add check-in');
    await answerCheckIn(phone, [2, 2, 2, 2]);
    await phone.tap('Save check-in');
    await phone.see('Readiness: 25');
    await phone.tap('Day after');
    await phone.tap('Back');
    await chartOf(phone, /Readiness: last 81, average 53, from 25/).see();
});

test('the usual range and the forecast are drawn, and a day ahead shows what it counts', async () => {
    const { coach, athlete } = await newSquad(server);
    for (const date of lastDays(TODAY, 15)) await athlete.checkIn({ date });
    await plantAssignment(server, coach, athlete, addDays(TODAY, 1));
    const phone = await open(athlete);
    await phone.openTab('History');
    await phone.see('Band: your usual range, 69–81');
    await chartOf(phone, /Fitness forecast: last 308, .* from 0 to 420/).see();
    await phone.tap('About Workload ratio');
    await phone.see(/does not predict injury/);

    await phone.tap('Day by day');
    await phone.tap('Day after');
    await phone.see('Fitness: 420');
    await phone.see('Planned load 420');
});
