import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '@plimsoll/test/support/assertRefused.js';
import {
    importFile,
    liveRecords,
    sessionsFile,
    wellnessFile,
} from '@plimsoll/test/support/spreadsheets.js';
import { serverForTests, TODAY } from '@plimsoll/test/support/testServer.js';
import { newSquad } from '@plimsoll/test/support/training.js';

const server = await serverForTests();

const sessionsOn = (...days) =>
    sessionsFile(...days.map((day) => `Ingrid Dahl,2027-01-0${day},60,5`));
const MORNING = wellnessFile(`Ingrid Dahl,${TODAY},2,2,2,2`);

test("an undo removes only that import's records that nobody has edited", async () => {
    const { coach, team, athlete } = await newSquad(server);
    await athlete.log({ date: '2027-01-01' });
    await importFile(coach, sessionsOn(2), { team });
    const { id, undo } = await importFile(coach, sessionsOn(1, 2, 3, 4), {
        team,
        fileName: 'a.csv',
    });
    await athlete.log({ id: (await liveRecords(athlete, 'logs'))[2].id, date: '2027-01-03' });

    await assertRefused(athlete.call('delete', `/imports/${id}`), 'not_found');
    assert.deepEqual([await undo(), await undo()], [1, 1]);
    assert.deepEqual(
        (await liveRecords(athlete, 'logs')).map(({ date }) => date.at(-1)),
        ['1', '2', '3'],
    );
    assert.deepEqual(
        (await coach.get('/imports')).items.map((one) => [one.fileName, one.removed, one.canUndo]),
        [
            ['a.csv', 1, false],
            [null, null, true],
        ],
    );
});

test("a phone's cursor brings the import, its undo, and the same file imported again", async () => {
    const { coach, team, athlete } = await newSquad(server);
    let { cursor } = await athlete.get('/check-ins');
    const news = async () => {
        const page = await athlete.get(`/check-ins?cursor=${cursor}`);
        cursor = page.cursor;
        return page.items.map(({ deleted, importId }) => deleted ?? importId);
    };

    const first = await importFile(coach, MORNING, { team });
    assert.deepEqual(await news(), [first.id]);
    await first.undo();
    assert.deepEqual(await news(), [true]);
    const second = await importFile(coach, MORNING, { team });
    assert.deepEqual(await news(), [second.id]);
    await first.undo();
    assert.deepEqual(await news(), []);
    assert.equal(await second.undo(), 1);
});

test("a coach's reply goes with the check-in that an undo removes", async () => {
    const { coach, team, athlete } = await newSquad(server);
    const { undo } = await importFile(coach, MORNING, { team });
    await athlete.checkIn({ kind: 'pre' });
    for (const { id, kind } of await liveRecords(athlete, 'check-ins'))
        await coach.put(`/athletes/${athlete.id}/responses/${id}`, { reply: kind });
    await undo();

    assert.deepEqual(
        await server.query('select reply from responses where athlete_id = $1', [athlete.id]),
        [{ reply: 'pre' }],
    );
});

test('the right to undo ends with the coaching, and joining again does not bring it back', async () => {
    const { coach, team, athlete } = await newSquad(server);
    await server.newAthlete({ team, displayName: 'Tom Berg' });
    const both = await importFile(coach, `${sessionsOn(1)}\nTom Berg,2027-01-01,60,5`, { team });
    await importFile(coach, sessionsOn(2), { team });
    await athlete.put(`/teams/${team.id}/members/${athlete.id}`, { status: 'removed' });
    await athlete.join(team);

    assert.deepEqual(
        (await coach.get('/imports')).items.map(({ canUndo }) => canUndo),
        [false, true],
    );
    assert.equal(await both.undo(), 1);
    assert.equal((await liveRecords(athlete, 'logs')).length, 2);
});

test("it lasts while the athlete is on another of the coach's teams", async () => {
    const { coach, team, athlete } = await newSquad(server);
    const { undo } = await importFile(coach, sessionsOn(1), { team });
    await athlete.join(await coach.createTeam());
    await coach.delete(`/teams/${team.id}`);

    assert.equal(await undo(), 1);
});

test('an athlete sees who imported, and keeps the records when that account is deleted', async () => {
    const { coach, team, athlete } = await newSquad(server);
    const teammate = await server.newAthlete({ team, displayName: 'Tom Berg' });
    const { id } = await importFile(coach, sessionsOn(1), { team });
    const importers = async (person) =>
        (await person.get('/importers')).items.map((one) => [one.importId, one.displayName]);

    assert.deepEqual(await importers(athlete), [[id, 'Marit Solheim']]);
    assert.deepEqual(await importers(teammate), []);
    await coach.delete('/me');
    assert.deepEqual(await importers(athlete), []);
    assert.equal((await liveRecords(athlete, 'logs'))[0].importId, id);
});

test("another coach can't take over a deleted importer's id, and with it the undo", async () => {
    const { coach, team, athlete } = await newSquad(server);
    const next = await newSquad(server, { displayName: 'Tom Berg' });
    await athlete.join(next.team);
    const { id } = await importFile(coach, sessionsOn(1), { team });
    await coach.delete('/me');

    const body = { text: sessionsOn(1, 2), teamId: next.team.id };
    await assertRefused(next.coach.call('put', `/imports/${id}`, body), 'not_found');
});
