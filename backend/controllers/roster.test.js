import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '@plimsoll/test/support/assertRefused.js';
import { inDays, newPlanningSquad } from '@plimsoll/test/support/planning.js';
import { serverForTests, TODAY } from '@plimsoll/test/support/testServer.js';

const server = await serverForTests();

const rosterOf = async (coach, team, query = '') =>
    (await coach.get(`/teams/${team.id}/members${query}`)).items;

const newMember = async (profile) => {
    const coach = await server.newCoach();
    const team = await coach.createTeam();
    const athlete = await server.newAthlete({ team, ...profile });
    return { coach, team, athlete, row: async (query) => (await rosterOf(coach, team, query))[0] };
};

test('a member who has recorded nothing has no figures, and one who left has no row', async () => {
    const { coach, team, athlete, row } = await newMember();
    await coach.put(`/teams/${team.id}/members/${athlete.id}`, { availability: 'modified' });
    assert.deepEqual(await row(), {
        id: athlete.id,
        displayName: 'Ingrid Dahl',
        sport: 'Athletics',
        availability: 'modified',
        date: TODAY,
        lastCheckIn: null,
        report: null,
        readOnly: false,
    });
    await athlete.put(`/teams/${team.id}/members/${athlete.id}`, { status: 'removed' });
    assert.deepEqual(await rosterOf(coach, team), []);
});

test('the last check-in is the newest live daily one up to the day, however long ago', async () => {
    const { athlete, row } = await newMember();
    await athlete.checkIn({ date: inDays(-900), mood: 1 });
    await athlete.checkIn({ date: inDays(-400) });
    await athlete.erase('check-ins', (await athlete.checkIn({ date: inDays(-2) })).id);
    await athlete.checkIn({ kind: 'pre', sleep: 1 });
    await athlete.checkIn({ date: inDays(1), sleep: 5 });

    assert.deepEqual((await row()).lastCheckIn, { date: inDays(-400), readiness: 75 });
    assert.deepEqual((await row(`?date=${inDays(-401)}`)).lastCheckIn, {
        date: inDays(-900),
        readiness: 56,
    });
});

test('each member is read on their own today', async (t) => {
    t.after(() => server.clock.set());
    server.clock.set(`${TODAY}T20:00:00Z`);
    const { athlete, row } = await newMember({ timeZone: 'Pacific/Auckland' });
    await athlete.checkIn();
    const { date, lastCheckIn } = await row();
    assert.deepEqual([date, lastCheckIn.date], [inDays(1), inDays(1)]);
});

test('the latest pain or illness shows for seven days, from any kind of check-in', async () => {
    const { athlete, row } = await newMember();
    await athlete.checkIn({ date: inDays(-7), ill: true });
    assert.equal((await row()).report, null);
    assert.equal((await row(`?date=${inDays(-1)}`)).report.ill, true);

    await athlete.checkIn({ date: inDays(-3), ill: true });
    await athlete.checkIn({ date: inDays(-1), kind: 'post', painArea: 'knee', painSide: 'left' });
    await athlete.checkIn();
    const { date, painArea, painSide } = (await row()).report;
    assert.deepEqual([date, painArea, painSide], [inDays(-1), 'knee', 'left']);
});

test('a downgrade marks the newest athletes, and all of a newer team, until an upgrade', async () => {
    const { coach, team, athletes } = await newPlanningSquad(server, { names: [...'JIHGFEDCBA'] });
    const juniors = await coach.createTeam('Juniors');
    await athletes[0].join(juniors);
    const readOnlyOn = async (one) =>
        (await rosterOf(coach, one)).filter((row) => row.readOnly).map((row) => row.displayName);

    await server.setTier(coach, 'free');
    assert.deepEqual([await readOnlyOn(team), await readOnlyOn(juniors)], [['A', 'B'], ['J']]);
    await server.setTier(coach, 'pro');
    assert.deepEqual([await readOnlyOn(team), await readOnlyOn(juniors)], [[], []]);
});

test("neither a member nor another coach can read a team's roster", async () => {
    const { team, athlete } = await newMember();
    const path = `/teams/${team.id}/members`;
    await assertRefused(athlete.call('get', path), 'forbidden');
    await assertRefused((await server.newCoach()).call('get', path), 'not_found');
});

test("the list of teams names their athletes, and counts only this coach's sessions today", async () => {
    const { coach, athletes, assign } = await newPlanningSquad(server);
    await coach.createTeam('Juniors');
    const rival = await newPlanningSquad(server, { names: [] });
    await athletes[0].join(rival.team);
    await rival.assign();
    const summary = async () => {
        const { items, hasAssigned } = await coach.get('/teams');
        return [hasAssigned, ...items.map((team) => [team.athleteIds.sort(), team.sessionsToday])];
    };
    const ids = athletes.map(({ id }) => id).sort();

    assert.deepEqual(await summary(), [false, [ids, 0], [[], 0]]);
    for (const date of [TODAY, TODAY, inDays(1)]) await assign({ date });
    assert.deepEqual(await summary(), [true, [ids, 2], [[], 0]]);
});
