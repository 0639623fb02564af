import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addDays } from '@plimsoll/core';
import { startDevServer } from '@plimsoll/dev/server/devServer.js';
import { personWith } from '../../test/support/people.js';
import { atOnce } from '../../test/support/samples.js';
import { serverForTests, TODAY } from '../../test/support/testServer.js';
import { newSquad, spike, trainSteadily } from '../../test/support/training.js';
import { judgeFinishedDays, judgeWrites } from './judging.js';

const server = await serverForTests();
const { clock } = server;

beforeEach(() => clock.set());

const morningOf = (day) => `${addDays(TODAY, day)}T09:00:00Z`;

const runHourly = async (time) => {
    await server.settle();
    clock.set(time);
    await server.runTask('judgeFinishedDays');
};

/** Overtraining held today, and no longer does. */
const afterBriefSpike = async () => {
    const squad = await newSquad(server);
    await trainSteadily(squad.athlete, 0);
    const log = await spike(squad.athlete);
    const [alert] = await squad.alerts();
    await squad.athlete.erase('logs', log.id);
    await server.settle();
    return {
        ...squad,
        alert,
        setState: (state, updatedAt) =>
            squad.coach.put(`/alerts/${alert.id}`, { state, updatedAt }),
    };
};

for (const [timeZone, offset] of [
    ['Pacific/Auckland', '+13:00'],
    ['America/Los_Angeles', '-08:00'],
]) {
    test(`an athlete in ${timeZone} who writes nothing is undertraining after their own midnight`, async () => {
        const { athlete, alerts, pushes } = await newSquad(server, { timeZone });
        await trainSteadily(athlete, 8);
        await runHourly(`${TODAY}T23:05:00${offset}`);
        assert.deepEqual(await alerts(), []);
        await runHourly(`${addDays(TODAY, 1)}T00:05:00${offset}`);
        assert.deepEqual(
            (await alerts()).map(({ type, date }) => [type, date]),
            [['undertraining', TODAY]],
        );
        await runHourly(morningOf(3));
        assert.equal((await pushes()).length, 1);
    });
}

test('a finished day is judged once, so a backlog that arrives later is no week off', async () => {
    const { athlete, alerts } = await newSquad(server);
    await runHourly(morningOf(0));
    await trainSteadily(athlete, 9);
    await runHourly(`${TODAY}T10:05:00Z`);
    assert.deepEqual(await alerts(), []);
});

test('after two quiet days a spike is still the same episode', async () => {
    const { athlete, pushes } = await afterBriefSpike();
    await runHourly(morningOf(3));
    await spike(athlete);
    assert.equal((await pushes()).length, 1);
});

test("after three, it reopens the unresolved alert, which a change queued earlier can't close", async () => {
    const { athlete, alert, alerts, pushes, setState } = await afterBriefSpike();
    await setState('acknowledged');
    await runHourly(morningOf(4));
    assert.deepEqual(
        await server.query('select from episodes where athlete_id = $1', [athlete.id]),
        [],
    );
    await spike(athlete);
    assert.equal((await pushes()).length, 2);
    await setState('resolved', morningOf(2));
    assert.deepEqual(
        (await alerts()).map(({ id, state }) => [id, state]),
        [[alert.id, 'open']],
    );
});

test('a later episode makes a new alert after a resolved one, even if no night between was judged', async () => {
    const { athlete, alert, alerts, pushes, setState } = await afterBriefSpike();
    await setState('resolved');
    clock.set(morningOf(4));
    await spike(athlete);
    assert.equal((await pushes()).length, 2);
    assert.notEqual((await alerts())[0].id, alert.id);
});

test('two servers on one database raise one alert and send one push', async (t) => {
    const twin = await startDevServer({
        databaseUrl: server.databaseUrl,
        port: 0,
        clock,
        parts: { pushSender: server.pushOutbox, log: server.log.logger, keepsSchedule: false },
    });
    t.after(twin.stop);
    const onBoth = (judge) => atOnce(6, (index) => judge([server, twin][index % 2].context));
    const [busy, idle] = [await newSquad(server), await newSquad(server)];
    await trainSteadily(busy.athlete);
    await trainSteadily(idle.athlete, 9);

    await Promise.all(
        [server, twin].map(async ({ url, context }) => {
            await spike(personWith({ url, clock }, busy.athlete.token, busy.athlete));
            await judgeWrites(context);
        }),
    );
    await onBoth(judgeFinishedDays);
    for (const { alerts, pushes } of [busy, idle])
        assert.deepEqual([(await alerts()).length, (await pushes()).length], [1, 1]);
});
