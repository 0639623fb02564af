// Every test server checks its own log when it stops. These show that the check can fail.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newFullClub } from '../support/fullClub.js';
import { personWith } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';
import { startWatchedProcess } from '../support/watchedProcess.js';

test('a test server fails at its stop if it logged a token, a code, a note or journal text', async () => {
    const server = await startTestServer();
    const { athlete, coach, team, receipt } = await newFullClub(server);
    const secrets = [
        athlete.token,
        athlete.email,
        server.smtp.received[0].subject.split(' ')[0],
        team.inviteCode,
        receipt,
        coach.says('Reply'),
        ...['Note', 'Secret', 'Tag'].map(athlete.says),
    ];
    for (const secret of secrets) server.context.log.debug({ seen: [`Got "${secret}".`] });

    const { message } = await server.stop().then(assert.fail, (error) => error);
    const bare = (text) => text.replace(/[\W_]/g, '');
    assert.deepEqual(message.split(': ')[1].split(', ').map(bare).sort(), secrets.map(bare).sort());
});

test('a test server fails at its stop if it answered 500', async () => {
    const server = await startTestServer();
    const athlete = await server.newAthlete();
    await server.query('drop table journal_entries');
    await athlete.call('get', '/journal-entries');

    await assert.rejects(server.stop(), /Answered 500.*journal-entries/s);
});

test('a server process fails at its stop if it printed a note', async (context) => {
    const server = await startTestServer({ clock: Date.now });
    context.after(server.stop);
    const athlete = await server.newAthlete();
    const { url, stop } = await startWatchedProcess(server);
    // The word with which every server logs its start.
    await personWith({ url, clock: Date.now }, athlete.token, athlete).checkIn({
        notes: 'listening',
    });

    await assert.rejects(stop(), /log holds: listening$/);
});
