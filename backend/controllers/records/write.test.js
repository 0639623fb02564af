import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isoTime } from '@plimsoll/core';
import { assertRefused } from '../../../test/support/assertRefused.js';
import { times } from '../../../test/support/histories.js';
import { atOnce, SAMPLES } from '../../../test/support/samples.js';
import { serverForTests, TODAY } from '../../../test/support/testServer.js';
import { newSquad, plantAssignment } from '../../../test/support/training.js';

const server = await serverForTests();

test('one log sent four times at once is one log of load 300', async () => {
    const athlete = await server.newAthlete();
    const write = { id: randomUUID(), updatedAt: athlete.stamp() };
    const answers = await atOnce(4, () => athlete.log(write));
    assert.deepEqual(answers, times(4, { ...answers[0], load: 300 }));
    assert.deepEqual((await athlete.get('/logs')).items, [answers[0]]);
});

test('of racing edits the latest stands', async () => {
    const athlete = await server.newAthlete();
    const [id, now] = [randomUUID(), server.clock()];
    await atOnce(30, (age) => athlete.log({ id, minutes: age + 1, updatedAt: isoTime(now - age) }));
    assert.equal((await athlete.get('/logs')).items[0].minutes, 1);
});

test('stamps compare as instants, whatever offset they are written with', async () => {
    const athlete = await server.newAthlete();
    const { id } = await athlete.log({ updatedAt: `${TODAY}T08:00:00Z` });
    assert.equal((await athlete.log({ id, rpe: 1, updatedAt: `${TODAY}T09:30:00+02:00` })).rpe, 5);
    assert.equal((await athlete.log({ id, rpe: 2, updatedAt: `${TODAY}T00:30:00-08:00` })).rpe, 2);
});

test('an optional field that is left out keeps its value, and null clears it', async () => {
    const athlete = await server.newAthlete();
    const first = await athlete.checkIn({ notes: 'Late bus', hoursSlept: 7.83333 });
    const cleared = await athlete.checkIn({ notes: null });
    assert.deepEqual([cleared.notes, cleared.hoursSlept], [null, 7.83333]);
    assert.deepEqual(await athlete.checkIn(first), cleared);
});

test("what the server sets is ignored if sent, and one user's id never reaches another's record", async () => {
    const [owner, other] = await atOnce(2, () => server.newAthlete());
    const log = await owner.log();
    const copy = await other.log({
        id: log.id,
        athleteId: owner.id,
        rpe: 1,
        load: 9,
        deleted: true,
    });
    assert.deepEqual([copy.athleteId, copy.load], [other.id, 60]);
    assert.equal((await other.checkIn({ readiness: 100 })).readiness, 75);
    await other.erase('logs', log.id);
    assert.deepEqual((await owner.get('/logs')).items, [log]);
});

test("pre and post check-ins repeat, and a check-in's date and kind never change", async () => {
    const athlete = await server.newAthlete();
    const [pre] = await atOnce(2, () => athlete.checkIn({ kind: 'pre' }));
    const daily = await athlete.checkIn();
    for (const [checkIn, field, value] of [
        [pre, 'date', '2027-01-01'],
        [pre, 'kind', 'post'],
        [pre, 'kind', 'daily'],
        [daily, 'date', '2027-01-01'],
        [daily, 'kind', 'pre'],
    ]) {
        const moved = { ...checkIn, [field]: value, updatedAt: athlete.stamp() };
        await assertRefused(
            athlete.call('put', `/check-ins/${checkIn.id}`, moved),
            'invalid',
            field,
        );
    }
    assert.equal((await athlete.get('/check-ins')).items.length, 3);
});

test('an older delete loses, and a later one leaves no content in the database', async () => {
    const athlete = await server.newAthlete();
    const older = athlete.stamp();
    const entry = await athlete.write('journal-entries', SAMPLES['journal-entries']);
    assert.deepEqual(
        await athlete.delete(`/journal-entries/${entry.id}?updatedAt=${older}`),
        entry,
    );
    await athlete.erase('journal-entries', entry.id);
    assert.deepEqual(
        await server.query('select date, body, tags from journal_entries where id = $1', [
            entry.id,
        ]),
        [{ date: null, body: null, tags: null }],
    );
});

test('a delete that overtakes its record still wins', async () => {
    const athlete = await server.newAthlete();
    const write = { id: randomUUID(), updatedAt: athlete.stamp() };
    await athlete.erase('logs', write.id);
    assert.equal((await athlete.log(write)).deleted, true);
});

test('an assignment is done exactly while a log points at it, which moves only the cursor', async () => {
    const { coach, athlete } = await newSquad(server);
    const assignmentId = await plantAssignment(server, coach, athlete);
    const { updatedAt } = await athlete.write('assignments', {
        id: assignmentId,
        status: 'skipped',
    });
    const { cursor } = await athlete.get('/cursor');
    const changes = async () =>
        (await athlete.get(`/assignments?cursor=${cursor}`)).items.map((one) => [
            one.status,
            one.updatedAt,
        ]);

    const [first, second] = await atOnce(2, () => athlete.log({ assignmentId }));
    await athlete.erase('logs', first.id);
    assert.deepEqual(await changes(), [['done', updatedAt]]);
    await athlete.log({ id: second.id, assignmentId: null });
    assert.equal((await coach.log({ assignmentId })).assignmentId, null);
    assert.deepEqual(await changes(), [['skipped', updatedAt]]);
});
