import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    inDays,
    newPlanningSquad,
    workoutDatesOf,
    workoutsOf,
} from '../../../test/support/planning.js';
import { atOnce } from '../../../test/support/samples.js';
import { serverForTests } from '../../../test/support/testServer.js';

const server = await serverForTests();

const fillNextWeek = async ({ coach, team }) =>
    (await coach.post(`/teams/${team.id}/copy-week`, { date: inDays(9) })).items;

test("a copy takes Monday to Sunday once, with athletes' own figures and one notice", async () => {
    const squad = await newPlanningSquad(server);
    const [ada] = squad.athletes;
    const adjustments = [{ athleteId: ada.id, plannedMinutes: 30, note: 'Flats' }];
    for (const days of [-2, -1, -1, 5]) await squad.assign({ date: inDays(days), adjustments });
    await squad.coach.erase('templates', squad.template.id);

    assert.equal((await atOnce(3, () => fillNextWeek(squad))).flat().length, 3);
    assert.deepEqual(await workoutDatesOf(ada), [-2, -1, -1, 5, 6, 6, 12].map(inDays));
    const { plannedMinutes, note, exercises } = (await workoutsOf(ada)).at(-1);
    assert.deepEqual([plannedMinutes, note, exercises], [30, 'Flats', squad.template.exercises]);
    assert.deepEqual(
        await squad.noticesTo(ada),
        [5, 6].map((days) => `sessionAssigned ${inDays(days)}`),
    );
});

test('a copy in midweek leaves the past days empty', async () => {
    const { coach, team, assign } = await newPlanningSquad(server);
    for (const days of [-8, -7]) await assign({ date: inDays(days) });
    const { items } = await coach.post(`/teams/${team.id}/copy-week`, { date: inDays(0) });
    assert.deepEqual(
        items.map(({ date }) => date),
        [inDays(0)],
    );
});

test('a session that repeats is not doubled, even after its next week moved', async () => {
    const squad = await newPlanningSquad(server);
    await squad.assign({ weeks: 2 });
    const next = (await squad.list()).batches.find(({ followsId }) => followsId);
    await squad.coach.put(`/assignment-batches/${next.id}`, { date: inDays(8) });
    assert.deepEqual(await fillNextWeek(squad), []);
});

test('an athlete who was given the session by hand is passed over', async () => {
    const squad = await newPlanningSquad(server);
    await squad.assign();
    await squad.assign({ date: inDays(7), athleteIds: [squad.athletes[0].id] });
    await fillNextWeek(squad);
    for (const athlete of squad.athletes)
        assert.deepEqual(await workoutDatesOf(athlete), [0, 7].map(inDays));
});

test("newcomers get the whole team's sessions, and those who are out get none", async () => {
    const squad = await newPlanningSquad(server);
    const [ada, bo] = squad.athletes;
    await squad.assign();
    await squad.assign({ date: inDays(1), athleteIds: [ada.id] });
    await ada.write('assignments', { id: (await workoutsOf(ada))[0].id, status: 'skipped' });
    await squad.coach.put(`/teams/${squad.team.id}/members/${bo.id}`, { availability: 'out' });
    const newcomer = await server.newAthlete({ team: squad.team });

    await fillNextWeek(squad);
    assert.deepEqual(
        (await workoutsOf(ada)).map(({ status }) => status),
        ['skipped', 'assigned', 'assigned', 'assigned'],
    );
    assert.deepEqual(await workoutDatesOf(bo), [inDays(0)]);
    assert.deepEqual(await workoutDatesOf(newcomer), [inDays(7)]);
});

test("neither a cancelled session nor another team's is copied", async () => {
    const squad = await newPlanningSquad(server);
    const juniors = await squad.coach.createTeam('Juniors');
    await squad.athletes[0].join(juniors);
    await squad.assign({ teamId: juniors.id });
    await squad.coach.delete(`/assignment-batches/${(await squad.assign()).id}`);
    assert.deepEqual(await fillNextWeek(squad), []);
});

test('after a downgrade a copy reaches the athletes that the plan has room for', async () => {
    const squad = await newPlanningSquad(server, { names: [...'ABCDEFGHI'] });
    await squad.assign();
    await server.setTier(squad.coach, 'free');
    await fillNextWeek(squad);
    assert.deepEqual(await workoutDatesOf(squad.athletes[7]), [0, 7].map(inDays));
    assert.deepEqual(await workoutDatesOf(squad.athletes[8]), [inDays(0)]);
});
