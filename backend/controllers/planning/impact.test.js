import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../../../test/support/assertRefused.js';
import { inDays, newPlanningSquad, workoutsOf } from '../../../test/support/planning.js';
import { serverForTests } from '../../../test/support/testServer.js';
import { trainSteadily } from '../../../test/support/training.js';

const server = await serverForTests();

const figuresOf = ({ acwr, zone, projectedAcwr, projectedZone }) => [
    acwr,
    zone,
    projectedAcwr,
    projectedZone,
];

test('impact puts the overloaded first, assigns nothing, and foretells the real ratio', async () => {
    const { coach, athletes, draft } = await newPlanningSquad(server);
    const [ada, bo] = athletes;
    await trainSteadily(bo);
    const hard = draft({ plannedRpe: 10, plannedMinutes: 150 });
    const [first, second] = (await coach.post('/impact', hard)).athletes;
    assert.deepEqual([first.id, second.id], [bo.id, ada.id]);
    assert.deepEqual(figuresOf(first), [7200 / 8100, 'optimal', 1.375, 'caution']);
    assert.deepEqual(figuresOf(second), [null, null, null, null]);
    assert.deepEqual(await workoutsOf(bo), []);

    const adjustments = [{ athleteId: bo.id, plannedMinutes: 90 }];
    assert.equal(
        (await coach.post('/impact', { ...hard, adjustments })).athletes[1].projectedAcwr,
        1.2,
    );
    await bo.log({ rpe: 10, minutes: 150 });
    assert.equal((await bo.get('/today')).acwr, first.projectedAcwr);
});

test("impact counts every coach's planned load once, and shows none of its content", async () => {
    const mine = await newPlanningSquad(server, { names: ['Ada'] });
    const theirs = await newPlanningSquad(server, { names: [] });
    const [ada] = mine.athletes;
    await ada.join(theirs.team);
    await trainSteadily(ada);
    await mine.assign();
    await ada.log({ assignmentId: (await workoutsOf(ada))[0].id });
    await theirs.assign({ date: inDays(1), plannedRpe: 10, note: 'Secret drill' });

    const answer = await mine.coach.post('/impact', mine.draft({ date: inDays(2) }));
    assert.deepEqual(answer.athletes[0].loads, { sum7: 5 * 300 + 600, sum28: 26 * 300 + 600 });
    assert.doesNotMatch(
        JSON.stringify(answer),
        new RegExp(`Secret|Acceleration|${theirs.coach.id}`),
    );
});

test("impact needs Pro, and one's own athletes", async () => {
    const free = await newPlanningSquad(server, { tier: 'free' });
    const pro = await newPlanningSquad(server, { names: [] });
    await assertRefused(free.coach.call('post', '/impact', free.draft()), 'plan_required');
    await assertRefused(pro.coach.call('post', '/impact', free.draft()), 'not_found');
    const stranger = pro.draft({ teamId: null, athleteIds: [free.athletes[0].id] });
    await assertRefused(pro.coach.call('post', '/impact', stranger), 'not_found');
    assert.deepEqual(await pro.coach.post('/impact', pro.draft()), { athletes: [] });
});
