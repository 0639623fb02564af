import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addDays, MS_PER_DAY } from '@plimsoll/core';
import { assertRefused } from '../../test/support/assertRefused.js';
import { atOnce } from '../../test/support/samples.js';
import { serverForTests, TODAY } from '../../test/support/testServer.js';

const server = await serverForTests();
const { appStore, clock } = server;

beforeEach(() => clock.set());

const redeem = (coach, receipt) => coach.call('post', '/plan/purchases', { receipt });

const subscribe = async () => {
    const coach = await server.newCoach();
    const receipt = appStore.buy({ tier: 'pro', period: 'month' });
    await redeem(coach, receipt);
    const { externalCustomerId } = await appStore.verify(receipt);
    return { coach, receipt, recheck: () => server.runTask('recheckPlan', { externalCustomerId }) };
};

const standingOf = async (coach) => {
    const { tier, status } = await coach.get('/plan');
    return `${tier} ${status}`;
};

const recheckAfter = async (days) => {
    clock.set(clock() + days * MS_PER_DAY);
    await server.runTask('recheckEndingPlans');
    await server.settle();
};

test('a purchase sets the tier, its limits and its renewal date, and a change of tier follows', async () => {
    const { coach, receipt } = await subscribe();
    const { tier, period, currentPeriodEnd, limits } = await coach.get('/plan');
    assert.deepEqual(
        [tier, period, currentPeriodEnd.slice(0, 10), limits.teams],
        ['pro', 'month', addDays(TODAY, 30), 5],
    );
    appStore.buy({ tier: 'elite', period: 'year', receipt });
    assert.equal((await redeem(coach, receipt)).body.tier, 'elite');
});

test('an unknown receipt and a store that is down change nothing', async (t) => {
    const { coach, receipt, recheck } = await subscribe();
    await assertRefused(redeem(coach, 'made-up'), 'invalid', 'receipt');
    t.mock.method(appStore, 'verify', () => Promise.reject(new Error('The store is down.')));
    await assertRefused(redeem(coach, receipt), 'unavailable');
    await assert.rejects(recheck());
    assert.equal(await standingOf(coach), 'pro active');
});

test('one receipt serves one account, even when several race for it', async () => {
    const coaches = await atOnce(4, () => server.newCoach());
    const receipt = appStore.buy({ tier: 'pro', period: 'year' });
    const answers = await atOnce(4, (index) => redeem(coaches[index], receipt));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400, 400, 400]);
});

for (const [event, onTheLastDay, afterwards] of [
    ['renewed', 'pro active', 'pro active'],
    ['past_due', 'pro past_due', 'free expired'],
    ['canceled', 'pro canceled', 'free expired'],
    ['expired', 'free expired', 'free expired'],
]) {
    test(`with no visit to the app, a plan that is ${event} is ${onTheLastDay} and then ${afterwards}`, async () => {
        const { coach, receipt } = await subscribe();
        appStore.happen(receipt, event);
        await recheckAfter(29.5);
        assert.equal(await standingOf(coach), onTheLastDay);
        clock.set(clock() + MS_PER_DAY);
        assert.equal(await standingOf(coach), afterwards);
    });
}

test('a late payment brings a lapsed plan back', async () => {
    const { coach, receipt } = await subscribe();
    appStore.happen(receipt, 'past_due');
    await recheckAfter(32);
    await assertRefused(coach.call('get', '/alerts'), 'plan_required');
    appStore.happen(receipt, 'renewed');
    await recheckAfter(1);
    assert.equal(await standingOf(coach), 'pro active');
});

const UPGRADES = {
    granted: (coach) => server.setTier(coach, 'elite'),
    bought: (coach) => redeem(coach, appStore.buy({ tier: 'elite', period: 'year' })),
    changed: (coach, receipt) =>
        redeem(coach, appStore.buy({ tier: 'elite', period: 'year', receipt })),
};

for (const [how, upgrade] of Object.entries(UPGRADES)) {
    test(`an old purchase that has run out doesn't end a plan ${how} since`, async () => {
        const { coach, receipt, recheck } = await subscribe();
        appStore.happen(receipt, 'expired');
        await upgrade(coach, receipt);
        await redeem(coach, receipt);
        await recheck();
        assert.equal(await standingOf(coach), 'elite active');
    });

    test(`a slow check with the store doesn't undo a plan ${how} meanwhile`, async (t) => {
        const { coach, receipt, recheck } = await subscribe();
        const stale = await appStore.verify(receipt);
        t.mock.method(appStore, 'verify', () => upgrade(coach, receipt).then(() => stale), {
            times: 1,
        });
        await recheck();
        assert.equal(await standingOf(coach), 'elite active');
    });
}

test('deleting the account cancels every subscription, also under a granted plan', async () => {
    const { coach, receipt } = await subscribe();
    const second = appStore.buy({ tier: 'pro', period: 'year' });
    await redeem(coach, second);
    await server.setTier(coach, 'elite');
    await coach.delete('/me');
    await server.settle();
    for (const each of [receipt, second])
        assert.equal((await appStore.verify(each)).status, 'canceled');
});

test('with two subscriptions the better one counts, and the other takes over when it ends', async () => {
    const coach = await server.newCoach();
    await redeem(coach, appStore.buy({ tier: 'elite', period: 'month' }));
    await redeem(coach, appStore.buy({ tier: 'pro', period: 'year' }));
    const team = await coach.createTeam();
    assert.equal(await standingOf(coach), 'elite active');
    await coach.get(`/teams/${team.id}/analytics`);

    clock.set(clock() + 31 * MS_PER_DAY);
    assert.equal(await standingOf(coach), 'pro active');
    await assertRefused(coach.call('get', `/teams/${team.id}/analytics`), 'plan_required');
    await coach.createTeam();
});

test('a coach with two subscriptions gets each alert once', async () => {
    const { coach } = await subscribe();
    await redeem(coach, appStore.buy({ tier: 'elite', period: 'month' }));
    const athlete = await server.newAthlete({ team: await coach.createTeam() });
    await athlete.log({ date: addDays(TODAY, -25) });
    await athlete.log();
    await server.settle();
    assert.equal((await coach.get('/alerts')).items.length, 1);
    assert.equal(server.smtp.received.filter(({ to }) => to === coach.email).length, 1);
});

test("a renewal doesn't end a better plan that was granted", async () => {
    const { coach, receipt } = await subscribe();
    await server.setTier(coach, 'elite');
    appStore.happen(receipt, 'renewed');
    assert.equal((await redeem(coach, receipt)).body.tier, 'elite');
});

test("a second subscription doesn't free the first for another account", async () => {
    const { coach, receipt } = await subscribe();
    await redeem(coach, appStore.buy({ tier: 'pro', period: 'year' }));
    await assertRefused(redeem(await server.newCoach(), receipt), 'invalid', 'receipt');
});
