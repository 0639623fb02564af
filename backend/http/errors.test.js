import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { assertRefused } from '../../test/support/assertRefused.js';
import { serverForTests } from '../../test/support/testServer.js';
import { newSquad } from '../../test/support/training.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = await serverForTests();
const athlete = await server.newAthlete();
const health = async () => (await fetch(`${server.url}/health`)).status;

const putText = async (body) => {
    const headers = {
        authorization: `Bearer ${athlete.token}`,
        'content-type': 'application/json',
    };
    const response = await fetch(`${server.url}/v1/me`, { method: 'PUT', headers, body });
    return { status: response.status, body: await response.json() };
};

test("a body or an address that can't be read is 400", async () => {
    for (const body of ['{"sport": Confidential', '[]', 'null'])
        await assertRefused(putText(body), 'invalid');
    await assertRefused(athlete.call('get', '/invites/%E0%A4%A'), 'invalid');
    assert.doesNotMatch(server.log.text(), /Confidential/);
});

test('an empty parameter counts as left out', async () => {
    const { coach, team } = await newSquad(server);
    const path = `/teams/${team.id}/export?kind=`;
    assert.deepEqual(await athlete.get('/today?date='), await athlete.get('/today'));
    assert.equal(await coach.get(`${path}load&from=&to=`), await coach.get(`${path}load`));
    await assertRefused(coach.call('get', path), 'invalid', 'kind');
});

test('a body over 1 MB is 413, and the answer names the limit', async () => {
    const { message } = await assertRefused(putText(`{}${' '.repeat(2 ** 20)}`), 'too_large');
    assert.match(message, /1 MB/);
});

test("answers carry the server's time, and are never cached", async () => {
    const { headers } = await athlete.call('get', '/me');
    assert.match(headers.get('date'), /12 Jan 2027/);
    assert.equal(headers.get('cache-control'), 'no-store');
});

test("a failed query is logged by its code, without the user's text", async () => {
    await server.query('alter table check_ins add constraint no_notes check (notes is null)');
    await assert.rejects(
        athlete.checkIn({ notes: 'Confidential\n    at Confidential' }),
        /answered 500/,
    );
    assert.equal(server.log.takeCrashes()[0].failure.cause.constraint, 'no_notes');
    assert.doesNotMatch(server.log.text(), /Confidential/);
});

test('while the database is away calls are 503, never 401, and afterwards jobs run again', async (t) => {
    const squad = await newSquad(server);
    const url = new URL(server.databaseUrl);
    const name = url.pathname.slice(1);
    const operator = new pg.Client(Object.assign(url, { pathname: '/postgres' }).href);
    await operator.connect();
    t.after(() => operator.end());

    await operator.query(`alter database ${name} allow_connections false`);
    await operator.query(
        'select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
    );
    assert.equal(await health(), 503);
    await assertRefused(athlete.call('get', '/me'), 'unavailable');
    await assertRefused(
        server.nobody.call('post', '/auth/code', { email: athlete.email }),
        'unavailable',
    );

    await operator.query(`alter database ${name} allow_connections true`);
    assert.equal(await health(), 200);
    await squad.athlete.checkIn({ ill: true });
    await waitUntil(() => server.pushOutbox.sent.length === 1);
});
