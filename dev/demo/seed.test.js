import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '@plimsoll/test/support/testServer.js';
import { TEST_LOGINS } from './logins.js';
import { refreshDemoClub } from './seed.js';

const server = await serverForTests();

const names = async () =>
    (await server.query('select display_name from users')).map((row) => row.display_name);

test('the demo club is seeded only where nobody else has an account', async () => {
    const stranger = await server.newAthlete({ displayName: 'A real user' });
    assert.match(await refreshDemoClub(server, 'UTC'), /no demo club/);
    assert.deepEqual(await names(), ['A real user']);

    await stranger.delete('/me');
    await refreshDemoClub(server, 'UTC');
    const seeded = await names();
    assert.deepEqual(
        TEST_LOGINS.map(({ name }) => name).filter((name) => !seeded.includes(name)),
        ['Newcomer'],
    );
    await server.settle();
    const raised = await server.query('select distinct type from alerts order by type');
    assert.deepEqual(
        raised.map(({ type }) => type),
        ['overtraining', 'undertraining', 'wellness_decline'],
    );
});
