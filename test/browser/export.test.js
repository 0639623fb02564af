import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { appForTests } from '../support/browserTests.js';
import { rowsOf } from '../support/spreadsheets.js';
import { newSquad } from '../support/training.js';

const { server, open } = await appForTests();

const openExport = async (coach, options) => {
    const phone = await open(coach, options);
    await phone.openTab('Insights');
    await phone.tap(/^Export/);
    return phone;
};

const exportCsv = async (phone) => {
    const [download] = await Promise.all([
        phone.page.waitForEvent('download'),
        phone.tap('Export CSV'),
    ]);
    return readFile(await download.path(), 'utf8');
};

test('acceptance check 9: wellness for an empty range is a file with only the header', async () => {
    const { coach, athlete } = await newSquad(server);
    await athlete.checkIn({ date: '2027-01-05' });
    const phone = await openExport(coach);
    assert.equal(rowsOf(await exportCsv(phone)).length, 1);

    await phone.tap('7 days');
    assert.match(await exportCsv(phone), /^\uFEFFAthlete,Date,[^\n]*,Notes\r\n$/);
});

test('a Free coach upgrades, is told when offline, and exports one day of a second team', async () => {
    const { coach } = await newSquad(server);
    const timeZone = 'America/Los_Angeles';
    const team = await coach.createTeam('Juniors');
    const zoe = await server.newAthlete({ team, displayName: 'Zoë Müller', timeZone });
    for (const day of [11, 12, 13]) await zoe.log({ date: `2026-06-${day}` });
    await server.setTier(coach, 'free');
    const phone = await openExport(coach, { timeZone, width: 320 });
    await phone.sheet.tap('Upgrade to Pro');

    await phone.tap(/^Training load/);
    await phone.tap(/^Sprint group \d/);
    await phone.sheet.tap(/^Juniors/);
    for (const end of [/^From/, /^To:/]) {
        await phone.tap(end);
        await phone.pick('2026-06-12');
    }
    await phone.goOffline();
    await phone.bringToFront();
    await phone.see('Exporting needs a connection.');
    await phone.seeNo('Export CSV');
    await phone.goOnline();

    const rows = rowsOf(await exportCsv(phone));
    assert.deepEqual(
        rows.map((row) => [row.Athlete, row.Date, row.Load]),
        [['Zoë Müller', '2026-06-12', '300']],
    );
});
