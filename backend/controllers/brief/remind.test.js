import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { sum } from '@plimsoll/core';
import { assertRefused } from '@plimsoll/test/support/assertRefused.js';
import { listenForPushes, newBriefSquad } from '@plimsoll/test/support/brief.js';
import { inDays } from '@plimsoll/test/support/planning.js';
import { atOnce } from '@plimsoll/test/support/samples.js';
import { serverForTests, TODAY } from '@plimsoll/test/support/testServer.js';
import { plantAssignment } from '@plimsoll/test/support/training.js';

const server = await serverForTests();
afterEach(() => server.clock.set());

const typesOf = async (pushes) => (await pushes()).map(({ data }) => data.type);

test('a reminder asks for the check-in, or else the log, and spares who owes neither', async () => {
    const { coach, athlete, addAthlete, brief, remind } = await newBriefSquad(server, {
        tier: 'free',
    });
    const [unlogged, both] = [await addAthlete('Unlogged'), await addAthlete('Both')];
    const inboxes = await Promise.all(
        [athlete, unlogged, both].map((one) => listenForPushes(server, one)),
    );
    for (const one of [athlete, unlogged]) await one.checkIn();
    for (const one of [unlogged, both]) await plantAssignment(server, coach, one, inDays(-1));
    assert.equal((await brief()).missing[0].reminded, false);

    assert.deepEqual((await remind()).body, { reminded: 2 });
    assert.deepEqual(await Promise.all(inboxes.map(typesOf)), [
        [],
        ['logReminder'],
        ['checkInReminder'],
    ]);
    assert.equal((await brief()).missing[0].reminded, true);
});

test("racing taps of two coaches send one reminder, and the next comes on the athlete's next day", async () => {
    const first = await newBriefSquad(server, { timeZone: 'Pacific/Auckland' });
    const second = await newBriefSquad(server);
    await second.athlete.checkIn();
    await first.athlete.join(second.team);
    const pushes = await listenForPushes(server, first.athlete);

    const answers = await atOnce(12, (index) => (index % 2 ? first : second).remind());
    assert.equal(sum(answers.map(({ body }) => body.reminded)), 1);
    assert.equal((await pushes()).length, 1);

    server.clock.set(`${TODAY}T19:00:00Z`);
    assert.deepEqual((await first.remind()).body, { reminded: 1 });
});

test('without a push token the reminder is an email, unless a toggle says no', async () => {
    const { athlete, addAthlete, remind } = await newBriefSquad(server);
    const quiet = await addAthlete('Quiet', { notifications: { coachReminders: false } });
    const noMail = await addAthlete('No mail', { notifications: { email: false } });
    const quietPushes = await listenForPushes(server, quiet);
    await remind();

    assert.deepEqual(await quietPushes(), []);
    const mailsTo = ({ email }) => server.smtp.received.filter(({ to }) => to === email).length;
    assert.deepEqual([athlete, quiet, noMail].map(mailsTo), [1, 0, 0]);
});

test('after a downgrade, reminders and replies reach only the athletes within the plan', async () => {
    const { coach, team, addAthlete, remind, respond } = await newBriefSquad(server);
    await atOnce(7, (index) => addAthlete(`Athlete ${index}`));
    const ninth = await addAthlete('Ninth');
    const checkIn = await ninth.checkIn({ date: inDays(-1) });
    await server.setTier(coach, 'free');

    assert.deepEqual((await remind()).body, { reminded: 8 });
    await assertRefused(remind(), 'plan_limit');
    await assertRefused(respond(checkIn, { reply: 'Hello' }), 'plan_limit');
    assert.equal((await respond(checkIn, {})).status, 200);
    await assertRefused(
        (await server.newCoach()).call('post', `/teams/${team.id}/reminders`),
        'not_found',
    );
});
