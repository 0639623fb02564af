import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appForTests } from '../support/browserTests.js';

const { server, open } = await appForTests();

const teamNamesOf = async (coach) => (await coach.get('/teams')).items.map(({ name }) => name);

const tierOf = async (coach) => (await coach.get('/plan')).tier;

const openPlans = async (coach, controls) => {
    const phone = await open(coach, { controls });
    await phone.tap(/^Free · /);
    return phone;
};

const playStoreEvent = (phone, name) =>
    phone.page.evaluate((event) => window.standIns.storefront.happen(event), name);

test('acceptance check 5: a free coach who wants a second team gets the upgrade sheet, and no team', async () => {
    const coach = await server.newCoach();
    await coach.createTeam('Seniors');
    const phone = await open(coach);
    await phone.see('Free · 1 of 1 team · 0 of 8 athletes');
    await phone.tap('New team');
    await phone.sheet.see('The Free plan has room for 1 team.');
    await phone.sheet.tap('Compare plans');
    await phone.sheet.see('Templates: Free 5, Pro 100, Elite No limit');
    // A feature without words would show its key.
    assert.equal(await phone.text(/plans\.features/).count(), 0);
    await phone.sheet.tap('Close');
    assert.deepEqual(await teamNamesOf(coach), ['Seniors']);
});

test('a form in a sheet outlasts a refusal, a failed and a cancelled purchase, and the upgrade', async () => {
    const coach = await server.newCoach({ tier: 'pro' });
    await coach.createTeam('Seniors');
    const phone = await open(coach, { controls: { purchaseOutcome: 'fail' } });
    await phone.see(/^Pro · /);
    await phone.tap('New team');
    await phone.fill('Team name', 'Juniors');
    await server.setTier(coach, 'free');
    await phone.tap('Create team');
    await phone.sheet.see('The Free plan has room for 1 team.');

    await phone.sheet.tap('Upgrade to Pro');
    await phone.see("The purchase didn't go through. Your plan hasn't changed.");
    await phone.setControls({ purchaseOutcome: 'cancel' });
    await phone.sheet.tap('Upgrade to Pro');
    await phone.see("Purchase cancelled. Your plan hasn't changed.");
    assert.deepEqual([await tierOf(coach), await teamNamesOf(coach)], ['free', ['Seniors']]);

    await phone.setControls({ purchaseOutcome: 'succeed' });
    await phone.sheet.tap('Upgrade to Pro');
    await phone.seeNo('Room for more teams');
    await phone.sheet.tap('Create team');
    await phone.see('Pro · 2 of 5 teams · 0 of 60 athletes');
    assert.deepEqual(await teamNamesOf(coach), ['Seniors', 'Juniors']);
});

test('a bought plan renews, falls past due, is cancelled, and expires leaving a team read-only', async () => {
    const coach = await server.newCoach();
    const phone = await openPlans(coach);
    await phone.tap('Yearly');
    await phone.tap(/^Elite · €399.00 a year/);
    await phone.tap('Upgrade to Elite');
    await phone.see('Billed yearly. Renews on 12 Jan 2028.');
    await phone.tap(/^Pro · €149.00 a year/);
    await phone.tap('Switch to Pro');
    await phone.sheet.tap('Switch plan');
    await phone.see('Teams: 0 of 5');
    await coach.createTeam('Seniors');
    await coach.createTeam('Juniors');

    await playStoreEvent(phone, 'renewed');
    await phone.see('Billed yearly. Renews on 11 Jan 2029.');
    await playStoreEvent(phone, 'past_due');
    await phone.within('Your plan').see(/^Your last payment failed.* keep Pro after 11 Jan 2029/);
    await playStoreEvent(phone, 'canceled');
    await phone.see("It won't renew. You keep Pro until 11 Jan 2029.");
    assert.equal(await tierOf(coach), 'pro');
    await playStoreEvent(phone, 'expired');
    await phone.see('Your paid plan has ended. Nothing was erased.');

    await phone.tap('Back');
    await phone.see('Read-only on Free: 1 team.');
    await phone.tap(/^Juniors Read-only/);
    await phone.see(/^This team is above your plan's limit/);
    assert.equal(await phone.control('Rename team').count(), 0);
    await phone.tap('Upgrade');
    await phone.sheet.tap('Upgrade to Pro');
    await phone.see('Rename team');
});

test('a paid screen says what it offers, and opens once a purchase is restored from its sheet', async () => {
    const coach = await server.newCoach();
    await server.newAthlete({ team: await coach.createTeam() });
    const phone = await open(coach);
    await phone.openTab('Squad');
    await phone.tap('Matrix');
    await phone.sheet.see('This needs the Pro plan.');
    await phone.sheet.tap('Restore purchase');
    await phone.see('The store has no purchase to restore.');
    await phone.sheet.tap('Close');
    await phone.see('Seven days of readiness for every athlete');

    await phone.setControls({ receipt: server.appStore.buy({ tier: 'pro', period: 'month' }) });
    await phone.tap('Unlock with Pro');
    await phone.sheet.tap('Restore purchase');
    await phone.tap(/^Ingrid Dahl/);
    assert.equal(await tierOf(coach), 'pro');
});

test('a paid receipt that the server missed is sent again, even after a restart', async () => {
    const coach = await server.newCoach();
    const phone = await openPlans(coach);
    await phone.page.route('**/v1/plan/purchases', (route) => route.abort());
    await phone.tap('Upgrade to Pro');
    await phone.see(/^We couldn't confirm your purchase yet/);
    assert.equal(await tierOf(coach), 'free');

    await phone.page.unrouteAll();
    await phone.restart();
    await phone.see('Pro · 0 of 5 teams · 0 of 60 athletes');
});

test('without a store, Plans compares tiers and writes to the operator, whose grant shows', async () => {
    const coach = await server.newCoach({ displayName: 'Smith & Jones' });
    const phone = await openPlans(coach, { without: ['createBilling'] });
    await phone.see('Advanced analytics: Free not included, Pro not included, Elite included');
    assert.equal(await phone.text(/€|Upgrade to|Restore|Monthly/).count(), 0);

    await phone.page.evaluate(() => {
        window.open = (url) => (window.openedUrl = url);
    });
    await phone.tap('Ask for Pro');
    const mail = new URL(await phone.page.evaluate(() => window.openedUrl));
    assert.equal(mail.pathname, 'operator@plimsoll.example');
    assert.equal(mail.searchParams.get('subject'), 'Plimsoll Pro for Smith & Jones');
    assert.ok(mail.searchParams.get('body').includes(coach.email));

    await server.setTier(coach, 'pro');
    await phone.bringToFront();
    await phone.see('Runs until 12 Jan 2028.');
});
