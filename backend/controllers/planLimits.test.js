import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isoTime } from '@plimsoll/core';
import { apiClient } from '../../test/support/apiClient.js';
import { assertRefused } from '../../test/support/assertRefused.js';
import { times } from '../../test/support/histories.js';
import { atOnce, SAMPLES } from '../../test/support/samples.js';
import { serverForTests } from '../../test/support/testServer.js';
import { startWatchedProcess } from '../../test/support/watchedProcess.js';
import { newSquad } from '../../test/support/training.js';

const server = await serverForTests({ clock: Date.now });

const join = ({ call }, team) => call('post', '/join', { code: team.inviteCode });
const saveTeam = ({ call }, id = randomUUID()) => call('put', `/teams/${id}`, { name: 'Throws' });
const saveTemplate = ({ call, stamp }, id = randomUUID()) =>
    call('put', `/templates/${id}`, { ...SAMPLES.templates, updatedAt: stamp() });
const assertAllowed = async (answer) => assert.equal((await answer).status, 200);

test('of 20 racing over two server processes, exactly one gets the last', async (t) => {
    const processes = await atOnce(2, () => startWatchedProcess(server));
    t.after(() => Promise.all(processes.map(({ stop }) => stop())));
    const race = async (people, act) => {
        const answers = await atOnce(20, (index) =>
            act({ ...people[index], ...apiClient(processes[index % 2].url, people[index].token) }),
        );
        return answers.map(({ status }) => status).sort();
    };

    await t.test('seat', async () => {
        const team = await (await server.newCoach()).createTeam();
        await atOnce(7, () => server.newAthlete({ team }));
        const athletes = await atOnce(20, () => server.newAthlete());
        assert.deepEqual(await race(athletes, (athlete) => join(athlete, team)), [
            200,
            ...times(19, 409),
        ]);
    });

    await t.test('team', async () => {
        assert.deepEqual(await race(times(20, await server.newCoach()), saveTeam), [
            200,
            ...times(19, 403),
        ]);
    });

    await t.test('template', async () => {
        const coach = await server.newCoach();
        await atOnce(4, () => saveTemplate(coach));
        assert.deepEqual(await race(times(20, coach), saveTemplate), [200, ...times(19, 403)]);
    });
});

test('an athlete on two teams takes one seat', async () => {
    const { coach, athlete } = await newSquad(server);
    await athlete.join(await coach.createTeam());
    assert.deepEqual((await coach.get('/plan')).usage, { teams: 2, athletes: 1, templates: 0 });
});

test('after a downgrade the oldest team works, and the rest wait for an upgrade', async () => {
    const { coach, team, athlete } = await newSquad(server);
    const [newer, newest] = [await coach.createTeam(), await coach.createTeam()];
    await server.setTier(coach, 'free');
    await coach.delete(`/teams/${newest.id}`);
    assert.deepEqual(
        (await coach.get('/teams')).items.map(({ readOnly }) => readOnly),
        [false, true],
    );
    await assertAllowed(saveTeam(coach, team.id));
    assert.equal((await assertRefused(saveTeam(coach, newer.id), 'plan_limit')).limit, 'teams');
    await assertRefused(join(athlete, newer), 'team_full');

    await server.setTier(coach, 'pro');
    await assertAllowed(saveTeam(coach, newer.id));
    await assertAllowed(join(athlete, newer));
});

test('after a downgrade the five oldest templates can be edited, and deleting one makes room', async () => {
    const coach = await server.newCoach({ tier: 'pro' });
    const ids = Array.from({ length: 6 }, () => randomUUID()).sort();
    for (const id of ids) await saveTemplate(coach, id);
    await server.setTier(coach, 'free');
    assert.equal((await coach.get('/templates')).items.length, 6);
    await assertAllowed(saveTemplate(coach, ids[0]));
    await assertRefused(saveTemplate(coach, ids[5]), 'plan_limit');

    await coach.erase('templates', ids[0]);
    await assertAllowed(saveTemplate(coach, ids[5]));
    await assertRefused(saveTemplate(coach, ids[0]), 'plan_limit');
});

test('a delete without a stamp removes a template that a fast clock wrote', async () => {
    const coach = await server.newCoach();
    const { id } = await coach.write('templates', {
        ...SAMPLES.templates,
        updatedAt: isoTime(Date.now() + 240_000),
    });
    await coach.delete(`/templates/${id}`);
    assert.deepEqual((await coach.get('/templates')).items, []);
});

test('after a downgrade a ninth athlete still writes and can be removed, but not managed', async () => {
    const { coach, team, athlete } = await newSquad(server);
    await atOnce(7, () => server.newAthlete({ team }));
    const ninth = await server.newAthlete({ team });
    await server.setTier(coach, 'free');
    const change = ({ id }, body) => coach.call('put', `/teams/${team.id}/members/${id}`, body);
    await assertAllowed(change(athlete, { availability: 'out' }));
    await assertRefused(change(ninth, { availability: 'out' }), 'plan_limit');
    assert.equal((await ninth.join(team)).availability, 'available');
    assert.equal((await ninth.log()).load, 300);
    await assertAllowed(change(ninth, { status: 'removed' }));
});
