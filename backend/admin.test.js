import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY } from '@plimsoll/core';
import { assertRefused } from '../test/support/assertRefused.js';
import { spawnBackend } from '../test/support/serverProcess.js';
import { serverForTests } from '../test/support/testServer.js';

const server = await serverForTests({ clock: Date.now });

const admin = async (...args) => {
    const { ended, output } = spawnBackend('admin.js', { DATABASE_URL: server.databaseUrl }, args);
    return { code: await ended, output: output() };
};

test('grant-plan sets a plan at once: for a year, through a date, or back to Free', async () => {
    const coach = await server.newCoach();
    assert.equal((await admin('grant-plan', coach.email.toUpperCase(), 'Pro')).code, 0);
    const { tier, currentPeriodEnd } = await coach.get('/plan');
    assert.equal(tier, 'pro');
    assert.ok(Math.abs((Date.parse(currentPeriodEnd) - Date.now()) / MS_PER_DAY - 366) < 2);

    await admin('grant-plan', coach.email, 'elite', '--until', '2090-06-30');
    assert.equal((await coach.get('/plan')).currentPeriodEnd, '2090-06-30T23:59:59.999Z');
    await admin('grant-plan', coach.email, 'free');
    assert.equal((await coach.get('/plan')).tier, 'free');
});

test('grant-plan says so when a past date or a subscription leaves the coach on another plan', async () => {
    const { email, post } = await server.newCoach();
    const ended = await admin('grant-plan', email, 'pro', '--until', '2020-12-31');
    assert.equal(ended.output, `${email} is on free.\n`);
    await post('/plan/purchases', {
        receipt: server.appStore.buy({ tier: 'elite', period: 'year' }),
    });
    assert.match((await admin('grant-plan', email, 'pro')).output, /on elite .* own subscription/);
});

test('a mistaken command says what is wrong, and changes nothing', async () => {
    const { email, get } = await server.newCoach();
    const mistakes = [
        [/Usage/],
        [/Usage/, 'grant-plan', email, 'pro', '2090-06-30'],
        [/not found/, 'grant-plan', 'nobody@example.com', 'pro'],
        [/free, pro, elite/, 'grant-plan', email, 'gold'],
        [/until: Enter a real date/, 'grant-plan', email, 'pro', '--until', '2090-02-30'],
    ];
    for (const [message, ...args] of mistakes) {
        const { code, output } = await admin(...args);
        assert.match(output, message);
        assert.equal(code, 1);
    }
    assert.equal((await get('/plan')).tier, 'free');
});

test('after restored, an older cursor is told to resync and a fresh list works', async () => {
    const athlete = await server.newAthlete();
    const log = await athlete.log();
    const { cursor } = await athlete.get('/logs');
    assert.equal((await admin('restored')).code, 0);
    await assertRefused(athlete.call('get', `/logs?cursor=${cursor}`), 'resync');
    await athlete.write('logs', log);
    const fresh = await athlete.get('/logs');
    assert.deepEqual(fresh.items, [log]);
    assert.deepEqual((await athlete.get(`/logs?cursor=${fresh.cursor}`)).items, []);
});
