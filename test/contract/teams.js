import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';
import { atOnce, SAMPLES } from '../support/samples.js';

export const teamContract = ({ signUp, stampAt }) => {
    const makeTeam = (coach) => coach.call('put', `/teams/${randomUUID()}`, { name: 'Juniors' });

    test('an athlete previews an invite, joins once however often they ask, and leaves', async () => {
        const team = (await makeTeam(await signUp('coach'))).body;
        const { call, id } = await signUp();
        const teamNames = async () =>
            (await call('get', '/memberships')).body.items.map(({ teamName }) => teamName);
        assert.deepEqual((await call('get', `/invites/${team.inviteCode.toLowerCase()}`)).body, {
            teamName: 'Juniors',
            coachName: 'Ada',
        });
        await assertRefused(call('post', '/join', { code: 'OOOOOOOO' }), 'not_found');
        await atOnce(2, () => call('post', '/join', { code: team.inviteCode }));
        assert.deepEqual(await teamNames(), ['Juniors']);
        await call('put', `/teams/${team.id}/members/${id}`, { status: 'removed' });
        assert.deepEqual(await teamNames(), []);
    });

    test('Free stops at one team, eight athletes and five templates, and has no alerts', async () => {
        const coach = await signUp('coach');
        const team = (await makeTeam(coach)).body;
        const join = async () => (await signUp()).call('post', '/join', { code: team.inviteCode });
        const addTemplate = () =>
            coach.call('put', `/templates/${randomUUID()}`, {
                ...SAMPLES.templates,
                updatedAt: stampAt(0),
            });
        for (let seat = 1; seat <= 8; seat += 1) await join();
        await atOnce(5, addTemplate);

        assert.equal((await assertRefused(join(), 'team_full')).message, 'This team is full.');
        await assertRefused(makeTeam(coach), 'plan_limit');
        await assertRefused(addTemplate(), 'plan_limit');
        await assertRefused(coach.call('get', '/alerts'), 'plan_required');
        const { tier, limits, usage } = (await coach.call('get', '/plan')).body;
        const full = { teams: 1, athletes: 8, templates: 5 };
        assert.deepEqual([tier, limits, usage], ['free', full, full]);
    });
};
