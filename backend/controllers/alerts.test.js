import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, isoTime } from '@plimsoll/core';
import { assertRefused } from '../../test/support/assertRefused.js';
import { times } from '../../test/support/histories.js';
import { serverForTests, TODAY } from '../../test/support/testServer.js';
import { newSquad, spike, trainSteadily } from '../../test/support/training.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = await serverForTests();

const typesOf = async (alerts) => (await alerts()).map(({ type }) => type);

const overtrained = async (options) => {
    const squad = await newSquad(server, options);
    await trainSteadily(squad.athlete);
    await spike(squad.athlete);
    return squad;
};

test('a spike raises one alert and one push unprompted, and more load raises no more', async () => {
    const { coach, team, athlete, alerts, pushes } = await overtrained();
    const alert = await waitUntil(async () => (await coach.get('/alerts')).items[0]);
    assert.deepEqual(alert, {
        ...alert,
        type: 'overtraining',
        state: 'open',
        teamId: team.id,
        athleteId: athlete.id,
        value: (4 * 4800) / 11_100,
    });
    await spike(athlete);
    assert.deepEqual(await alerts(), [alert]);
    assert.deepEqual(
        (await pushes()).map(({ data }) => data.alertId),
        [alert.id],
    );
});

test('a coach of two teams gets one alert, another coach their own, and a Free coach none', async () => {
    const [first, second, free] = [
        await newSquad(server),
        await newSquad(server, { tier: 'elite' }),
        await newSquad(server, { tier: 'free' }),
    ];
    const { athlete } = first;
    for (const team of [await first.coach.createTeam(), second.team, free.team])
        await athlete.join(team);
    await trainSteadily(athlete);
    await spike(athlete);
    assert.deepEqual(await free.pushes(), []);
    assert.deepEqual(
        [await typesOf(first.alerts), await typesOf(second.alerts)],
        times(2, ['overtraining']),
    );
    const [{ id }] = await first.alerts();
    await assertRefused(
        second.coach.call('put', `/alerts/${id}`, { state: 'resolved' }),
        'not_found',
    );
});

test('an acknowledged alert stays listed, and a resolved one stays away for its episode', async () => {
    const { coach, athlete, alerts, pushes } = await overtrained();
    const [{ id }] = await alerts();
    // From a phone whose clock runs fast.
    await coach.put(`/alerts/${id}`, {
        state: 'acknowledged',
        updatedAt: isoTime(server.clock() + 240_000),
    });
    await spike(athlete);
    assert.deepEqual(
        (await alerts()).map(({ state }) => state),
        ['acknowledged'],
    );
    await coach.put(`/alerts/${id}`, { state: 'resolved' });
    await spike(athlete);
    assert.deepEqual([await alerts(), (await pushes()).length], [[], 1]);
});

test('deleting an old log is judged too', async () => {
    const { athlete, alerts } = await newSquad(server);
    const old = await athlete.log({ date: addDays(TODAY, -25), rpe: 10, minutes: 600 });
    await trainSteadily(athlete);
    await spike(athlete);
    assert.deepEqual(await alerts(), []);
    await athlete.erase('logs', old.id);
    assert.deepEqual(await typesOf(alerts), ['overtraining']);
});

test('an edit that drops readiness 15 points under the 28-day mean is a wellness decline', async () => {
    const { athlete, alerts } = await newSquad(server);
    await athlete.checkIn({ date: addDays(TODAY, -27) });
    await athlete.checkIn({ sleep: 2, energy: 2 });
    assert.deepEqual(await alerts(), []);
    await athlete.checkIn({ sleep: 1, energy: 2 });
    assert.deepEqual(
        (await alerts()).map(({ type, value }) => [type, value]),
        [['wellness_decline', 15.5]],
    );
});

test("a backlog of logs doesn't raise undertraining, but today's check-in does", async () => {
    const { athlete, alerts } = await newSquad(server);
    await trainSteadily(athlete, 9);
    await athlete.checkIn({ date: addDays(TODAY, -1) });
    assert.deepEqual(await alerts(), []);
    await athlete.checkIn();
    assert.deepEqual(await typesOf(alerts), ['undertraining']);
});

test('"out" holds undertraining back until the athlete returns', async () => {
    const { coach, team, athlete, alerts } = await newSquad(server);
    await trainSteadily(athlete, 9);
    for (const [availability, types] of [
        ['out', []],
        ['modified', ['undertraining']],
    ]) {
        await coach.put(`/teams/${team.id}/members/${athlete.id}`, { availability });
        await athlete.checkIn();
        assert.deepEqual(await typesOf(alerts), types);
    }
});
