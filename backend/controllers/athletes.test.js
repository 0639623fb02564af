import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@plimsoll/core';
import { assertRefused } from '../../test/support/assertRefused.js';
import { SAMPLES } from '../../test/support/samples.js';
import { serverForTests, TODAY } from '../../test/support/testServer.js';
import { newSquad, plantAssignment, spike, trainSteadily } from '../../test/support/training.js';

const server = await serverForTests();

const newProfile = async (options) => {
    const squad = await newSquad(server, options);
    const path = `/athletes/${squad.athlete.id}`;
    return { ...squad, path, read: (query = '') => squad.coach.get(path + query) };
};

test('a profile holds check-ins with their notes, logs and results, and nothing of the journal', async () => {
    const { athlete, read } = await newProfile({ tier: 'elite' });
    await athlete.checkIn({ date: addDays(TODAY, -3), notes: 'Tight calf' });
    await athlete.checkIn({ mood: 5 });
    for (const name of ['check-ins', 'logs', 'results', 'journal-entries'])
        await athlete.write(name, SAMPLES[name]);
    await athlete.erase('logs', (await athlete.log()).id);

    const profile = await read();
    assert.deepEqual(
        [profile.displayName, profile.sport, profile.readiness],
        ['Ingrid Dahl', 'Athletics', 81],
    );
    assert.deepEqual(profile.trends.readiness.slice(-4), [75, null, null, 81]);
    assert.deepEqual(
        profile.checkIns.map(({ kind, notes }) => notes ?? kind),
        ['pre', 'daily', 'Tight calf'],
    );
    assert.deepEqual(
        [profile.logs.length, profile.week.total, profile.results[0].value],
        [1, 300, 11.2],
    );
    assert.doesNotMatch(JSON.stringify(profile), /Felt quick|speed|journal|@example/i);
});

test('Pro adds the workload and risk, Elite the model, and a lower tier is sent none of it', async () => {
    const { coach, athlete, read } = await newProfile({ tier: 'free' });
    await trainSteadily(athlete, 3);
    await athlete.write('rest-days', { date: addDays(TODAY, -1) });
    await spike(athlete);
    const MODEL = /fitness|fatigue|performance|forecast/;
    const onFree = JSON.stringify(await read());
    for (const paid of [/acwr|zone|risk|silent/, MODEL]) assert.doesNotMatch(onFree, paid);

    await server.setTier(coach, 'pro');
    const own = await athlete.get('/today');
    const onPro = await read();
    assert.deepEqual(
        [onPro.acwr, onPro.zone, onPro.risk, onPro.knownDays],
        [1.6, 'high_risk', 'high', 27],
    );
    assert.deepEqual(onPro.riskReasons, [{ code: 'acwr_high', value: own.acwr }]);
    assert.doesNotMatch(JSON.stringify(onPro), MODEL);

    await server.setTier(coach, 'elite');
    const { performance, forecast } = await read();
    assert.deepEqual([performance, forecast.length], [own.performance, 14]);
});

test("the forecast counts another coach's planned load, and shows nothing of their session", async () => {
    const { athlete, read } = await newProfile({ tier: 'elite' });
    await plantAssignment(server, await server.newCoach(), athlete, addDays(TODAY, 14));
    const profile = await read();
    assert.deepEqual(
        profile.forecast.slice(-2).map(({ fitness }) => fitness),
        [0, 420],
    );
    assert.doesNotMatch(JSON.stringify(profile), /Hills/);
});

test("a profile ends on the athlete's own today, or on the date asked for", async () => {
    const { athlete, coach, path, read } = await newProfile({ timeZone: 'Pacific/Honolulu' });
    await athlete.checkIn();
    await athlete.log();
    await athlete.write('results', { ...SAMPLES.results, date: athlete.today() });
    const now = await read();
    assert.deepEqual([now.date, now.readiness], ['2027-01-11', 75]);

    const { trends, checkIns, logs, results } = await read('?date=2027-01-10');
    assert.deepEqual([trends.days.at(-1), checkIns, logs, results], ['2027-01-10', [], [], []]);
    await assertRefused(coach.call('get', `${path}?date=2027-02-30`), 'invalid', 'date');
});

test('an old PR is listed after the 20 latest results', async () => {
    const { athlete, read } = await newProfile();
    for (let daysAgo = 0; daysAgo <= 22; daysAgo += 1)
        await athlete.write('results', {
            ...SAMPLES.results,
            date: addDays(TODAY, -daysAgo),
            value: 40 - daysAgo,
        });
    const { results } = await read();
    assert.deepEqual(
        results.slice(19).map(({ value, isPr }) => [value, isPr]),
        [
            [21, false],
            [18, true],
        ],
    );
});

test('an athlete is not found by another coach, nor by their own once removed', async () => {
    const { coach, team, athlete, path } = await newProfile();
    await assertRefused((await server.newCoach()).call('get', path), 'not_found');
    await coach.put(`/teams/${team.id}/members/${athlete.id}`, { status: 'removed' });
    await assertRefused(coach.call('get', path), 'not_found');
});
