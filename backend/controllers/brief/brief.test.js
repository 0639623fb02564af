import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { lastDays } from '@plimsoll/core';
import { assertRefused } from '@plimsoll/test/support/assertRefused.js';
import { HAMSTRING, newBriefSquad } from '@plimsoll/test/support/brief.js';
import { inDays } from '@plimsoll/test/support/planning.js';
import { serverForTests, TODAY } from '@plimsoll/test/support/testServer.js';
import { plantAssignment, trainSteadily } from '@plimsoll/test/support/training.js';

const server = await serverForTests();
afterEach(() => server.clock.set());

const namesOf = (athletes) => athletes.map(({ displayName }) => displayName);

const feelUsual = async (athlete) => {
    for (const date of lastDays(inDays(-1), 14)) await athlete.checkIn({ date });
};

test('athletes are listed by their most pressing reason, each with its figures', async () => {
    const { athlete, addAthlete, brief, talkTo } = await newBriefSquad(server);
    const [spiked, low, sore, hurt] = await Promise.all(
        ['A', 'B', 'C', 'D'].map((name) => addAthlete(name)),
    );
    await Promise.all([trainSteadily(spiked), feelUsual(low), feelUsual(sore), athlete.checkIn()]);
    await spiked.log({ date: inDays(-1), rpe: 10, minutes: 210 });
    await low.checkIn({ sleep: 2, hoursSlept: 4.5 });
    await sore.checkIn({ soreness: 1, sleep: 5, energy: 5, mood: 5 });
    await hurt.checkIn(HAMSTRING);

    assert.deepEqual(await talkTo(), [
        ['D', 'pain'],
        ['C', 'lowest_answer'],
        ['B', 'below_usual'],
        ['A', 'load_spike'],
    ]);
    const { checkedIn, total, missing, attention } = await brief();
    assert.deepEqual([checkedIn, total, missing.map(({ id }) => id)], [4, 5, [spiked.id]]);
    assert.deepEqual(
        attention.flatMap(({ reasons }) => reasons),
        [
            { code: 'pain', date: TODAY, ill: false, ...HAMSTRING },
            { code: 'lowest_answer', item: 'soreness', value: 1, usual: 4 },
            { code: 'below_usual', value: 63, usual: 75, hoursSlept: 4.5 },
            { code: 'load_spike', value: 1.6, knownDays: 28 },
        ],
    );
    assert.deepEqual(await talkTo(inDays(-1)), []);
});

test('a spike and its alert count the days that have a log or a stated rest', async () => {
    const { athlete, coach, brief } = await newBriefSquad(server);
    for (const day of [-29, -28, -22, -3]) await athlete.write('rest-days', { date: inDays(day) });
    for (const day of [-22, -1]) await athlete.log({ date: inDays(day) });
    await server.settle();

    const [{ reasons }] = (await brief()).attention;
    assert.deepEqual(reasons, [{ code: 'load_spike', value: 2, knownDays: 4 }]);
    const [{ date, knownDays }] = (await coach.get('/alerts')).items;
    assert.deepEqual([date, knownDays], [TODAY, 3]);
});

test('on Free the brief has the count, the missing and pain, and no other reason', async () => {
    const { athlete, addAthlete, brief } = await newBriefSquad(server, { tier: 'free' });
    await athlete.checkIn({ mood: 1, ill: true });
    await (await addAthlete('Low')).checkIn({ mood: 1 });
    await addAthlete('Late');

    const { checkedIn, total, missing, attention, painReports } = await brief();
    assert.deepEqual([checkedIn, total, namesOf(missing), attention], [2, 3, ['Late'], null]);
    assert.deepEqual(
        painReports.map(({ id, reasons }) => [id, reasons.map(({ code }) => code)]),
        [[athlete.id, ['pain']]],
    );
});

test('a report stays for 7 days or until it is seen, and for the whole of its own day', async () => {
    const { athlete, brief, talkTo, markSeen } = await newBriefSquad(server);
    await athlete.checkIn({ kind: 'post', ...HAMSTRING });
    const listedOn = async (...days) =>
        Promise.all(days.map(async (day) => (await talkTo(inDays(day))).length));
    assert.deepEqual(await listedOn(-1, 0, 1, 6, 7), [0, 1, 1, 1, 0]);
    assert.equal((await brief()).checkedIn, 0);

    await markSeen((await brief()).unseen);
    assert.deepEqual(await listedOn(0, 1), [1, 0]);
});

test('each athlete is judged on their own today', async () => {
    server.clock.set(`${TODAY}T20:00:00Z`);
    const { athlete, addAthlete, brief } = await newBriefSquad(server);
    const east = await addAthlete('East', { timeZone: 'Pacific/Auckland' });
    await athlete.checkIn();
    await east.checkIn({ date: TODAY });
    assert.deepEqual(namesOf((await brief()).missing), ['East']);

    await east.checkIn({ date: inDays(1) });
    assert.equal((await brief()).checkedIn, 2);
});

test("yesterday's session is unlogged until the athlete logs, skips or says they rested", async () => {
    const { coach, athlete, addAthlete, brief } = await newBriefSquad(server);
    const date = inDays(-1);
    const answers = {
        Silent: () => {},
        Done: (one, assignmentId) => one.log({ date, assignmentId }),
        Skipped: (one, id) => one.write('assignments', { id, status: 'skipped' }),
        Rested: (one) => one.write('rest-days', { date }),
        Unlinked: (one) => one.log({ date }),
        'Two sessions': async (one) =>
            one.log({ date, assignmentId: await plantAssignment(server, coach, one, date) }),
    };
    for (const [name, answer] of Object.entries(answers)) {
        const one = await addAthlete(name);
        await answer(one, await plantAssignment(server, coach, one, date));
    }
    await plantAssignment(server, await server.newCoach(), athlete, date);
    await plantAssignment(server, coach, athlete, TODAY);

    assert.deepEqual(
        (await brief()).unlogged.map(({ displayName, sessions }) => [displayName, ...sessions]),
        [
            ['Silent', 'Hills'],
            ['Two sessions', 'Hills'],
        ],
    );
});

test("the brief is the team's coach's alone, and drops an athlete who left", async () => {
    const { team, athlete, brief } = await newBriefSquad(server);
    await athlete.checkIn(HAMSTRING);
    const path = `/teams/${team.id}/brief`;
    await assertRefused((await server.newCoach()).call('get', path), 'not_found');
    await assertRefused(athlete.call('get', path), 'forbidden');

    await athlete.put(`/teams/${team.id}/members/${athlete.id}`, { status: 'removed' });
    const { total, attention, unseen } = await brief();
    assert.deepEqual([total, attention, unseen], [0, [], []]);
});
