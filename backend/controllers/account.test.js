import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newFullClub } from '@plimsoll/test/support/fullClub.js';
import { readEveryTable, tracesIn } from '@plimsoll/test/support/tables.js';
import { serverForTests } from '@plimsoll/test/support/testServer.js';
import { waitUntil } from '@plimsoll/test/support/waitUntil.js';

const server = await serverForTests();

// Notices that can't be sent stay in the job queue, which is then walked like any other table.
server.pushOutbox.isDown = true;

// Nothing that a user does writes to these. They are searched all the same.
const FILLED_BY_NO_USER = [
    'graphile_worker._private_job_queues',
    'graphile_worker._private_known_crontabs',
    'public.restores',
];

const fillEveryTable = async () => {
    await server.query('truncate users, sign_in_codes, rate_limits cascade');
    const club = await newFullClub(server);
    // The worker empties this one within a second of a write, so its row is put in directly.
    const tables = await waitUntil(async () => {
        await server.query('insert into unjudged_writes (athlete_id) values ($1)', [
            club.athlete.id,
        ]);
        const read = await readEveryTable(server);
        return read['public.unjudged_writes'].length > 0 && read;
    });
    assert.deepEqual(
        Object.keys(tables).filter(
            (name) => tables[name].length === 0 && !FILLED_BY_NO_USER.includes(name),
        ),
        [],
        'An empty table proves nothing: give newFullClub a step that fills it.',
    );
    return club;
};

/** The person's traces, by the table that holds them. */
const whatIsLeftOf = async (person) => {
    const found = Object.entries(await readEveryTable(server)).map(([name, rows]) => [
        name,
        tracesIn(rows.join('\n'), person.traces()),
    ]);
    return Object.fromEntries(found.filter(([, traces]) => traces.length > 0));
};

const deleteAccountOf = async (person) => {
    const before = await whatIsLeftOf(person);
    assert.deepEqual(new Set(Object.values(before).flat()), new Set(person.traces()));
    assert.ok('graphile_worker._private_jobs' in before);
    await person.delete('/me');
    assert.equal((await person.call('get', '/me')).status, 401);
};

const dataOf = async (person) => ({ ...(await person.get('/me/data')), exportedAt: null });

test('no table holds anything of a deleted athlete, and their coach loses nothing', async () => {
    const { athlete, coach } = await fillEveryTable();
    const before = await dataOf(coach);
    await deleteAccountOf(athlete);

    assert.deepEqual(await whatIsLeftOf(athlete), {});
    // A reply speaks of the athlete, and so goes with them.
    assert.deepEqual(await dataOf(coach), { ...before, replies: [] });
});

test('of a deleted coach, only the workout that an athlete has done is left', async () => {
    const { athlete, coach, receipt } = await fillEveryTable();
    const before = await dataOf(athlete);
    await deleteAccountOf(coach);

    assert.deepEqual(await whatIsLeftOf(coach), {
        'public.assignments': [coach.says('Template'), coach.says('Drill')],
    });
    const after = await dataOf(athlete);
    for (const kept of ['checkIns', 'logs', 'journalEntries', 'timerPresets', 'restDays'])
        assert.deepEqual(after[kept], before[kept]);
    assert.deepEqual(after.results.map(({ value }) => value).sort(), [11.05, 11.2]);
    assert.deepEqual(
        after.assignments.map(({ status }) => status),
        ['done'],
    );

    await server.settle();
    assert.equal((await server.appStore.verify(receipt)).status, 'canceled');
    assert.deepEqual(await whatIsLeftOf({ traces: () => [receipt] }), {});
});
