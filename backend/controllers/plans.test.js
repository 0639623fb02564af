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
    return { coach, receipt };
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
    const { coach, receipt } = await subscribe();
    await assertRefused(redeem(coach, 'made-up'), 'invalid', 'receipt');
    t.mock.method(appStore, 'verify', () => Promise.reject(new Error('The store is down.')));
    await assertRefused(redeem(coach, receipt), 'unavailable');
    await assert.rejects(server.runTask('recheckPlan', { userId: coach.id }));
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
};

for (const [how, upgrade] of Object.entries(UPGRADES)) {
    test(`an old purchase that has run out doesn't end a plan ${how} since`, async () => {
        const { coach, receipt } = await subscribe();
        appStore.happen(receipt, 'expired');
        await upgrade(coach);
        await redeem(coach, receipt);
        await server.runTask('recheckPlan', { userId: coach.id });
        assert.equal(await standingOf(coach), 'elite active');
    });

    test(`a slow check with the store doesn't undo a plan ${how} meanwhile`, async (t) => {
        const { coach, receipt } = await subscribe();
        const stale = await appStore.verify(receipt);
        t.mock.method(appStore, 'verify', () => upgrade(coach).then(() => stale), { times: 1 });
        await server.runTask('recheckPlan', { userId: coach.id });
        assert.equal(await standingOf(coach), 'elite active');
    });
}

test('deleting the account cancels its subscription, also under a granted plan', async () => {
    const { coach, receipt } = await subscribe();
    await server.setTier(coach, 'elite');
    await coach.delete('/me');
    await server.settle();
    assert.equal((await appStore.verify(receipt)).status, 'canceled');
});
