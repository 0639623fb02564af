import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { serverForTests, TODAY } from '../../test/support/testServer.js';
import { newSquad, spike, trainSteadily } from '../../test/support/training.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { sendNotice } from './notices.js';

const server = await serverForTests();
const { pushOutbox } = server;

const reportPain = ({ athlete }, painArea = 'knee') => athlete.checkIn({ painArea });
const reached = async ({ pushes, mails }) => ({
    pushes: (await pushes()).length,
    mails: (await mails()).length,
});

const duringPushOutage = async (act) => {
    pushOutbox.isDown = true;
    await act();
    pushOutbox.isDown = false;
    const waiting = "from graphile_worker.jobs where task_identifier = 'sendNotice'";
    await server.query(
        `select graphile_worker.reschedule_jobs(array(select id ${waiting}), run_at := now())`,
    );
    await waitUntil(async () => (await server.query(`select ${waiting}`)).length === 0);
};

test('a new report of pain reaches a Free coach once, naming the athlete and team and nothing of health', async () => {
    const squad = await newSquad(server, { tier: 'free' });
    await reportPain(squad);
    await reportPain(squad);
    assert.deepEqual(await reached(squad), { pushes: 1, mails: 0 });
    const [{ title, body }] = await squad.pushes();
    assert.equal(title, 'Ingrid Dahl · Sprint group');
    assert.doesNotMatch(body, /knee|pain|\d/);
});

test('a push sender that is down fails no write and loses no alert, and the push follows', async () => {
    const { athlete, alerts, pushes } = await newSquad(server);
    await trainSteadily(athlete);
    await duringPushOutage(async () => {
        await spike(athlete);
        assert.deepEqual([(await alerts()).length, await pushes()], [1, []]);
    });
    assert.deepEqual(
        (await pushes()).map(({ body }) => body),
        ['There is a new alert. Open Plimsoll to see it.'],
    );
});

test("a push sender that hangs doesn't hold alerts up", async (t) => {
    const squad = await newSquad(server);
    await trainSteadily(squad.athlete);
    const testEnded = once(t.signal, 'abort').then(() => ({ deadTokens: [] }));
    const { mock } = t.mock.method(pushOutbox, 'send', () => testEnded);
    for (const area of ['head', 'neck', 'arm', 'hand', 'hip']) await reportPain(squad, area);
    await waitUntil(() => mock.callCount() >= 3);
    await spike(squad.athlete);
    const alert = await waitUntil(async () => (await squad.coach.get('/alerts')).items[0]);
    assert.equal(alert.type, 'overtraining');
});

test('membership is checked again at sending', async () => {
    const squad = await newSquad(server);
    await duringPushOutage(async () => {
        await reportPain(squad);
        await server.settle();
        await squad.athlete.put(`/teams/${squad.team.id}/members/${squad.athlete.id}`, {
            status: 'removed',
        });
    });
    assert.deepEqual(await reached(squad), { pushes: 0, mails: 0 });
});

test("without a push token the notice goes by email, with the athlete's name as text", async () => {
    const squad = await newSquad(server, { hasPush: false, displayName: 'Zoë <b>Müller</b>' });
    await reportPain(squad);
    assert.deepEqual(
        (await squad.mails()).map(({ subject }) => subject),
        ['Plimsoll: Zoë <b>Müller</b> · Sprint group'],
    );
});

test('a server with no push sender mails an alert, until the coach turns alerts off', async () => {
    const squad = await newSquad(server);
    const notice = { type: 'alert', coachId: squad.coach.id, athleteId: squad.athlete.id };
    for (const alerts of [true, false]) {
        await squad.coach.put('/me', { notifications: { alerts } });
        await sendNotice({ ...server.context, pushSender: undefined }, notice);
        assert.deepEqual(await reached(squad), { pushes: 0, mails: 1 });
    }
});

test('a dead token is forgotten, and its notice goes by email', async (t) => {
    const squad = await newSquad(server);
    t.mock.method(pushOutbox, 'send', async () => ({ deadTokens: [squad.coach.id] }), { times: 1 });
    await reportPain(squad);
    await server.settle();
    await reportPain(squad, 'hip');
    assert.deepEqual(await reached(squad), { pushes: 0, mails: 2 });
});

for (const [choice, hasPush, profile] of [
    ['turned that kind off', true, { notifications: { painReports: false } }],
    ['turned email off and has no push', false, { notifications: { email: false } }],
    ['gave up the role', true, { roles: ['athlete'] }],
]) {
    test(`a coach who ${choice} hears nothing`, async () => {
        const squad = await newSquad(server, { hasPush });
        await squad.coach.put('/me', profile);
        await reportPain(squad);
        assert.deepEqual(await reached(squad), { pushes: 0, mails: 0 });
    });
}

test('a push token goes with its sign-in, and has one owner', async () => {
    const [signedOut, replaced] = [await newSquad(server), await newSquad(server)];
    await signedOut.coach.post('/auth/sign-out');
    await (
        await server.newCoach()
    ).put('/push-tokens', { token: replaced.coach.id, platform: 'ios' });
    for (const squad of [signedOut, replaced]) {
        await reportPain(squad);
        assert.deepEqual(await reached(squad), { pushes: 0, mails: 1 });
    }
});

test('an athlete hears of a session by push only', async () => {
    const { coach, athlete } = await newSquad(server);
    const notice = { type: 'sessionMoved', coachId: coach.id, athleteId: athlete.id, date: TODAY };
    await server.runTask('sendNotice', notice);
    assert.ok(server.smtp.received.every(({ to }) => to !== athlete.email));
    await athlete.put('/push-tokens', { token: athlete.id, platform: 'android' });
    await server.runTask('sendNotice', notice);
    assert.match(
        pushOutbox.sent.at(-1).body,
        /^Marit Solheim moved a session to Tuesday,? 12 January\.$/,
    );
});
