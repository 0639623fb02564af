import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../../../test/support/assertRefused.js';
import {
    inDays,
    newPlanningSquad,
    workoutDatesOf,
    workoutsOf,
} from '../../../test/support/planning.js';
import { atOnce, SAMPLES } from '../../../test/support/samples.js';
import { serverForTests, TODAY } from '../../../test/support/testServer.js';

const server = await serverForTests();

test("each member gets a copy that outlives the template, with one athlete's own figures", async () => {
    const { coach, template, athletes, assign } = await newPlanningSquad(server);
    const [ada, bo] = athletes;
    const { cursor } = await ada.get('/assignments');
    await assign({
        note: 'Spikes',
        adjustments: [{ athleteId: bo.id, plannedRpe: 4, note: 'Flats' }],
    });
    await coach.erase('templates', template.id);

    const [hers] = (await ada.get(`/assignments?cursor=${cursor}`)).items;
    const [his] = await workoutsOf(bo);
    assert.deepEqual(
        [hers.name, hers.exercises, hers.status],
        [template.name, template.exercises, 'assigned'],
    );
    assert.deepEqual([hers.plannedRpe, hers.plannedMinutes, hers.note], [7, 60, 'Spikes']);
    assert.deepEqual([his.plannedRpe, his.plannedMinutes, his.note], [4, 60, 'Flats']);
});

test('a repeated batch id assigns nothing more: at once, later, or after a cancellation', async () => {
    const { coach, team, athletes, assign, list, noticesTo } = await newPlanningSquad(server);
    const id = randomUUID();
    await atOnce(5, () => assign({ id }));
    await server.newAthlete({ team });
    await assign({ id: id.toUpperCase(), weeks: 3 });
    assert.equal((await list()).items.length, 2);
    assert.deepEqual(await noticesTo(athletes[0]), [`sessionAssigned ${TODAY}`]);

    await coach.delete(`/assignment-batches/${id}`);
    assert.equal((await assign({ id })).cancelled, true);
    assert.deepEqual((await list()).items, []);
});

test("two coaches who use one batch id don't meet", async () => {
    const [first, second] = [await newPlanningSquad(server), await newPlanningSquad(server)];
    const [shared] = first.athletes;
    await shared.join(second.team);
    const { id } = await first.assign();
    await second.assign({ id, date: inDays(1) });
    assert.equal((await first.list()).items.length, 2);
    await second.coach.delete(`/assignment-batches/${id}`);
    assert.deepEqual(await workoutDatesOf(shared), [TODAY]);
});

test('a weekly session sends one notice, for its first day that is not past', async () => {
    const { athletes, assign, noticesTo } = await newPlanningSquad(server);
    await assign({ date: inDays(-1) });
    await assign({ date: inDays(-2), weeks: 3 });
    assert.deepEqual(await workoutDatesOf(athletes[0]), [-2, -1, 5, 12].map(inDays));
    assert.deepEqual(await noticesTo(athletes[0]), [`sessionAssigned ${inDays(5)}`]);
});

test("the past is each athlete's own", async () => {
    const { athletes, assign, noticesTo } = await newPlanningSquad(server);
    await athletes[1].put('/me', { timeZone: 'Pacific/Pago_Pago' });
    await assign({ date: inDays(-1) });
    assert.deepEqual(await noticesTo(athletes[0]), []);
    assert.deepEqual(await noticesTo(athletes[1]), [`sessionAssigned ${inDays(-1)}`]);
});

test('a draft that is wrong in any part assigns nothing', async () => {
    const { coach, athletes, draft, list } = await newPlanningSquad(server);
    const other = await newPlanningSquad(server);
    const [ada, bo] = athletes;
    const send = (fields) => coach.call('post', '/assignments', draft(fields));
    const athleteIds = [ada.id, other.athletes[0].id];

    await assertRefused(send({ teamId: null, athleteIds }), 'not_found');
    await assertRefused(send({ athleteIds }), 'not_found');
    await assertRefused(send({ teamId: other.team.id }), 'not_found');
    await assertRefused(send({ templateId: other.template.id }), 'not_found');
    await assertRefused(send({ teamId: null }), 'invalid', 'athleteIds');
    await assertRefused(send({ athleteIds: [] }), 'invalid', 'athleteIds');
    await assertRefused(send({ weeks: 13 }), 'invalid', 'weeks');
    await assertRefused(send({ teamId: (await coach.createTeam()).id }), 'invalid', 'teamId');
    const stray = { athleteIds: [ada.id], adjustments: [{ athleteId: bo.id, plannedRpe: 2 }] };
    await assertRefused(send(stray), 'invalid', 'adjustments');
    assert.deepEqual([(await list()).items, (await other.list()).items], [[], []]);
});

test('after a downgrade only the oldest team, templates and athletes take sessions', async () => {
    const { coach, athletes, draft, assign } = await newPlanningSquad(server, {
        names: [...'ABCDEFGHI'],
    });
    const newerTeam = await coach.createTeam('Juniors');
    await athletes[0].join(newerTeam);
    let sixth;
    for (let made = 1; made < 6; made += 1)
        sixth = await coach.write('templates', SAMPLES.templates);
    const path = `/assignment-batches/${(await assign()).id}`;
    await server.setTier(coach, 'free');

    const athleteIds = athletes.slice(0, 8).map(({ id }) => id);
    const limitHit = async (fields) =>
        (await assertRefused(coach.call('post', '/assignments', draft(fields)), 'plan_limit'))
            .limit;
    assert.equal(await limitHit({}), 'athletes');
    assert.equal(await limitHit({ athleteIds, templateId: sixth.id }), 'templates');
    assert.equal(await limitHit({ teamId: newerTeam.id }), 'teams');
    await assertRefused(coach.call('put', path, { date: inDays(1) }), 'plan_limit');
    assert.deepEqual(await workoutDatesOf(athletes[0]), [TODAY]);

    await coach.delete(path);
    await assign({ athleteIds, date: inDays(2) });
    assert.deepEqual(await workoutDatesOf(athletes[7]), [inDays(2)]);
    assert.deepEqual(await workoutDatesOf(athletes[8]), []);
});
