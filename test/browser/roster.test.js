import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appForTests } from '../support/browserTests.js';
import { inDays, newPlanningSquad } from '../support/planning.js';
import { waitUntil } from '../support/waitUntil.js';

const { server, open } = await appForTests();

/** Everything that the app has on the phone's disk, as one text. */
const readDisk = (phone) =>
    phone.page.evaluate(async () => {
        const answerOf = (request) =>
            new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await answerOf(indexedDB.open('plimsoll'));
        const [name] = database.objectStoreNames;
        const values = await answerOf(database.transaction(name).objectStore(name).getAll());
        database.close();
        return values.join('\n');
    });

const isOnDisk = async (phone, text) => (await readDisk(phone)).includes(text);

test('the roster shows the morning, finds a name without its accents, and can be read offline', async () => {
    const names = ['Zoë Müller', 'Bjørn Aas', 'Ada Lind'];
    const { coach, athletes } = await newPlanningSquad(server, { tier: 'free', names });
    await athletes[0].checkIn({ painArea: 'hamstring', painSide: 'left' });
    await athletes[1].checkIn({ date: inDays(-3), mood: 1 });
    const phone = await open(coach);
    await phone.openTab('Squad');
    await phone.see('3 athletes');
    await phone
        .control(/^Zoë Müller Pain Checked in today Left hamstring.* Readiness 75/)
        .waitFor();
    await phone.see('Readiness 56, 3 days ago');
    await phone.see('No check-in yet');

    await phone.fill('Search athletes', 'MULLER zoe');
    await phone.see('1 of 3 athletes');
    await phone.tap(/^Zoë Müller/);
    await phone.see('Activity');
    await phone.tap('Back');
    await phone.fill('Search athletes', 'bjorn');
    await phone.see('Bjørn Aas');
    await phone.seeNo('Zoë Müller');
    await phone.fill('Search athletes', '.*');
    await phone.see(/^Nothing matches/);

    await phone.goOffline();
    await phone.restart();
    await phone.openTab('Squad');
    await phone.see(/^Offline\. Last updated/);
    await phone.see('Readiness 56, 3 days ago');

    await phone.travelTo(`${inDays(1)}T07:00:00Z`);
    await phone.tap(/^Zoë Müller Pain Readiness 75, yesterday/);
    await phone.tap('Activity');
    await phone.see('Yesterday');
});

test('a coach marks an athlete out and then removes them, which wipes them from the phone', async () => {
    const { coach, athletes } = await newPlanningSquad(server, { names: ['Ada Lind', 'Bo Ek'] });
    await athletes[0].checkIn({ notes: 'Exams all week' });
    const phone = await open(coach);
    await phone.openTab('Squad');
    await phone.tap(/^Ada Lind/);
    await phone.tap('Manage');
    await phone.tap('Out');
    await phone.see(/^Not training\./);
    await phone.tap('Back');
    await phone.tap(/^Ada Lind Out/);
    await waitUntil(() => isOnDisk(phone, 'Exams all week'));

    await phone.tap('Manage');
    await phone.tap('Remove from team');
    await phone.sheet.tap('Remove');
    await phone.see('1 athlete');
    await waitUntil(async () => !(await isOnDisk(phone, athletes[0].id)));
    assert.doesNotMatch(await readDisk(phone), /Ada Lind|Exams all week/);
});

test('who left, was erased or went with a team while the app was closed is forgotten, and nobody else', async () => {
    const { coach, team, athletes } = await newPlanningSquad(server, {
        names: ['Leaver', 'Eraser', 'Stayer'],
    });
    const juniors = await coach.createTeam('Juniors');
    const junior = await server.newAthlete({ team: juniors, displayName: 'Youngster' });
    const phone = await open(coach);
    await phone.openTab('Squad');
    for (const athlete of [...athletes, junior]) {
        if (athlete === junior) {
            await phone.tap(/Switch team$/);
            await phone.sheet.tap(/^Juniors/);
        }
        await athlete.checkIn({ notes: `Note of ${athlete.displayName}` });
        await phone.tap(new RegExp(`^${athlete.displayName}`));
        await waitUntil(() => isOnDisk(phone, `Note of ${athlete.displayName}`));
        await phone.tap('Back');
    }

    await phone.page.goto('about:blank');
    await athletes[0].put(`/teams/${team.id}/members/${athletes[0].id}`, { status: 'removed' });
    await athletes[1].delete('/me');
    await coach.delete(`/teams/${juniors.id}`);
    await phone.page.goto(server.url);

    await waitUntil(async () => !(await isOnDisk(phone, athletes[0].id)));
    const disk = await readDisk(phone);
    assert.doesNotMatch(disk, /Leaver|Eraser|Youngster|Juniors/);
    assert.match(disk, /Note of Stayer/);
});

test('the roster tells namesakes apart as the import and the export do', async () => {
    const names = ['Tom Berg', 'Tom Berg'];
    const { coach, athletes } = await newPlanningSquad(server, { tier: 'free', names });
    const phone = await open(coach);
    await phone.openTab('Squad');
    for (const { id } of athletes) await phone.see(`Tom Berg (${id.slice(-6)})`);
});
