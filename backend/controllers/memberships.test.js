import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, isLive } from '@plimsoll/core';
import { assertRefused } from '../../test/support/assertRefused.js';
import { atOnce } from '../../test/support/samples.js';
import { serverForTests, TODAY } from '../../test/support/testServer.js';
import { newSquad, plantAssignment, spike, trainSteadily } from '../../test/support/training.js';

const server = await serverForTests();

const join = (athlete, { inviteCode }) => athlete.call('post', '/join', { code: inviteCode });
const change = (caller, team, athlete, body = { status: 'removed' }) =>
    caller.call('put', `/teams/${team.id}/members/${athlete.id}`, body);
const teamIdsOf = async (athlete) =>
    (await athlete.get('/memberships')).items.map(({ teamId }) => teamId);

test('a code has no look-alikes, is read in any case and spacing, and joining again changes nothing', async () => {
    const { team, athlete } = await newSquad(server);
    assert.match(team.inviteCode, /^[^01ILOa-z]{8}$/);
    const { items } = await athlete.get('/memberships');
    const inviteCode = team.inviteCode.toLowerCase().replace(/..../, ' $& - ');
    assert.deepEqual([await athlete.join({ inviteCode })], items);
});

test('a new code shuts the old one, and renaming keeps the code', async () => {
    const { coach, team } = await newSquad(server);
    const { inviteCode } = await coach.post(`/teams/${team.id}/invite-code`);
    await coach.put(`/teams/${team.id}`, { name: 'Jumps' });
    const newcomer = await server.newAthlete();
    await assertRefused(join(newcomer, team), 'not_found');
    assert.deepEqual(await newcomer.get(`/invites/${inviteCode}`), {
        teamName: 'Jumps',
        coachName: coach.displayName,
    });
});

test("a user gets 20 wrong codes an hour, and right ones don't count", async () => {
    const { team, athlete } = await newSquad(server);
    await atOnce(19, () => assertRefused(join(athlete, { inviteCode: 'OOOOOOOO' }), 'not_found'));
    await athlete.join(team);
    await assertRefused(athlete.call('get', '/invites/OOOOOOOO'), 'not_found');
    await assertRefused(join(athlete, team), 'slow_down');
});

test('an athlete who left comes back with the same code', async () => {
    const { team, athlete } = await newSquad(server);
    await change(athlete, team, athlete);
    assert.deepEqual(await teamIdsOf(athlete), []);
    assert.equal((await athlete.join(team)).status, 'active');
});

test("a removed athlete needs a code made after the removal, for any of the coach's teams", async () => {
    const { coach, team, athlete } = await newSquad(server);
    const other = await coach.createTeam();
    await change(coach, team, athlete);
    for (const old of [team, other]) await assertRefused(join(athlete, old), 'not_found');
    await assertRefused(athlete.call('get', `/invites/${team.inviteCode}`), 'not_found');
    await athlete.join(await coach.post(`/teams/${team.id}/invite-code`));
    assert.deepEqual(await teamIdsOf(athlete), [team.id]);
});

test("an older code still works while the athlete is on another of the coach's teams", async () => {
    const { coach, team, athlete } = await newSquad(server);
    await athlete.join(await coach.createTeam());
    assert.equal((await change(coach, team, athlete)).body.status, 'removed');
    assert.equal((await join(athlete, team)).status, 200);
});

const DEPARTURES = {
    removal: ({ coach, athlete }, team) => change(coach, team, athlete),
    leaving: ({ athlete }, team) => change(athlete, team, athlete),
    'deleting the team': ({ coach }, team) => coach.delete(`/teams/${team.id}`),
};

for (const [name, depart] of Object.entries(DEPARTURES)) {
    test(`${name} ends the coach's alerts and coming sessions with the last membership`, async () => {
        const squad = await newSquad(server);
        const { coach, team, athlete, alerts } = squad;
        const second = await coach.createTeam();
        await athlete.join(second);
        const days = [addDays(TODAY, -1), addDays(TODAY, 1)];
        for (const date of days) await plantAssignment(server, coach, athlete, date);
        await trainSteadily(athlete);
        await spike(athlete);
        const left = async () => [
            (await alerts()).map(({ teamId }) => teamId),
            (await athlete.get('/assignments')).items.filter(isLive).map(({ date }) => date),
        ];

        await depart(squad, team);
        assert.deepEqual(await left(), [[second.id], days]);
        await depart(squad, second);
        assert.deepEqual(await left(), [[], [days[0]]]);
        assert.deepEqual(
            await server.query('select from alerts where coach_id = $1', [coach.id]),
            [],
        );
        assert.equal((await coach.get('/plan')).usage.athletes, 0);
    });
}

test("only its coach changes a team, or a member's availability", async () => {
    const { coach, team, athlete } = await newSquad(server);
    const [rival, mate] = [await server.newCoach(), await server.newAthlete({ team })];
    await assertRefused(rival.call('put', `/teams/${team.id}`, { name: 'Mine' }), 'not_found');
    await assertRefused(rival.call('delete', `/teams/${team.id}`), 'not_found');
    for (const caller of [rival, mate])
        await assertRefused(change(caller, team, athlete), 'not_found');
    await assertRefused(change(athlete, team, athlete, { availability: 'out' }), 'not_found');
    assert.equal(
        (await change(coach, team, athlete, { availability: 'out' })).body.availability,
        'out',
    );
});
