import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { sendRequest } from '../../test/support/apiClient.js';
import { assertRefused } from '../../test/support/assertRefused.js';
import { atOnce } from '../../test/support/samples.js';
import { serverForTests } from '../../test/support/testServer.js';
import { startWatchedProcess } from '../../test/support/watchedProcess.js';

const server = await serverForTests();
const { nobody, clock } = server;

beforeEach(() => server.query('delete from rate_limits'));

const askFor = (address) => nobody.call('post', '/auth/code', address);
const redeem = (request) => nobody.call('post', '/auth/sign-in', request);
const successes = (answers) => answers.filter(({ status }) => status === 200).length;
const mistyped = (request) => ({
    ...request,
    code: request.code === '000000' ? '000001' : '000000',
});

const newRequest = async (email = `${randomUUID()}@example.com`) => ({
    ...(await askFor({ email })).body,
    code: server.smtp.lastCodeFor(email.trim().toLowerCase()),
});

test('a code works once, even when its uses race', async () => {
    const request = await newRequest();
    assert.equal(successes(await atOnce(4, () => redeem(request))), 1);
    assert.match(
        (await assertRefused(redeem(request), 'invalid', 'code')).message,
        /Ask for a new one/,
    );
});

test('a code has five tries', async () => {
    for (const [wrongTries, status] of [
        [4, 200],
        [5, 400],
    ]) {
        const request = await newRequest();
        assert.equal(successes(await atOnce(wrongTries, () => redeem(mistyped(request)))), 0);
        assert.equal((await redeem(request)).status, status);
    }
});

test('a code lasts ten minutes', async () => {
    const [early, late] = [await newRequest(), await newRequest()];
    clock.set(clock() + 9 * 60_000);
    assert.equal((await redeem(early)).status, 200);
    clock.set(clock() + 60_000);
    await assertRefused(redeem(late), 'invalid', 'code');
});

test('a code is bound to its request, and a later request leaves it working', async () => {
    const first = await newRequest('twice@example.com');
    let second = first;
    while (second.code === first.code) second = await newRequest('twice@example.com');
    await assertRefused(redeem({ ...second, code: first.code }), 'invalid', 'code');
    assert.equal((await redeem(first)).status, 200);
});

test("an address is one account in any case, and asking doesn't reveal that it exists", async () => {
    const { id, email } = await server.newAthlete();
    const [known, unknown] = [await newRequest(` ${email.toUpperCase()} `), await newRequest()];
    assert.deepEqual(Object.keys(known), Object.keys(unknown));
    assert.deepEqual((await redeem(mistyped(known))).body, (await redeem(mistyped(unknown))).body);
    assert.equal((await redeem(known)).body.user.id, id);
});

test('racing first sign-ins open one account', async () => {
    const requests = [await newRequest('new@example.com'), await newRequest('new@example.com')];
    const [one, other] = await Promise.all(requests.map(redeem));
    assert.equal(one.body.user.id, other.body.user.id);
});

test('an address gets ten codes an hour', async () => {
    assert.equal(successes(await atOnce(12, () => askFor({ email: 'eager@example.com' }))), 10);
    await assertRefused(askFor({ email: 'EAGER@example.com' }), 'slow_down');
    await server.query('update rate_limits set expire = expire - 3600000');
    assert.equal((await askFor({ email: 'eager@example.com' })).status, 200);
});

test('a network gets a thousand', async () => {
    await newRequest();
    await server.query("update rate_limits set points = 999 where key like 'network:%'");
    assert.equal((await askFor({ email: 'last@example.com' })).status, 200);
    await assertRefused(askFor({ email: 'late@example.com' }), 'slow_down');
});

test("behind a proxy, every address of one network shares that network's thousand", async (t) => {
    const { url, stop } = await startWatchedProcess(server, { PROXY_HOPS: '1' });
    t.after(stop);
    const askFrom = async (address) => {
        const body = { email: `${randomUUID()}@example.com` };
        const headers = { 'x-forwarded-for': address };
        const request = { method: 'post', path: '/v1/auth/code', body, headers };
        return (await sendRequest(url, null, request)).status;
    };
    for (const [first, neighbour, stranger] of [
        ['2001:db8:1:100::1', '2001:DB8:1:1ff:a:b:c:d', '2001:db8:1:200::1'],
        ['192.0.2.1', '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
        ['192.0.2.1:50001', '192.0.2.1:50002', '192.0.2.3'],
    ]) {
        await server.query('delete from rate_limits');
        await askFrom(first);
        await server.query("update rate_limits set points = 1000 where key like 'network:%'");
        assert.deepEqual([await askFrom(neighbour), await askFrom(stranger)], [429, 200], first);
    }
});

test('a phone number gets its code by text, also after an outage that it kept asking through', async () => {
    const phone = '+44 7700 900123';
    server.smsOutbox.isDown = true;
    for (let tries = 0; tries < 11; tries += 1)
        await assertRefused(askFor({ phone }), 'unavailable');
    server.smsOutbox.isDown = false;
    const { body } = await askFor({ phone });
    const [{ to, text }] = server.smsOutbox.sent;
    const { user } = (await redeem({ ...body, code: text.match(/\d{6}/)[0] })).body;
    assert.deepEqual([to, user.phone, user.email], ['+447700900123', '+447700900123', null]);
});

test('a token has 256 bits, and neither it nor a code is stored as it is', async () => {
    const request = await newRequest();
    const [row] = await server.query('select * from sign_in_codes where id = $1', [
        request.requestId,
    ]);
    assert.ok(!Object.values(row).includes(request.code));
    const { token } = (await redeem(request)).body;
    assert.equal(Buffer.from(token, 'base64url').length, 32);
    assert.ok(!JSON.stringify(await server.query('select * from sessions')).includes(token));
});
