import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../../../test/support/assertRefused.js';
import {
    inDays,
    newPlanningSquad,
    workoutDatesOf,
    workoutsOf,
} from '../../../test/support/planning.js';
import { atOnce } from '../../../test/support/samples.js';
import { serverForTests, TODAY } from '../../../test/support/testServer.js';

const server = await serverForTests();

const pathOf = ({ id }) => `/assignment-batches/${id}`;

/** Today's session, which the first athlete has done, the second skipped, and the third not yet. */
const underWay = async () => {
    const squad = await newPlanningSquad(server, { names: ['Ada', 'Bo', 'Cy'] });
    const path = pathOf(await squad.assign());
    const [ada, bo] = squad.athletes;
    await ada.log({ assignmentId: (await workoutsOf(ada))[0].id });
    await bo.write('assignments', { id: (await workoutsOf(bo))[0].id, status: 'skipped' });
    const each = (read) => () => Promise.all(squad.athletes.map(read));
    return {
        ...squad,
        path,
        states: each(async (one) =>
            (await workoutsOf(one)).map(({ date, status }) => `${status} ${date}`).join(),
        ),
        laterNotices: each(async (one) => (await squad.noticesTo(one)).slice(1).join()),
    };
};

test('the list says who did or skipped a session, with the load of all its logs', async () => {
    const { coach, team, athletes, list } = await underWay();
    const [ada, bo] = athletes;
    await ada.log({ assignmentId: (await workoutsOf(ada))[0].id, minutes: 10 });
    await ada.log();
    await coach.put(`/teams/${team.id}/members/${bo.id}`, { availability: 'out' });

    const answer = await list();
    const outcomes = athletes.map(({ id }) => answer.items.find((one) => one.athleteId === id));
    assert.deepEqual(
        outcomes.map(({ status }) => status),
        ['done', 'skipped', 'assigned'],
    );
    assert.deepEqual(
        outcomes.map(({ actualLoad }) => actualLoad),
        [350, null, null],
    );
    assert.equal(answer.athletes[1].availability, 'out');
    const ask = (to) => coach.call('get', `/teams/${team.id}/assignments?from=${TODAY}&to=${to}`);
    assert.equal((await ask(TODAY)).body.items.length, 3);
    await assertRefused(ask(inDays(-1)), 'invalid', 'to');
    await assertRefused(ask(inDays(366)), 'invalid', 'to');
});

test('a move leaves what was done on its day, keeps a skip, and tells each athlete once', async () => {
    const { coach, athletes, path, states, laterNotices } = await underWay();
    const { cursor } = await athletes[2].get('/assignments');
    const date = inDays(2);
    await atOnce(3, () => coach.put(path, { date }));
    assert.deepEqual(await states(), [`done ${TODAY}`, `skipped ${date}`, `assigned ${date}`]);
    assert.deepEqual(await laterNotices(), ['', `sessionMoved ${date}`, `sessionMoved ${date}`]);
    assert.equal((await athletes[2].get(`/assignments?cursor=${cursor}`)).items[0].date, date);
});

test('a cancellation spares what was done, and tells only those who meant to come', async () => {
    const { coach, path, states, laterNotices } = await underWay();
    await atOnce(3, () => coach.delete(path));
    assert.deepEqual(await states(), [`done ${TODAY}`, '', '']);
    assert.deepEqual(await laterNotices(), ['', '', `sessionCancelled ${TODAY}`]);
    await assertRefused(coach.call('put', path, { date: inDays(1) }), 'not_found');
});

for (const [ending, end] of Object.entries({
    'was cancelled': ({ coach, path }) => coach.delete(path),
    "is a former coach's": ({ coach, team }) => coach.delete(`/teams/${team.id}`),
    "is a deleted account's": ({ coach }) => coach.delete('/me'),
})) {
    test(`deleting its log doesn't make a session due again that ${ending}`, async () => {
        const squad = await underWay();
        const [ada] = squad.athletes;
        await end(squad);
        await ada.erase('logs', (await ada.get('/logs')).items[0].id);
        assert.deepEqual((await ada.get('/today')).assignments, []);
    });
}

test('one athlete can be adjusted or taken off, unless they have done it', async () => {
    const { coach, athletes, path, states, laterNotices } = await underWay();
    const [ada, , cy] = athletes.map(({ id }) => `${path}/athletes/${id}`);
    const asked = async () =>
        (await workoutsOf(athletes[2])).flatMap((one) => [
            one.plannedRpe,
            one.plannedMinutes,
            one.note,
        ]);
    await coach.put(cy, { plannedRpe: 3, note: 'Bike' });
    assert.deepEqual(await asked(), [3, 60, 'Bike']);
    await coach.put(cy, {});
    assert.deepEqual(await asked(), [7, 60, null]);
    await assertRefused(coach.call('put', ada, { plannedRpe: 3 }), 'not_found');

    await Promise.all([coach.delete(ada), coach.delete(cy)]);
    assert.deepEqual(await states(), [`done ${TODAY}`, `skipped ${TODAY}`, '']);
    assert.deepEqual(await laterNotices(), ['', '', `sessionCancelled ${TODAY}`]);
    assert.equal((await coach.put(path, { date: inDays(1) })).cancelled, false);
});

test('each week of a weekly session moves or goes by itself, and the past sends no notice', async () => {
    const { coach, athletes, assign, list, noticesTo } = await newPlanningSquad(server);
    await assign({ date: inDays(-21), weeks: 3 });
    const { batches } = await list();
    const on = (days) => pathOf(batches.find(({ date }) => date === inDays(days)));
    await coach.delete(on(-21));
    await coach.put(on(-14), { date: inDays(-13) });
    assert.deepEqual(await workoutDatesOf(athletes[0]), [-13, -7].map(inDays));
    assert.deepEqual(await noticesTo(athletes[0]), []);
});

test("a former athlete's past sessions are out of the coach's sight and reach", async () => {
    const { coach, team, athletes, assign, list } = await newPlanningSquad(server);
    const [ada, bo] = athletes;
    const path = pathOf(await assign({ date: inDays(-1) }));
    await ada.put(`/teams/${team.id}/members/${ada.id}`, { status: 'removed' });
    assert.deepEqual(
        (await list()).items.map(({ athleteId }) => athleteId),
        [bo.id],
    );
    await coach.put(path, { date: inDays(1) });
    await assertRefused(
        coach.call('put', `${path}/athletes/${ada.id}`, { note: 'Hi' }),
        'not_found',
    );
    await coach.delete(path);
    assert.deepEqual(await workoutDatesOf(ada), [inDays(-1)]);
});

test("an athlete's other coach can neither see nor change a session", async () => {
    const { athletes, path, states } = await underWay();
    const other = await newPlanningSquad(server, { names: [] });
    await athletes[2].join(other.team);
    const before = await states();
    for (const target of [path, `${path}/athletes/${athletes[2].id}`]) {
        await assertRefused(other.coach.call('put', target, { date: inDays(1) }), 'not_found');
        await assertRefused(other.coach.call('delete', target), 'not_found');
    }
    const { items, batches } = await other.list();
    assert.deepEqual([items, batches, await states()], [[], [], before]);
});
