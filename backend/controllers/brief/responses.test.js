import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '@plimsoll/test/support/assertRefused.js';
import { HAMSTRING, listenForPushes, newBriefSquad } from '@plimsoll/test/support/brief.js';
import { atOnce } from '@plimsoll/test/support/samples.js';
import { serverForTests } from '@plimsoll/test/support/testServer.js';
import { eq } from 'drizzle-orm';
import { checkIns } from '../../database/schema/records.js';
import { collections } from '../../models/records.js';
import { eraseOrphanedResponses } from '../../models/responses.js';

const server = await serverForTests();

const repliesTo = async (athlete) =>
    (await athlete.get('/replies')).items.map(({ reply }) => reply).sort();

const rowsAbout = async ({ id }) =>
    (await server.query('select from responses where athlete_id = $1', [id])).length;

test('a reply reaches the athlete with one push that holds none of it, and outlasts an edit', async () => {
    const { athlete, respond } = await newBriefSquad(server, { tier: 'free' });
    const pushes = await listenForPushes(server, athlete);
    const checkIn = await athlete.checkIn();
    await atOnce(4, () => respond(checkIn, { reply: ' Go easy. ' }));
    assert.deepEqual((await athlete.get('/check-ins')).items, [checkIn]);

    await athlete.checkIn({ mood: 2 });
    await respond(checkIn, {});
    const [{ reply, coachName }] = (await athlete.get('/replies')).items;
    assert.deepEqual([reply, coachName], ['Go easy.', 'Marit Solheim']);
    assert.deepEqual(
        (await pushes()).map(({ data }) => data.type),
        ['reply'],
    );
    assert.doesNotMatch(JSON.stringify(await pushes()), /easy/);

    await respond(checkIn, { reply: null });
    assert.deepEqual(await repliesTo(athlete), [null]);
});

test('pain that is added after a check-in was seen is unseen again; another edit is not', async () => {
    const { athlete, brief, markSeen } = await newBriefSquad(server);
    const unseenAfter = async (fields) => {
        await athlete.checkIn(fields);
        const { unseen } = await brief();
        await markSeen(unseen);
        return unseen.length;
    };
    const counts = [];
    for (const fields of [{}, { mood: 3 }, HAMSTRING, { mood: 4 }, { ill: true }, { ill: false }])
        counts.push(await unseenAfter(fields));
    assert.deepEqual(counts, [1, 0, 1, 0, 1, 0]);
});

test('"mark all seen" leaves out whatever arrived while the coach was reading', async () => {
    const { athlete, addAthlete, brief, markSeen } = await newBriefSquad(server);
    const late = await addAthlete('Late');
    await athlete.checkIn();
    const onScreen = await brief();
    await athlete.checkIn(HAMSTRING);
    await late.checkIn();

    assert.deepEqual(await markSeen([...onScreen.unseen, ...onScreen.unseen]), { seen: 1 });
    assert.deepEqual(
        (await brief()).unseen.map(({ athleteId }) => athleteId),
        [athlete.id, late.id],
    );
});

test('two coaches each have their own seen and reply, which end with the coaching', async () => {
    const [first, second] = await atOnce(2, () => newBriefSquad(server));
    const { athlete } = first;
    await athlete.join(second.team);
    const checkIn = await athlete.checkIn(HAMSTRING);
    await first.respond(checkIn, { report: HAMSTRING, reply: 'First' });
    assert.equal((await first.brief()).unseen.length, 0);
    assert.equal((await second.brief()).unseen.length, 1);
    assert.deepEqual((await second.coach.get(`/athletes/${athlete.id}/responses`)).items, []);

    await second.respond(checkIn, { reply: 'Second' });
    assert.deepEqual(await repliesTo(athlete), ['First', 'Second']);
    assert.deepEqual(await repliesTo(second.athlete), []);
    await athlete.put(`/teams/${first.team.id}/members/${athlete.id}`, { status: 'removed' });
    assert.deepEqual(await repliesTo(athlete), ['Second']);
});

for (const [what, erase] of Object.entries({
    'the check-in': ({ athlete }, { id }) => athlete.erase('check-ins', id),
    "the athlete's account": ({ athlete }) => athlete.delete('/me'),
    "the coach's account": ({ coach }) => coach.delete('/me'),
})) {
    test(`a response is erased with ${what}`, async () => {
        const squad = await newBriefSquad(server);
        const checkIn = await squad.athlete.checkIn();
        await squad.respond(checkIn, { reply: 'Good.' });
        assert.equal(await rowsAbout(squad.athlete), 1);
        await erase(squad, checkIn);
        assert.equal(await rowsAbout(squad.athlete), 0);
    });
}

test('after a delete in bulk, only the responses to check-ins that remain are kept', async () => {
    const { athlete, respond } = await newBriefSquad(server);
    const [kept, buried] = [await athlete.checkIn(), await athlete.checkIn({ kind: 'pre' })];
    await respond(kept, { reply: 'Kept' });
    await respond(buried, { reply: 'Buried' });
    await collections['check-ins'].bury(server.context.db, eq(checkIns.id, buried.id));
    await eraseOrphanedResponses(server.context.db, [athlete.id], {
        firstDate: buried.date,
        lastDate: buried.date,
    });
    assert.deepEqual([await repliesTo(athlete), await rowsAbout(athlete)], [['Kept'], 1]);
});

test("a coach can't read, mark or answer the check-ins of another's athlete", async () => {
    const [{ athlete }, stranger] = await atOnce(2, () => newBriefSquad(server));
    const checkIn = await athlete.checkIn();
    await assertRefused(stranger.respond(checkIn, { reply: 'Hello' }), 'not_found');
    for (const list of ['check-ins', 'responses'])
        await assertRefused(
            stranger.coach.call('get', `/athletes/${athlete.id}/${list}`),
            'not_found',
        );
    assert.deepEqual(await stranger.markSeen([{ athleteId: athlete.id, checkInId: checkIn.id }]), {
        seen: 0,
    });
    assert.equal(await rowsAbout(athlete), 0);
});

test('an empty or long reply, or one to no check-in, is refused and stores nothing', async () => {
    const { athlete, respond } = await newBriefSquad(server);
    const checkIn = await athlete.checkIn();
    for (const reply of ['  ', 'a'.repeat(281), 'a\0', 5])
        await assertRefused(respond(checkIn, { reply }), 'invalid', 'reply');
    await assertRefused(respond({ ...checkIn, id: randomUUID() }, {}), 'not_found');
    assert.equal(await rowsAbout(athlete), 0);
});
