import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { request } from 'node:http';
import { TEST_LOGINS } from '@plimsoll/dev/demo/logins.js';
import { createScratchDatabase } from '@plimsoll/dev/postgres.js';
import { createAppStore } from '@plimsoll/dev/server/appStore.js';
import { apiClient } from '../test/support/apiClient.js';
import { assertRefused } from '../test/support/assertRefused.js';
import { personWith } from '../test/support/people.js';
import { atOnce, journalBodyOf } from '../test/support/samples.js';
import { settingsFor, spawnBackend } from '../test/support/serverProcess.js';
import { startSmtpServer } from '../test/support/smtpServer.js';
import { waitUntil } from '../test/support/waitUntil.js';
import { startWatchedProcess } from '../test/support/watchedProcess.js';

const [database, smtp] = await Promise.all([createScratchDatabase(), startSmtpServer()]);
const host = { databaseUrl: database.url, smtp };
const settings = settingsFor(host);
const [server, twin] = await atOnce(2, () => startWatchedProcess(host));
const nobody = apiClient(server.url);

after(() =>
    Promise.all([server.stop(), twin.stop()]).finally(() =>
        Promise.all([database.drop(), smtp.close()]),
    ),
);

const signIn = async (email = `${randomUUID()}@example.com`) => {
    const { requestId } = await nobody.post('/auth/code', { email });
    const code = smtp.lastCodeFor(email);
    const { token, user } = await nobody.post('/auth/sign-in', { requestId, code });
    await apiClient(server.url, token).put('/me', { roles: ['coach'] });
    return { ...personWith({ url: server.url, clock: Date.now }, token, user), code };
};

const failedStart = async (given) => {
    const { ended, output } = spawnBackend('server.js', given);
    assert.equal(await ended, 1);
    return output();
};

test('two processes that migrate one empty database together are both healthy', async () => {
    for (const { url } of [server, twin]) assert.equal((await fetch(`${url}/health`)).status, 200);
});

test('the server refuses to start without a setting, and says which', async () => {
    assert.match(
        await failedStart({}),
        /^DATABASE_URL is missing.*\nSMTP_URL is missing.*\nMAIL_FROM is missing.*\n$/,
    );
});

test("a database that isn't there, an unreadable address and a taken port are each named", async () => {
    const absent = database.url.replace('plimsoll_scratch', 'plimsoll_absent');
    assert.match(await failedStart({ ...settings, DATABASE_URL: absent }), /^DATABASE_URL .*\n$/);
    assert.match(
        await failedStart({ ...settings, DATABASE_URL: 'postgres://127.0.0.1:port/plimsoll' }),
        /^DATABASE_URL .*\n$/,
    );
    assert.match(
        await failedStart({ ...settings, PORT: new URL(server.url).port }),
        /PORT \d+: EADDRINUSE/,
    );
});

test("a database that can't be set up is named, with PostgreSQL's reason", async () => {
    const readOnly = new URL(database.url);
    readOnly.searchParams.set('options', '--default_transaction_read_only=on');
    assert.match(
        await failedStart({ ...settings, DATABASE_URL: readOnly.href }),
        /^DATABASE_URL .* read-only transaction\n$/,
    );
});

test("a database that can't hold every character is refused", async (context) => {
    const latin = await createScratchDatabase();
    await latin.drop();
    const options = ['--template=template0', '--locale=C', '--encoding=LATIN1'];
    const name = new URL(latin.url).pathname.slice(1);
    execFileSync('createdb', [`--maintenance-db=${database.url}`, ...options, name]);
    context.after(latin.drop);
    assert.match(await failedStart({ ...settings, DATABASE_URL: latin.url }), /must be UTF8/);
});

test('the production server refuses the dev receipt and the test logins', async () => {
    const coach = await signIn();
    const receipt = createAppStore(Date.now).buy({ tier: 'elite', period: 'year' });
    await assertRefused(coach.call('post', '/plan/purchases', { receipt }), 'unavailable');
    const { tier, takesPurchases } = await coach.get('/plan');
    assert.deepEqual([tier, takesPurchases], ['free', false]);
    const login = await fetch(`${server.url}/dev/test-login`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(TEST_LOGINS[0]),
    });
    assert.equal(login.status, 404);
});

test('with only SMTP set up, email is the one way in', async () => {
    assert.deepEqual(await nobody.get('/auth/methods'), { email: true, sms: false, platforms: [] });
    await assertRefused(
        nobody.call('post', '/auth/code', { phone: '+447700900123' }),
        'unavailable',
    );
    await assertRefused(
        nobody.call('post', '/auth/sign-in', { platform: 'apple', idToken: 'a.b.c' }),
        'unavailable',
    );
});

test('the log names routes, and holds no token, code, address, note or journal text', async () => {
    const user = await signIn();
    const { inviteCode } = await user.createTeam();
    await user.checkIn({ notes: 'Confidential' });
    await user.write('journal-entries', {
        date: user.today(),
        body: journalBodyOf('Confidential'),
        tags: [],
    });
    await user.get(`/invites/${inviteCode}`);
    await waitUntil(() => server.output().includes('/v1/invites/:code'));
    const log = server.output().replace(/"(time|pid)":\d+/g, '');
    assert.deepEqual(
        [user.token, user.code, user.email, inviteCode, 'Confidential'].filter((secret) =>
            log.includes(secret),
        ),
        [],
    );
});

test('on SIGTERM a request under way is answered, and the process ends cleanly', async () => {
    const { token } = await signIn();
    const headers = {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
    };
    const underWay = request(`${twin.url}/v1/me`, { method: 'PUT', headers });
    await once(underWay, 'continue');
    const ended = twin.stop();
    await waitUntil(() => twin.output().includes('stopping'));
    const [response] = await once(underWay.end('{"sport":"Judo"}'), 'response');
    assert.equal(response.resume().statusCode, 200);
    assert.equal(await ended, 0);
});
