import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, lastDays } from '@plimsoll/core';
import { assertRefused } from '../../test/support/assertRefused.js';
import { SAMPLES } from '../../test/support/samples.js';
import { serverForTests, TODAY } from '../../test/support/testServer.js';
import { newSquad, plantAssignment } from '../../test/support/training.js';

const server = await serverForTests();

const newStudy = async (options) => {
    const squad = await newSquad(server, { tier: 'elite', ...options });
    const path = `/teams/${squad.team.id}/analytics`;
    return { ...squad, path, read: (query = '') => squad.coach.get(path + query) };
};

const assertClose = (actual, expected) =>
    assert.ok(Math.abs(actual - expected) < 1e-6, `${actual} is not ${expected}`);

test("analytics is for the team's own coach on Elite, over 28 or 90 days", async () => {
    const { coach, path, read } = await newStudy();
    assert.equal((await read()).trend.days.length, 28);
    assert.equal((await read('?days=90')).trend.load.length, 90);
    await assertRefused(coach.call('get', `${path}?days=3650`), 'invalid', 'days');
    await assertRefused((await server.newCoach({ tier: 'elite' })).call('get', path), 'not_found');
    await server.setTier(coach, 'pro');
    await assertRefused(coach.call('get', path), 'plan_required');
});

test("each daily answer is set against the next finished day's load", async () => {
    const { athlete, read } = await newStudy();
    for (const [index, date] of lastDays(TODAY, 16).entries()) {
        const isEven = index % 2 === 0;
        const sleep = isEven ? 5 : 2;
        await athlete.checkIn({
            date,
            sleep,
            energy: 3,
            soreness: 6 - sleep,
            mood: index < 2 ? 1 : 4,
        });
        await athlete.log({ date, rpe: isEven ? 2 : 8 });
    }
    await athlete.checkIn({ date: addDays(TODAY, -2), kind: 'post', energy: 1 });
    await athlete.log({ minutes: 600 });

    const { trend, correlations } = await read();
    assert.deepEqual(
        [trend.readiness.slice(-2), trend.load.slice(-2)],
        [
            [56, 56],
            [120, 3480],
        ],
    );
    const [sleep, energy, soreness, mood] = correlations;
    assert.deepEqual(
        [sleep, energy, soreness.r],
        [{ item: 'sleep', r: 1, n: 14 }, { item: 'energy', r: null, n: 14 }, -1],
    );
    assertClose(mood.r, 0);

    const dayBefore = await read(`?date=${addDays(TODAY, -1)}`);
    assert.deepEqual(dayBefore.correlations[0], { item: 'sleep', r: null, n: 13 });
});

test("each forecast agrees with the athlete's own figures, on their own today", async () => {
    const { coach, team, athlete, read } = await newStudy();
    const behind = await server.newAthlete({ team, timeZone: 'Pacific/Honolulu' });
    for (const one of [athlete, behind]) {
        for (const daysAgo of [700, 200, 183, 182, 181, 180, 31, 29, 3, 2, 1, 0])
            await one.log({ date: addDays(one.today(), -daysAgo) });
        for (const daysAhead of [-1, 0, 14])
            await plantAssignment(server, coach, one, addDays(one.today(), daysAhead));
    }
    const { athletes } = await read();
    for (const one of [athlete, behind]) {
        const { date, performance, forecast } = athletes.find(({ id }) => id === one.id);
        assert.deepEqual([date, forecast.length], [one.today(), 14]);
        assertClose(performance, (await one.get('/today')).performance);
        const profile = await coach.get(`/athletes/${one.id}`);
        profile.forecast.forEach((day, index) => assertClose(forecast[index], day.performance));
    }
});

test('competitions within the forecast are listed, and a removed athlete leaves no trace', async () => {
    const { coach, team, athlete, read } = await newStudy();
    await athlete.checkIn();
    for (const daysAhead of [-1, 0, 14, 15]) {
        const path = `/competitions/${randomUUID()}`;
        await coach.put(path, {
            teamId: team.id,
            name: `Meet ${daysAhead}`,
            date: addDays(TODAY, daysAhead),
        });
        if (daysAhead === 0)
            await coach.put(`${path}/events/${randomUUID()}`, {
                ...SAMPLES.results,
                athleteIds: [athlete.id],
            });
    }
    const { athletes, competitions } = await read();
    assert.equal(athletes[0].forecast, null);
    assert.deepEqual(
        competitions.map(({ name, athleteIds }) => [name, athleteIds]),
        [
            ['Meet 0', [athlete.id]],
            ['Meet 14', []],
        ],
    );

    await coach.put(`/teams/${team.id}/members/${athlete.id}`, { status: 'removed' });
    const after = await read();
    assert.ok(!JSON.stringify(after).includes(athlete.id));
    assert.equal(after.trend.readiness.at(-1), null);
});

test("a log dated after an athlete's own today leaves their two forecasts the same", async () => {
    const { coach, team, read } = await newStudy();
    const athlete = await server.newAthlete({ team, timeZone: 'Pacific/Pago_Pago' });
    for (const date of lastDays(TODAY, 2)) await athlete.log({ date });
    const { forecast } = (await read()).athletes.find(({ id }) => id === athlete.id);
    const profile = await coach.get(`/athletes/${athlete.id}`);
    assertClose(forecast.at(-1), profile.forecast.at(-1).performance);
});
