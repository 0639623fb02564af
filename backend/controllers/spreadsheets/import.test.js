import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dailyCheckInId, lastDays } from '@plimsoll/core';
import { assertRefused } from '@plimsoll/test/support/assertRefused.js';
import { atOnce } from '@plimsoll/test/support/samples.js';
import {
    importFile,
    liveRecords,
    sessionsFile,
    wellnessFile,
} from '@plimsoll/test/support/spreadsheets.js';
import { serverForTests, TODAY } from '@plimsoll/test/support/testServer.js';
import { newSquad } from '@plimsoll/test/support/training.js';
import { saveImport } from './import.js';

const server = await serverForTests();

const SESSION = 'Ingrid Dahl,2027-01-04,60,5';
const MORNING = `Ingrid Dahl,${TODAY},2,2,2,2`;

test('a preview holds every row, says what is new, and stores nothing', async () => {
    const { coach, team, athlete } = await newSquad(server, { tier: 'free' });
    await athlete.log({ date: '2027-01-04' });
    const text = sessionsFile(
        SESSION,
        '"dahl, INGRID",2027-01-05,30,4',
        'Ingrid Dahl,2027-01-06,,5',
    );
    const preview = await coach.post('/imports/preview', { text, teamId: team.id });
    const short = await coach.post('/imports/preview?rows=1', { text, teamId: team.id });

    assert.deepEqual(
        preview.logs.map(({ line, athleteId }) => [line, athleteId]),
        [2, 3].map((line) => [line, athlete.id]),
    );
    assert.deepEqual(preview.outcome, { added: 1, kept: 1, skipped: 1 });
    assert.deepEqual(short, { ...preview, logs: preview.logs.slice(0, 1) });
    assert.equal((await liveRecords(athlete, 'logs')).length, 1);
    assert.deepEqual(await coach.get('/imports'), { items: [] });
});

test('nothing is stored while a question is open', async () => {
    const athlete = await server.newAthlete();
    const [id, text] = [randomUUID(), 'date,minutes,rpe\n03/04/2026,60,5'];
    const { questions } = await assertRefused(
        athlete.call('put', `/imports/${id}`, { text }),
        'invalid',
    );
    assert.deepEqual(await liveRecords(athlete, 'logs'), []);

    await importFile(athlete, text, { id, choices: { [questions[0].key]: 'Month first' } });
    assert.equal((await liveRecords(athlete, 'logs'))[0].date, '2026-03-04');
});

test("of equal sessions or pre check-ins, an import adds the file's count less those there", async () => {
    const athlete = await server.newAthlete();
    await athlete.log({ date: '2027-01-04' });
    await athlete.checkIn({ kind: 'pre' });
    const pre = `Ingrid Dahl,${TODAY},4,4,4,4,pre`;

    for (const text of [sessionsFile(SESSION, SESSION, SESSION), wellnessFile(pre, pre, pre)]) {
        assert.deepEqual((await importFile(athlete, text)).counts, {
            added: 2,
            kept: 1,
            skipped: 0,
        });
        assert.deepEqual((await importFile(athlete, text)).counts, {
            added: 0,
            kept: 3,
            skipped: 0,
        });
    }
});

test('a coach and an athlete who send one file at once add it once', async () => {
    const { coach, team, athlete } = await newSquad(server);
    const text = sessionsFile(SESSION, SESSION);
    await atOnce(6, (turn) =>
        turn % 2 ? importFile(coach, text, { team }) : importFile(athlete, text),
    );

    assert.equal((await liveRecords(athlete, 'logs')).length, 2);
});

test('a repeated request gets the first answer, also after an undo, and its id serves no other', async () => {
    const athlete = await server.newAthlete();
    const [id, text] = [randomUUID(), sessionsFile(SESSION)];
    const sent = await atOnce(3, () => importFile(athlete, text, { id }));
    await sent[0].undo();
    sent.push(await importFile(athlete, text, { id }));

    for (const { counts } of sent) assert.deepEqual(counts, { added: 1, kept: 0, skipped: 0 });
    assert.deepEqual(await liveRecords(athlete, 'logs'), []);
    await assertRefused(
        athlete.call('put', `/imports/${id}`, { text: wellnessFile(MORNING) }),
        'invalid',
    );
    await assertRefused(
        (await server.newAthlete()).call('put', `/imports/${id}`, { text }),
        'not_found',
    );
});

test("an athlete's check-in is never overwritten, and one that they deleted stays deleted", async () => {
    const athlete = await server.newAthlete();
    const own = await athlete.checkIn();
    await athlete.erase('check-ins', (await athlete.checkIn({ date: '2027-01-04' })).id);
    const { counts } = await importFile(
        athlete,
        wellnessFile(MORNING, 'Ingrid Dahl,2027-01-04,2,2,2,2'),
    );

    assert.deepEqual(counts, { added: 0, kept: 2, skipped: 0 });
    assert.deepEqual(await liveRecords(athlete, 'check-ins'), [own]);
});

test('a check-in made offline before the import wins when it arrives, and outlasts the undo', async () => {
    const { coach, team, athlete } = await newSquad(server);
    const { undo } = await importFile(coach, wellnessFile(MORNING), { team });
    await athlete.checkIn({ updatedAt: `${TODAY}T06:00:00Z` });

    assert.equal(await undo(), 0);
    assert.deepEqual(
        (await liveRecords(athlete, 'check-ins')).map(({ id, readiness }) => [id, readiness]),
        [[dailyCheckInId(athlete.id, TODAY), 75]],
    );
});

test('an import that fails half way leaves nothing', async (t) => {
    const athlete = await server.newAthlete();
    await server.query('alter table logs add constraint unlucky check (minutes <> 13)');
    t.after(() => server.query('alter table logs drop constraint unlucky'));
    const text = `date,sleep,energy,soreness (5 = none),mood,minutes,rpe\n${TODAY},4,4,4,4,13,5`;
    const request = { user: athlete, params: { id: randomUUID() }, body: { text } };

    await assert.rejects(
        saveImport(server.context, request),
        ({ cause }) => cause.constraint === 'unlucky',
    );
    for (const list of ['/check-ins', '/imports'])
        assert.deepEqual((await athlete.get(list)).items, []);
});

test('alerts are judged once afterwards, and a report of illness in the file notifies nobody', async () => {
    const { coach, team, alerts, pushes } = await newSquad(server);
    const month = lastDays(TODAY, 28).map((date) => `Ingrid Dahl,${date},60,5`);
    await importFile(coach, wellnessFile(`${MORNING},daily,yes`), { team });
    await importFile(coach, sessionsFile(...month, `Ingrid Dahl,${TODAY},300,10`), { team });

    assert.deepEqual(
        (await alerts()).map(({ type }) => type),
        ['overtraining'],
    );
    assert.equal((await pushes()).length, 1);
});
