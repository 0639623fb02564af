import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dailyCheckInId, isLive, MS_PER_DAY } from '@plimsoll/core';
import { assertRefused } from '../../test/support/assertRefused.js';
import { personWith } from '../../test/support/people.js';
import { atOnce, SAMPLES } from '../../test/support/samples.js';
import { serverForTests } from '../../test/support/testServer.js';
import { newSquad, plantAssignment } from '../../test/support/training.js';

const server = await serverForTests();

const watchOf = async (phone) =>
    personWith(server, (await phone.post('/auth/watch-token')).token, phone);
const waitDays = (days) => server.clock.set(server.clock() + days * MS_PER_DAY);

test('a session ends after 90 days unused, and using it starts them again', async () => {
    const [used, idle] = await atOnce(2, () => server.newAthlete());
    waitDays(89);
    await used.get('/me');
    waitDays(2);
    await assertRefused(idle.call('get', '/me'), 'signed_out');
    await server.runTask('deleteExpired');
    assert.deepEqual(await server.query('select user_id from sessions'), [{ user_id: used.id }]);
    assert.equal((await used.get('/me')).id, used.id);
});

test("signing out ends that phone's and its watch's session, and no other", async () => {
    const phone = await server.newAthlete();
    const [watch, tablet] = [await watchOf(phone), await server.newAthlete({ email: phone.email })];
    await phone.post('/auth/sign-out');
    for (const { call } of [phone, watch]) await assertRefused(call('get', '/today'), 'signed_out');
    assert.equal((await tablet.get('/me')).id, phone.id);
});

test('a watch reads today, writes check-ins and keeps presets, and does nothing else', async () => {
    const watch = await watchOf(await server.newCoach());
    const { id } = await watch.checkIn();
    assert.equal((await watch.get('/today')).readiness, 75);
    await watch.write('timer-presets', SAMPLES['timer-presets']);
    assert.equal((await watch.get('/timer-presets')).items.length, 4);
    for (const call of [
        'get /me',
        'delete /me',
        'get /check-ins',
        `delete /check-ins/${id}`,
        'get /journal-entries',
        `put /logs/${id}`,
        'get /teams',
        'post /auth/watch-token',
    ]) {
        await assertRefused(watch.call(...call.split(' ')), 'forbidden');
    }
});

for (const order of [
    ['phone', 'watch'],
    ['watch', 'phone'],
]) {
    test(`one date's check-in from ${order.join(' and then ')} is one row, with the later values and the note`, async () => {
        const phone = await server.newAthlete();
        const watch = await watchOf(phone);
        const [earlier, later] = [phone.stamp(), phone.stamp()];
        const send = {
            phone: () => phone.checkIn({ notes: 'Late bus', updatedAt: earlier }),
            watch: () => watch.checkIn({ sleep: 2, updatedAt: later }),
        };
        for (const device of order) await send[device]();
        const { items } = await phone.get('/check-ins');
        assert.deepEqual(
            items.map(({ id, sleep, notes, source, updatedAt }) => [
                id,
                sleep,
                notes,
                source,
                updatedAt,
            ]),
            [[dailyCheckInId(phone.id, phone.today()), 2, 'Late bus', 'watch', later]],
        );
        assert.ok(!('notes' in (await send.watch())));
    });
}

test("a profile edit can't change whose account it is", async () => {
    const [user, other] = await atOnce(2, () => server.newAthlete());
    const before = await user.get('/me');
    assert.deepEqual(await user.put('/me', await other.get('/me')), before);
});

test("deleting a coach's account ends every session, and athletes keep their own records", async () => {
    const { coach, athlete } = await newSquad(server);
    const tablet = await server.newCoach({ email: coach.email });
    const log = await athlete.log({ assignmentId: await plantAssignment(server, coach, athlete) });
    await plantAssignment(server, coach, athlete, addDays(athlete.today(), 1));
    await coach.delete('/me');
    await assertRefused(tablet.call('get', '/me'), 'signed_out');
    assert.deepEqual((await athlete.get('/memberships')).items, []);
    assert.deepEqual((await athlete.get('/logs')).items, [log]);
    assert.deepEqual(
        (await athlete.get('/assignments')).items.filter(isLive).map(({ status }) => status),
        ['done'],
    );
});
