import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addDays, buildHistory, summariseDay } from '@plimsoll/core';
import { assertRefused } from '../../test/support/assertRefused.js';
import { atOnce } from '../../test/support/samples.js';
import { serverForTests, TODAY } from '../../test/support/testServer.js';
import { trainSteadily } from '../../test/support/training.js';

const server = await serverForTests();

beforeEach(() => server.clock.set());

test("a figure that can't be computed is null", async () => {
    const { date, readiness, guidance, acwr, zone, assignments } = await (
        await server.newAthlete()
    ).get('/today');
    assert.deepEqual(
        [date, readiness, guidance, acwr, zone, assignments],
        [TODAY, null, null, null, null, []],
    );
});

test('28 days at 300 and one at 900 give 1.20, and any date gives what the phone computes', async () => {
    const athlete = await server.newAthlete();
    await trainSteadily(athlete);
    await atOnce(3, () => athlete.log());
    const logs = (await athlete.get('/logs')).items;
    const checkIns = [await athlete.checkIn(), await athlete.checkIn({ kind: 'post', energy: 1 })];
    const { readiness, guidance, acwr, zone } = await athlete.get('/today');
    assert.deepEqual([readiness, guidance, acwr, zone], [75, 'train as planned', 1.2, 'optimal']);

    logs.push(await athlete.log({ date: '1950-01-01' }));
    for (const date of [
        '1950-01-01',
        '1950-01-25',
        addDays(TODAY, -20),
        TODAY,
        addDays(TODAY, 30),
    ]) {
        assert.deepEqual(
            await athlete.get(`/today?date=${date}`),
            summariseDay(buildHistory({ logs, checkIns }), date, []),
        );
    }
    await assertRefused(athlete.call('get', '/today?date=2027-02-30'), 'invalid', 'date');
});

for (const [timeZone, time] of [
    ['Europe/Paris', '2027-01-01T00:30:00+01:00'],
    ['America/Los_Angeles', '2027-06-12T22:00:00-07:00'],
    ['Pacific/Kiritimati', '2027-01-12T00:10:00+14:00'],
]) {
    test(`at ${time} in ${timeZone}, today and its records have the local date`, async () => {
        server.clock.set(time);
        const date = time.slice(0, 10);
        const athlete = await server.newAthlete({ timeZone });
        await Promise.all([athlete.checkIn({ date }), athlete.log({ date })]);
        const today = await athlete.get('/today');
        assert.deepEqual([today.date, today.readiness, today.fitness], [date, 75, 300]);
        assert.equal((await athlete.get('/logs')).items[0].date, date);
    });
}
