import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '@plimsoll/test/support/assertRefused.js';
import { importFile, liveRecords, sessionsFile } from '@plimsoll/test/support/spreadsheets.js';
import { serverForTests } from '@plimsoll/test/support/testServer.js';
import { newSquad } from '@plimsoll/test/support/training.js';
import { waitUntil } from '@plimsoll/test/support/waitUntil.js';
import { updateMembership } from '../../models/memberships.js';
import { lockUsers } from '../../models/users.js';

const server = await serverForTests();

const fileFor = (...people) =>
    sessionsFile(...people.map(({ displayName }) => `${displayName},2027-01-04,60,5`));

const assertBothRefuse = async (person, body, code) => {
    await assertRefused(person.call('post', '/imports/preview', body), code);
    await assertRefused(person.call('put', `/imports/${randomUUID()}`, body), code);
};

test("a team's file is only its own coach's to import", async () => {
    const { team, athlete } = await newSquad(server);
    const body = { text: fileFor(athlete), teamId: team.id };

    await assertBothRefuse(server.nobody, body, 'signed_out');
    await assertBothRefuse(athlete, body, 'forbidden');
    await assertBothRefuse(await server.newCoach(), body, 'not_found');
});

test('after a downgrade, read-only teams and members take no rows', async () => {
    const { coach, team, athlete } = await newSquad(server);
    const second = await coach.createTeam();
    await athlete.join(second);
    let ninth;
    for (const letter of 'BCDEFGHI')
        ninth = await server.newAthlete({ team, displayName: `Runner ${letter}` });
    await server.setTier(coach, 'free');
    const text = fileFor(athlete, ninth);

    await assertBothRefuse(coach, { text, teamId: second.id }, 'plan_limit');
    await assertBothRefuse(coach, { text: fileFor(ninth), teamId: team.id }, 'plan_limit');
    assert.deepEqual((await coach.post('/imports/preview', { text, teamId: team.id })).skipped, [
        { line: 3, reason: 'Runner I is read-only. The Free plan has room for 8 athletes.' },
    ]);
    assert.deepEqual((await importFile(coach, text, { team })).counts, {
        added: 1,
        kept: 0,
        skipped: 1,
    });
    assert.deepEqual(await liveRecords(ninth, 'logs'), []);
});

test('an athlete who leaves while the file is read gets none of it', async () => {
    const { coach, team, athlete } = await newSquad(server);
    let answer;
    await server.context.transaction(async (db) => {
        await lockUsers(db, [athlete.id]);
        answer = coach.call('put', `/imports/${randomUUID()}`, {
            text: fileFor(athlete),
            teamId: team.id,
        });
        await waitUntil(async () => {
            const blocked = await server.query(
                "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
            );
            return blocked.length > 0;
        });
        await updateMembership(
            db,
            { teamId: team.id, athleteId: athlete.id },
            { status: 'removed' },
        );
    });

    assert.match((await assertRefused(answer, 'invalid')).message, /team changed/);
    assert.deepEqual(await liveRecords(athlete, 'logs'), []);
});
