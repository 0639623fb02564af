import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatInviteCode } from '@plimsoll/core';
import { signInByEmail } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';
import { newPlanningSquad } from '../support/planning.js';

const { server, open } = await appForTests();

const teamsOf = async (coach) => (await coach.get('/teams')).items;

test('a new coach makes a team and shares its code, and an athlete joins while onboarding, then leaves', async () => {
    const coach = await server.newCoach();
    const phone = await open(coach);
    await phone.tap('Create your first team');
    await phone.tap('Create team');
    await phone.see('Name the team.');
    await phone.fill('Team name', 'Throwers');
    await phone.tap('Create team');
    await phone.tap('Invite athletes');
    const [{ inviteCode: oldCode }] = await teamsOf(coach);
    await phone.see(formatInviteCode(oldCode));
    await phone.tap('Make a new code');
    await phone.tap('Replace code');
    await phone.see('The old code no longer works.');
    await phone.tap('Share code');
    const { sharedText } = await phone.readControls();

    const athlete = await open();
    await signInByEmail(athlete, server, 'zoe@example.com');
    await athlete.tap(/^Athlete/);
    await athlete.fill('Display name', 'Zoë Müller');
    await athlete.fill('Sport', 'Javelin');
    await athlete.tap('Continue');
    await athlete.fill('Invite code', '..');
    await athlete.tap('Find team');
    await athlete.see('A code has only letters and digits.');
    await athlete.fill('Invite code', oldCode);
    await athlete.tap('Find team');
    await athlete.see('No team has that code. Check it with your coach.');
    await athlete.fill('Invite code', sharedText);
    await athlete.tap('Find team');
    await athlete.see('Coached by Marit Solheim');
    await athlete.see('Your journal. It is never shared.');
    assert.equal((await teamsOf(coach))[0].athleteCount, 0);
    await athlete.tap('Join team');
    await athlete.see('Check in to see readiness.');

    await phone.tap('Close');
    await phone.bringToFront();
    await phone.see('Free · 1 of 1 team · 1 of 8 athletes');
    await phone.control(/^Assign a session/).waitFor();

    await athlete.tap('Settings');
    await athlete.tap(/^My teams/);
    await athlete.tap('Leave Throwers');
    await athlete.sheet.see(/^Marit Solheim will no longer see your records/);
    await athlete.sheet.tap('Leave team');
    await athlete.see("You're not on a team");
    assert.equal((await teamsOf(coach))[0].athleteCount, 0);
});

test("acceptance check 6: the ninth athlete to enter a free team's code is told that it is full", async () => {
    const { coach, team, athletes } = await newPlanningSquad(server, {
        tier: 'free',
        names: [...'ABCDEFGH'],
    });
    const ninth = await server.newAthlete();
    const phone = await open(ninth);
    await phone.tap(/^Join a team/);
    await phone.fill('Invite code', ` ${formatInviteCode(team.inviteCode).toLowerCase()}`);
    await phone.tap('Find team');
    await phone.tap('Join team');
    await phone.see('This team is full.');
    assert.deepEqual((await ninth.get('/memberships')).items, []);

    await coach.put(`/teams/${team.id}/members/${athletes[0].id}`, { status: 'removed' });
    await phone.tap('Join team');
    await phone.see('Check in to see readiness.');
    await phone.seeNo('Join a team');
    assert.equal((await ninth.get('/memberships')).items.length, 1);
});

test('a coach switches, renames and deletes teams, and a failed save keeps the name', async () => {
    const coach = await server.newCoach({ tier: 'pro' });
    await coach.createTeam('Seniors');
    await coach.createTeam('Juniors');
    const phone = await open(coach);
    await phone.tap('Seniors. Switch team');
    await phone.sheet.tap(/^Juniors/);
    await phone.see('Juniors. Switch team');

    await phone.tap(/^Juniors 0 athletes/);
    await phone.tap('Rename team');
    await phone.fill('Team name', 'Under 17s');
    await phone.goOffline();
    await phone.tap('Save');
    await phone.see(/^Can't reach Plimsoll/);
    await phone.goOnline();
    await phone.tap('Save');
    await phone.see('Under 17s');
    await phone.tap('See the squad');
    await phone.see('No athletes yet');
    await phone.openTab('Home');

    await phone.tap('Delete team');
    await phone.within('Delete Under 17s?').tap('Delete team');
    await phone.see('Pro · 1 of 5 teams · 0 of 60 athletes');
    assert.deepEqual(
        (await teamsOf(coach)).map(({ name }) => name),
        ['Seniors'],
    );
});
