import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appForTests } from '../support/browserTests.js';
import { aMeet, SPRINT } from '../support/meets.js';
import { inDays } from '../support/planning.js';
import { waitUntil } from '../support/waitUntil.js';
import { onServer } from '../sync/samples.js';

const { server, open } = await appForTests();

const openMeet = async (phone) => {
    await phone.openTab('Compete');
    await phone.tap(/Winter Open/);
    await phone.see('Tom Berg');
};

const typeMark = async (phone, box, mark) => {
    await phone.fill(box, mark);
    await phone.field(box).press('Enter');
};

const diskOf = async (phone) =>
    JSON.stringify(await phone.page.context().storageState({ indexedDB: true }));

test('a Free coach upgrades, plans a meet that the athlete sees, and deletes it', async () => {
    const coach = await server.newCoach();
    const athlete = await server.newAthlete({ team: await coach.createTeam() });
    const phone = await open(coach);
    await phone.openTab('Compete');
    await phone.sheet.tap('Upgrade to Pro');
    await phone.tap('New competition');
    await phone.fill('Name', 'Nationals');
    await phone.tap('Date: Today');
    await phone.pick('2027-01-23');
    await phone.tap('Save competition');

    await phone.tap('Add event');
    await phone.fill('Event', 'Long jump');
    await phone.tap(/^Ingrid Dahl/);
    await phone.goOffline();
    await phone.tap('Save event');
    await phone.see(/Can't reach Plimsoll/);
    await phone.goOnline();
    await phone.tap('Save event');
    await phone.within('Long jump').see('No PR yet');
    assert.deepEqual(
        (await athlete.get('/entries')).items.map(({ unit, betterIs }) => [unit, betterIs]),
        [['m', 'higher']],
    );

    const ingrids = await open(athlete);
    await ingrids.openTab('Results');
    await ingrids.see(/Sat, in 11 days\s+Long jump/);

    await phone.tap('Edit competition');
    await phone.tap('Delete competition');
    await phone.sheet.tap('Delete');
    await phone.see('No competitions yet');
    await ingrids.bringToFront();
    await ingrids.seeNo('Nationals');
});

test('a whole meet is typed without signal, survives a restart, and reaches the athletes', async () => {
    const { coach, team, ingrid, tom, path, entryId, lineOf } = await aMeet(server);
    for (const athlete of [ingrid, tom])
        await athlete.write('results', { ...SPRINT, date: '2026-02-01', value: 7.6 });
    const phone = await open(coach);
    // The app fetches the week's meets by itself, before their tab is ever opened.
    await phone.see('Sprint group');
    await waitUntil(async () => {
        const disk = await diskOf(phone);
        return disk.includes(entryId(tom)) && disk.includes(`competitions/${team.id}`);
    });
    await phone.goOffline();
    await openMeet(phone);
    await phone.see(/Keep typing/);
    await phone.seeNo('Add event');

    const { keyboard } = phone.page;
    await phone.fill('Ingrid Dahl, 60 m', '7,52');
    await keyboard.press('Enter');
    await keyboard.type('7.6.1');
    await keyboard.press('Enter');
    await phone.within('Ingrid Dahl').see('PR');
    await phone.within('Tom Berg').see(/Type a time, such as/);
    await phone.tap('Back');
    await phone.sheet.tap('Keep editing');
    assert.equal(await phone.field('Tom Berg, 60 m').inputValue(), '7.6.1');
    await phone.fill('Tom Berg, 60 m', '7.61');
    await phone.tap('Back');
    await phone.see('2 changes waiting');

    await phone.restart();
    await openMeet(phone);
    await phone.see('Results: 2/2');
    await phone.see('PRs: 1');
    assert.equal((await lineOf(ingrid)).value, null);
    await phone.goOnline();
    await phone.seeNo('Not sent yet');
    assert.deepEqual(
        (await coach.get(path)).entries.map(({ value, isPr }) => [value, isPr]),
        [
            [7.52, true],
            [7.61, false],
        ],
    );
});

test('a PR that was sent and is then corrected without signal is judged against the one before', async () => {
    const { coach, ingrid, tom, coachTypes } = await aMeet(server);
    for (const [event, value] of [
        ['60 m', 7.8],
        ['60m', 7.6],
        ['60m', 7.7],
    ])
        await ingrid.write('results', { ...SPRINT, event, date: '2026-02-01', value });
    await coachTypes(tom, { value: 7.3 });
    const phone = await open(coach);
    await openMeet(phone);
    await typeMark(phone, 'Ingrid Dahl, 60 m', '7.25');
    await phone.within('Ingrid Dahl').see('Personal record');
    await phone.seeNo('Not sent yet');
    await phone.restart();
    await openMeet(phone);
    await phone.see('PRs: 2');

    await phone.goOffline();
    await typeMark(phone, 'Tom Berg, 60 m', '7.35');
    await typeMark(phone, 'Ingrid Dahl, 60 m', '7.52');
    await phone.within('Ingrid Dahl').see('Not sent yet');
    await phone.see('PRs: 2');
    await typeMark(phone, 'Ingrid Dahl, 60 m', '7.62');
    await phone.see('PRs: 1');
});

test("what is typed outlasts an entrant's leaving, and a mark is read in its event's new unit", async () => {
    const { coach, team, ingrid, tom, lineOf } = await aMeet(server, { date: inDays(-5) });
    const phone = await open(coach);
    await openMeet(phone);
    await typeMark(phone, 'Tom Berg, 60 m', '21-03.5');
    await phone.see(/Type a time, such as/);
    await phone.tap('Edit 60 m');
    await phone.fill('Event', 'Long jump');
    await phone.tap('ft, in');

    await ingrid.put(`/teams/${team.id}/members/${ingrid.id}`, { status: 'removed' });
    await phone.openTab('Squad');
    await waitUntil(async () => !(await diskOf(phone)).includes(ingrid.id));
    await phone.openTab('Compete');
    await phone.see('Entered · 1');
    await phone.tap('Save event');
    assert.equal(await phone.field('Tom Berg, Long jump').inputValue(), '21-03.5');
    await phone.seeNo(/Type a time, such as/);
    await phone.tap('Back');
    await waitUntil(async () => (await lineOf(tom)).value === 255.5);
});

test('a mark is saved when the phone is put away with the cursor still in its box', async () => {
    const { coach, tom, lineOf } = await aMeet(server);
    const phone = await open(coach);
    await openMeet(phone);
    await phone.fill('Tom Berg, 60 m', '7.61');
    await phone.page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
    });
    await waitUntil(async () => (await lineOf(tom)).value === 7.61);
});

test("emptying a mark's box asks before it deletes the athlete's result", async () => {
    const { coach, ingrid, coachTypes } = await aMeet(server);
    await coachTypes(ingrid, { value: 7.52 });
    const phone = await open(coach);
    await openMeet(phone);
    const box = phone.field('Ingrid Dahl, 60 m');
    const emptyAnd = async (answer) => {
        await box.fill('');
        await box.press('Enter');
        await phone.sheet.tap(answer);
    };

    await emptyAnd('Cancel');
    await waitUntil(async () => (await box.inputValue()) === '7.52');
    await emptyAnd('Delete');
    await phone.within('Ingrid Dahl').see('No PR yet');
    assert.deepEqual(await onServer(ingrid, 'results'), []);
});

test('a mark for an athlete who left meanwhile is refused and kept, and the next one arrives', async () => {
    const { coach, team, ingrid, tom, lineOf } = await aMeet(server);
    const phone = await open(coach);
    await openMeet(phone);
    await phone.goOffline();
    await phone.fill('Ingrid Dahl, 60 m', '7.52');
    await phone.fill('Tom Berg, 60 m', 'dq');
    await phone.tap('Back');
    await phone.tap('2 changes waiting');
    await ingrid.put(`/teams/${team.id}/members/${ingrid.id}`, { status: 'removed' });

    await phone.goOnline();
    await phone.see('That entry was not found.');
    await phone.see(/Ingrid Dahl, 60 m: 7\.52 s/);
    await waitUntil(async () => (await lineOf(tom)).status === 'DQ');
    assert.deepEqual(await onServer(ingrid, 'results'), []);
});

test('Choose all and Clear all touch only the athletes that a search lists', async () => {
    const { coach, team } = await aMeet(server);
    for (const letter of 'ABCDEFGHI')
        await server.newAthlete({ team, displayName: `${letter} Junior` });
    const phone = await open(coach);
    await openMeet(phone);
    await phone.tap('Edit 60 m');
    await phone.fill('Search athletes', 'tom');
    await phone.tap('Clear all');
    await phone.see('Entered · 1');
    await phone.fill('Search athletes', 'junior');
    await phone.tap('Choose all');
    await phone.see('Entered · 10');
});
