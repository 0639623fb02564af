import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appForTests } from '../support/browserTests.js';
import { aMeet } from '../support/meets.js';
import { SAMPLES } from '../support/samples.js';
import { waitUntil } from '../support/waitUntil.js';
import { onServer } from '../sync/samples.js';

const { server, open } = await appForTests();

const openResults = async (athlete) => {
    const phone = await open(athlete);
    await phone.openTab('Results');
    return phone;
};

const save = async (phone) => {
    await phone.tap('Save result');
    await phone.seeNo('Save result');
};

test('an unreadable mark stays with an example, and 10,85 is 10.85 however often it is saved', async () => {
    const athlete = await server.newAthlete();
    const phone = await openResults(athlete);
    await phone.see('No results yet');
    await phone.tap('Add result');
    await phone.tap('100 m');
    await phone.fill('Result', '4:75');
    await phone.tap('Save result');
    await phone.see(/Type a time, such as 10\.85/);
    assert.equal(await phone.field('Result').inputValue(), '4:75');

    await phone.fill('Result', '10,85');
    await save(phone);
    await phone.tap(/^100 m 10\.85\ss PR/);
    for (let turn = 0; turn < 3; turn += 1) {
        await phone.tap(/^12 Jan 2027/);
        assert.equal(await phone.field('Result').inputValue(), '10.85');
        await save(phone);
    }
    await phone.tap('Back');
    await phone.see('Everything is synced');
    assert.deepEqual(
        (await onServer(athlete, 'results')).map(({ value }) => value),
        [10.85],
    );
});

test('deleting a mistyped 1.09 offline gives 11.0 the PR, at once and then on the other phone', async () => {
    const athlete = await server.newAthlete();
    for (const value of [11.2, 11, 1.09])
        await athlete.write('results', { ...SAMPLES.results, value });
    const [phone, other] = await Promise.all([openResults(athlete), openResults(athlete)]);
    await other.control(/^100m .*1\.09\ss PR/).waitFor();
    await phone.tap(/^100m .*1\.09\ss PR/);
    await phone.goOffline();
    await phone.tap(/^12 Jan 2027.*1\.09 s/);
    await phone.tap('Delete result');
    await phone.sheet.tap('Delete');
    await phone.within('Personal record').see('11.00 s');

    await phone.restart();
    await phone.openTab('Results');
    await phone.control(/^100m .*11\.00\ss PR/).waitFor();
    await phone.goOnline();
    await phone.see('Everything is synced');
    await other.bringToFront();
    await other.control(/^100m .*11\.00\ss PR/).waitFor();
});

test("an athlete's result reaches the coach's sheet, typed from the entry or as any other", async () => {
    const { ingrid, tom, lineOf } = await aMeet(server);
    const [phone, toms] = await Promise.all([openResults(ingrid), openResults(tom)]);
    await phone.tap('60 m Add result');
    await phone.fill('Result', '7.52');
    await save(phone);
    await waitUntil(async () => (await lineOf(ingrid)).value === 7.52);

    await toms.tap('Add result');
    await toms.fill('Event', '60M');
    await toms.see('This counts as your result at Winter Open.');
    await toms.fill('Result', 'dnf');
    await save(toms);
    await toms.control(/^60 m .*No mark yet/).waitFor();
    await waitUntil(async () => (await lineOf(tom)).status === 'DNF');
});
