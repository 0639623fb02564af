import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { addDays, lastDays } from '@plimsoll/core';
import { assertRefused } from '@plimsoll/test/support/assertRefused.js';
import { times } from '@plimsoll/test/support/histories.js';
import { serverForTests, TODAY } from '@plimsoll/test/support/testServer.js';
import { newSquad, spike, trainSteadily } from '@plimsoll/test/support/training.js';

const server = await serverForTests();
afterEach(() => server.clock.set());

const WORST = { sleep: 1, energy: 1, soreness: 1, mood: 1 };

const pathOf = (team, query = '') => `/teams/${team.id}/matrix${query}`;

const coachedFrom = async (coachZone, athleteZone) => {
    const coach = await server.newCoach({ tier: 'pro', timeZone: coachZone });
    const team = await coach.createTeam();
    const athlete = await server.newAthlete({ team, timeZone: athleteZone });
    return { athlete, matrix: () => coach.get(pathOf(team)) };
};

test('a row holds 7 days of daily readiness, where 0 is a score and a missed day is null', async () => {
    const { coach, team, athlete } = await newSquad(server);
    await trainSteadily(athlete);
    await athlete.log({ rpe: 10, minutes: 60 });
    await athlete.log();
    await athlete.erase('logs', (await spike(athlete)).id);
    await athlete.checkIn({ date: addDays(TODAY, -7) });
    await athlete.checkIn({ date: addDays(TODAY, -6), ...WORST });
    await athlete.checkIn({ date: addDays(TODAY, -1), kind: 'post' });
    await athlete.erase('check-ins', (await athlete.checkIn({ date: addDays(TODAY, -2) })).id);
    await athlete.checkIn({ notes: 'Not for the matrix' });

    const readiness = [0, ...times(5, null), 75];
    assert.deepEqual(await coach.get(pathOf(team)), {
        days: lastDays(TODAY, 7),
        trend: readiness,
        athletes: [
            {
                id: athlete.id,
                displayName: 'Ingrid Dahl',
                availability: 'available',
                date: TODAY,
                readiness,
                readinessAhead: null,
                acwr: 1.2,
                zone: 'optimal',
                provisional: false,
                lastNight: null,
                risk: 'low',
                silent: false,
            },
        ],
    });
});

test("a date gives that day's view, untouched by what came later", async () => {
    const { coach, team, athlete } = await newSquad(server);
    await trainSteadily(athlete);
    await spike(athlete);
    await athlete.checkIn(WORST);
    const yesterday = addDays(TODAY, -1);
    const { days, athletes } = await coach.get(pathOf(team, `?date=${yesterday}`));
    const [{ acwr, risk, silent, readinessAhead }] = athletes;
    assert.deepEqual(
        [days.at(-1), acwr, risk, silent, readinessAhead],
        [yesterday, 1, 'low', true, null],
    );
    await assertRefused(coach.call('get', pathOf(team, '?date=2027-02-30')), 'invalid', 'date');
});

test("last night's ACWR counts the day that has just left today's window", async () => {
    const { coach, team, athlete } = await newSquad(server);
    await athlete.log({ date: addDays(TODAY, -28) });
    await athlete.log({ date: addDays(TODAY, -7) });
    const [{ acwr, lastNight }] = (await coach.get(pathOf(team))).athletes;
    assert.deepEqual([acwr, lastNight], [0, { acwr: 2, zone: 'high_risk' }]);
});

test("an athlete ahead of the coach is judged on their own today, beyond the coach's columns", async () => {
    server.clock.set('2026-12-31T23:30:00Z');
    const { athlete, matrix } = await coachedFrom('America/New_York', 'Europe/Paris');
    await athlete.checkIn({ date: '2026-12-25' });
    await athlete.checkIn(WORST);
    const { days, athletes } = await matrix();
    const [{ date, readiness, readinessAhead, risk }] = athletes;
    assert.deepEqual(
        [days.at(-1), date, readiness, readinessAhead, risk],
        ['2026-12-31', '2027-01-01', [75, ...times(6, null)], 0, 'high'],
    );
});

test("an athlete behind the coach isn't silent early, and every column is still read", async () => {
    server.clock.set(`${TODAY}T02:00:00Z`);
    const { athlete, matrix } = await coachedFrom('Pacific/Auckland', 'America/Los_Angeles');
    await athlete.checkIn({ date: addDays(TODAY, -3) });
    await athlete.checkIn({ date: TODAY, ...WORST });
    const [{ readiness, silent, risk }] = (await matrix()).athletes;
    assert.deepEqual(
        [readiness, silent, risk],
        [[null, null, null, 75, null, null, 0], false, 'low'],
    );
});

test("only the team's own coach sees it, on a paid plan, and only its current members", async () => {
    const { coach, team, athlete } = await newSquad(server);
    await athlete.checkIn();
    const stranger = await server.newCoach({ tier: 'elite' });
    await assertRefused(stranger.call('get', pathOf(team)), 'not_found');
    await assertRefused(athlete.call('get', pathOf(team)), 'forbidden');

    await coach.put(`/teams/${team.id}/members/${athlete.id}`, { status: 'removed' });
    const { athletes, trend } = await coach.get(pathOf(team));
    assert.deepEqual([athletes, trend], [[], times(7, null)]);

    await server.setTier(coach, 'free');
    await assertRefused(coach.call('get', pathOf(team)), 'plan_required');
});
