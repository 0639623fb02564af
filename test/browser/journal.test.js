import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JOURNAL_FORMATS } from '@plimsoll/core';
import { signInByEmail } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';
import { inDays } from '../support/planning.js';
import { atOnce } from '../support/samples.js';
import { waitUntil } from '../support/waitUntil.js';
import { anEntry, onServer, textOf } from '../sync/samples.js';

const { server, open } = await appForTests();

const PAPER = 'How did it go?';

const entriesOf = (athlete) => onServer(athlete, 'journal-entries');

const serverGets = (athlete, ...texts) =>
    waitUntil(async () => (await entriesOf(athlete)).map(textOf).sort().join() === texts.join());

const write = async (phone, text) => {
    await phone.tap('New entry');
    await phone.fill(PAPER, text);
};

const openJournal = async (athlete) => {
    const phone = await open(athlete);
    await phone.openTab('Journal');
    await phone.see('New entry');
    return phone;
};

test('a formatted, tagged entry written offline outlasts a reload, and reaches the server', async () => {
    const athlete = await server.newAthlete();
    const phone = await openJournal(athlete);
    await phone.goOffline();
    await phone.tap('New entry');
    const typing = {
        Heading: 'Hills\n',
        Bold: 'a',
        Italic: 'b',
        Underline: 'c\n',
        'Bulleted list': 'd\n\n',
        'Numbered list': 'e\n\n',
        Quote: 'f',
    };
    for (const [format, keys] of Object.entries(typing)) {
        await phone.tap(format);
        await phone.page.getByRole('checkbox', { name: format, checked: true }).waitFor();
        await phone.page.keyboard.type(keys);
    }
    await phone.tap('Date: Today');
    await phone.pick('2027-01-09');
    await phone.tap('Add tags');
    await phone.sheet.tap('technique');
    await phone.fill('New tag', 'x'.repeat(61));
    await phone.sheet.tap('Done');
    await phone.see('Use at most 60 characters.');
    await phone.fill('New tag', '#Løp, TECHNIQUE');
    await phone.sheet.tap('Done');
    await phone.tap('Back');
    await phone.see('1 change waiting');

    await phone.restart();
    await phone.openTab('Journal');
    await phone.control(/^Sat 9 Jan 2027 Hills abc d e f .*Not sent yet$/).waitFor();
    await phone.goOnline();
    await serverGets(athlete, 'Hills');
    const [{ date, tags, body }] = await entriesOf(athlete);
    assert.deepEqual([date, tags], ['2027-01-09', ['technique', 'Løp']]);
    for (const format of JOURNAL_FORMATS)
        assert.ok(JSON.stringify(body).includes(`"${format}"`), format);
});

test('search and the tag filter narrow the list, and an entry found is edited and deleted', async () => {
    const athlete = await server.newAthlete();
    const tagged = { 'Café in Tromsø': 'travel', 'Cafe legs': 'Recovery', 'Ice bath': 'recovery' };
    for (const [text, tag] of Object.entries(tagged))
        await athlete.write('journal-entries', anEntry(text, { tags: [tag] }));
    const phone = await openJournal(athlete);
    await phone.fill('Search your journal', 'CAFÉ');
    await phone.see('2 of 3 entries');
    await phone.tap('#recovery');
    await phone.see('1 of 3 entries');
    await phone.fill('Search your journal', 'tromso');
    await phone.tap('Show all entries');

    await phone.tap(/Ice bath/);
    await phone.fill(PAPER, 'Oops');
    await phone.tap('Undo');
    assert.equal(await phone.field(PAPER).textContent(), 'Ice bath');
    await phone.fill(PAPER, 'Sauna');
    await phone.tap('Done');
    await phone.tap(/Cafe legs/);
    await phone.tap('Delete entry');
    await phone.sheet.tap('Delete');
    await phone.see('2 entries');
    await serverGets(athlete, 'Café in Tromsø', 'Sauna');
});

// As soon as the key has been handled, before anything that waits for a later turn.
const typeAndRead = (box, query) => {
    box.select();
    document.execCommand(query ? 'insertText' : 'delete', false, query);
    return box.closest('#phone').innerText.match(/(Run|Swim|Gym) \d+/g) ?? [];
};

test('a key redraws the cards above the keyboard at once, and the rest follow', async () => {
    const athlete = await server.newAthlete();
    const sports = 'Run Swim Run Swim Gym Run Swim Run Swim'.split(' ');
    const titles = sports.map((sport, index) => `${sport} ${index}`);
    await atOnce(titles.length, (index) =>
        athlete.write('journal-entries', anEntry(titles[index], { date: inDays(-index) })),
    );
    const phone = await openJournal(athlete);
    await phone.see('Swim 8');

    for (const query of ['run', 'swim', 'gym', 'run', 'nothing', 'swim', '', 'gym', '']) {
        const wanted = titles.filter((title) => title.toLowerCase().includes(query));
        const atFirst = await phone.field('Search your journal').evaluate(typeAndRead, query);
        assert.deepEqual(atFirst.slice(0, 3), wanted.slice(0, 3));
        const cards = phone.text(/^(Run|Swim|Gym) \d$/);
        await waitUntil(async () => (await cards.allTextContents()).join() === wanted.join());
    }
});

test('scrolling reaches the oldest of many matches', async () => {
    const athlete = await server.newAthlete();
    await atOnce(12, (index) =>
        athlete.write('journal-entries', anEntry(`Run ${index}`, { date: inDays(-index) })),
    );
    const phone = await openJournal(athlete);
    await phone.fill('Search your journal', 'run');
    await phone.control(/Run 0$/).hover();
    await waitUntil(async () => {
        await phone.page.mouse.wheel(0, 300);
        return phone.control(/Run 11$/).isVisible();
    });
});

test('text outlasts another tab, a killed app and a 401', async () => {
    const athlete = await server.newAthlete();
    const phone = await openJournal(athlete);
    await write(phone, 'Another tab');
    await phone.openTab('Home');
    await serverGets(athlete, 'Another tab');

    await phone.openTab('Journal');
    await phone.fill(PAPER, 'Killed');
    await phone.untilOnDisk('Killed');
    await phone.restart();
    await serverGets(athlete, 'Killed');

    await phone.openTab('Journal');
    await write(phone, 'Signed out');
    await phone.goOffline();
    await athlete.post('/auth/sign-out');
    await phone.goOnline();
    await signInByEmail(phone, server, athlete.email);
    await serverGets(await server.newAthlete({ email: athlete.email }), 'Killed', 'Signed out');
});

test('an entry that is too large is refused in words, and stays until it is cut down', async () => {
    const athlete = await server.newAthlete();
    const phone = await openJournal(athlete);
    const text = `${'Long run '.repeat(23_000)}home`;
    await write(phone, text);
    await phone.see(/^An entry can hold at most 200 KB.*Your text stays/);
    await phone.tap('Back');
    await phone.see('An entry can hold at most 200 KB. Split it in two.');
    await phone.see('Not saved');
    await phone.tap('Settings');
    await phone.tap('Sign out');
    await phone.see("1 change hasn't been sent");

    await phone.restart();
    await phone.openTab('Journal');
    await phone.tap(/Not saved$/);
    assert.ok((await phone.field(PAPER).textContent()) === text);
    assert.deepEqual(await entriesOf(athlete), []);
    await phone.fill(PAPER, 'Long run');
    await phone.tap('Done');
    await serverGets(athlete, 'Long run');
});

test('a pasted page keeps its words, and when a proxy refuses it, Sync opens it to send again', async () => {
    const athlete = await server.newAthlete();
    const phone = await openJournal(athlete);
    await phone.page.route('**/v1/journal-entries/*', (route) => route.fulfill({ status: 413 }), {
        times: 1,
    });
    await phone.tap('New entry');
    await phone.field(PAPER).evaluate((paper, html) => {
        const clipboardData = new DataTransfer();
        clipboardData.setData('text/html', html);
        paper.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    }, '<h4>Plan</h4><hr><pre>6x200</pre><p><a href="tel:1">call</a> <a href="https://club.example">us</a></p><ol start="3"><li>rest</li></ol>');
    await phone.tap('Done');
    await phone.tap('1 change was refused');
    await phone.tap('Edit');
    assert.equal(await phone.field(PAPER).textContent(), 'Plan6x200call usrest');
    await phone.tap('Done');
    await phone.see('Everything is synced');
    await serverGets(athlete, 'Plan');
});
