import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lastDays, LIMITS } from '@plimsoll/core';
import { appForTests } from '../support/browserTests.js';
import { atOnce } from '../support/samples.js';
import {
    chooseFile,
    importFile,
    liveRecords,
    sessionsFile,
    wellnessFile,
} from '../support/spreadsheets.js';
import { TODAY } from '../support/testServer.js';
import { newSquad } from '../support/training.js';

const { server, open } = await appForTests();

const openOwnImport = async (athlete, options) => {
    const phone = await open(athlete, options);
    await phone.tap('Import your past training');
    return phone;
};

test("a coach imports a team's file, places its names, and sees ACWR on the matrix", async () => {
    const { coach, team } = await newSquad(server);
    await server.newAthlete({ team, displayName: 'Tom Berg' });
    const month = lastDays(TODAY, 28).flatMap((date) =>
        ['"DAHL, Ingrid"', 'Tommy', 'Guest', 'Trialist'].map((name) => `${name},${date},60,5`),
    );
    const phone = await open(coach);
    await phone.tap(/^Import/);
    await chooseFile(phone, sessionsFile(...month, `Tommy,${TODAY},300,10`));

    await phone.see('3 questions to answer');
    await phone.within('Which athlete is "Tommy"?').tap('Tom Berg');
    await phone.tap('Skip 2 unknown names');
    await phone.see('Skipped: 56');
    await phone.tap('Import 57 records');
    await phone.tap('See your squad');
    await phone.tap('Matrix');
    await phone.control(/^Ingrid Dahl 1\.00/).waitFor();
    await phone.control(/^Tom Berg 1\.79/).waitFor();
});

test('an athlete pastes cells, corrects an answer and a column, imports, and undoes it', async () => {
    const athlete = await server.newAthlete();
    const phone = await openOwnImport(athlete, { width: 320 });
    await phone.tap('Paste cells');
    await phone.fill('Cells', 'Date\tMinutes\tRPE\tFelt\n03/04/2026\t60\t5\t8\n04/04/2026\t\t5\t8');
    await phone.tap('Read these cells');

    await phone.see('Line 3');
    await phone.see('Duration is missing.');
    await phone.tap('Month first');
    await phone.see('4 Mar 2026 · 60 min · RPE 5');
    await phone.tap('Day first');
    await phone.tap(/^Felt.*Not used/);
    await phone.sheet.tap('RPE');
    await phone.see('3 Apr 2026 · 60 min · RPE 8');
    await phone.tap('Back');
    await phone.sheet.tap('Keep editing');
    await phone.tap('Import 1 record');
    await phone.see('1 record imported');
    assert.deepEqual(
        (await liveRecords(athlete, 'logs')).map(({ date, load }) => [date, load]),
        [['2026-04-03', 480]],
    );

    await phone.tap('Import another file');
    await phone.tap('Undo Pasted cells');
    await phone.sheet.tap('Undo import');
    await phone.see('Undone');
    assert.deepEqual(await liveRecords(athlete, 'logs'), []);
});

test('a file that is too large is refused, and one with unknown headers can be mapped by hand', async () => {
    const phone = await openOwnImport(await server.newAthlete());
    await chooseFile(phone, ' '.repeat(LIMITS.importBytes + 1));
    await phone.see(/at most 10 MB/);

    await chooseFile(phone, 'Päivä;Kesto;Rasitus\n2026-11-02;75;6');
    await phone.see(/No usable column was found for RPE, duration/);
    await phone.tap('Choose the columns myself');
    await phone.sheet.tap('Sessions');
    await phone.within('Which column holds the date?').tap('A: Päivä');
    await phone.within('Which column holds the RPE?').tap('B: Kesto');
    await phone.within('Which column holds the duration?').tap('B: Kesto');
    await phone.within('Which column holds the RPE?').tap('C: Rasitus');
    await phone.see('2 Nov 2026 · 75 min · RPE 6');
    await phone.see('Import 1 record');
});

test('answers outlast a lost connection, and an import whose answer was lost is stored once', async () => {
    const { coach, athlete } = await newSquad(server, { tier: 'free' });
    const phone = await open(coach);
    await phone.tap(/^Sprint group/);
    await phone.tap(/^Import/);
    await chooseFile(phone, sessionsFile('Ingrid Dahl,03/04/2026,60,5'));
    await phone.see('1 question to answer');
    await phone.goOffline();
    await phone.tap('Day first');
    await phone.see(/Can't reach Plimsoll/);
    await phone.goOnline();
    await phone.tap('Try again');

    const loseAnswer = (route) => route.fetch().then(() => route.abort());
    await phone.page.route(/\/imports\/[\da-f-]{36}$/, loseAnswer, { times: 1 });
    await phone.tap('Import 1 record');
    await phone.see(/Can't reach Plimsoll/);
    await phone.tap('Import 1 record');
    await phone.see('1 record imported');
    assert.equal((await liveRecords(athlete, 'logs')).length, 1);
});

test("an athlete's phone shows who imported a record, and loses it with the undo", async () => {
    const { coach, team, athlete } = await newSquad(server);
    await importFile(coach, sessionsFile(`Ingrid Dahl,${TODAY},60,5`), { team });
    const { undo } = await importFile(athlete, wellnessFile(`Ingrid Dahl,${TODAY},4,4,3,5`));
    const phone = await open(athlete);
    await phone.tap(/60 min · RPE 5/);
    await phone.see('Imported by Marit Solheim on 12 Jan 2027');
    await phone.tap('Competition');
    await phone.tap('Save session');

    await phone.openTab('History');
    await phone.tap('Open today');
    await phone.see('Imported by Marit Solheim on 12 Jan 2027 · changed since');
    await phone.see('Imported by you on 12 Jan 2027');
    await undo();
    await phone.bringToFront();
    await phone.see('Add check-in');
});

test('a name is found in a long roster, and asked about again when its athlete leaves', async () => {
    const { coach, team, athlete } = await newSquad(server);
    await atOnce(21, (index) => server.newAthlete({ team, displayName: `Løper ${index + 10}` }));
    const phone = await open(coach);
    await phone.openTab('Insights');
    await phone.tap(/^Import/);
    await chooseFile(phone, sessionsFile(`Ingrid Dahl,${TODAY},60,5`, `Speedy,${TODAY},60,5`));
    await phone.tap('Which athlete is "Speedy"? Choose');
    await phone.sheet.fill('Search', 'loper 27');
    await phone.sheet.tap(/^Løper/);
    await phone.see('Import 2 records');

    await athlete.put(`/teams/${team.id}/members/${athlete.id}`, { status: 'removed' });
    await phone.tap('Import 2 records');
    await phone.tap('Which athlete is "Ingrid Dahl"? Choose');
    await phone.sheet.tap('Skip these rows');
    await phone.tap('Import 1 record');
    await phone.see('1 record imported');
});
