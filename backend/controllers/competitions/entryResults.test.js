import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, isoTime } from '@plimsoll/core';
import fc from 'fast-check';
import { assertRefused } from '../../../test/support/assertRefused.js';
import { aMeet, SPRINT } from '../../../test/support/meets.js';
import { serverForTests, TODAY } from '../../../test/support/testServer.js';
import { onServer } from '../../../test/sync/samples.js';

const server = await serverForTests();

const at = (second) => isoTime(Date.parse(`${TODAY}T06:00:00Z`) + 1000 * second);

const marksOf = async (athlete) =>
    (await onServer(athlete, 'results')).map(({ value }) => value).sort();

const attempt = (meet, caller, fields) =>
    caller.call('put', `/entry-results/${meet.entryId(meet.ingrid)}`, {
        value: 7.5,
        updatedAt: caller.stamp(),
        ...fields,
    });

test("a coach's mark joins the athlete's own list, and takes the PR", async () => {
    const { ingrid, coachTypes, lineOf, entryId } = await aMeet(server);
    await ingrid.write('results', { ...SPRINT, event: '60M', date: '2026-02-01', value: 7.6 });
    assert.deepEqual((await lineOf(ingrid)).record, {
        value: 7.6,
        date: '2026-02-01',
        betterIs: 'lower',
    });
    const { cursor } = await ingrid.get('/results');

    const line = await coachTypes(ingrid, { value: 7.52 });
    assert.deepEqual(line, await lineOf(ingrid));
    assert.deepEqual([line.value, line.isPr], [7.52, true]);
    const { items } = await ingrid.get(`/results?cursor=${cursor}`);
    assert.deepEqual(items.map((one) => [one.value, one.isPr, one.date, one.entryId]).sort(), [
        [7.52, true, TODAY, entryId(ingrid)],
        [7.6, false, '2026-02-01', null],
    ]);
});

test('whoever types, under any id and in any order of arrival, the latest stamp is the one result', async () => {
    const { coach, ingrid, coachTypes, athleteTypes, lineOf, entryId } = await aMeet(server);
    const phoneId = randomUUID();
    const WRITERS = {
        coach: (fields) => coachTypes(ingrid, fields),
        phone: (fields) => athleteTypes(ingrid, { ...fields, id: phoneId }),
        tablet: (fields) => athleteTypes(ingrid, fields),
        clear: ({ updatedAt }) =>
            coach.delete(`/entry-results/${entryId(ingrid)}?updatedAt=${updatedAt}`),
    };
    const writes = fc.uniqueArray(
        fc.tuple(fc.integer({ min: 1, max: 9 }), fc.constantFrom(...Object.keys(WRITERS))),
        {
            selector: ([turn]) => turn,
            minLength: 2,
            maxLength: 5,
        },
    );
    let start = 0;
    const property = fc.asyncProperty(writes, fc.boolean(), async (steps, isRace) => {
        start += 10;
        const send = ([turn, writer]) =>
            WRITERS[writer]({ value: turn, updatedAt: at(start + turn) });
        if (isRace) await Promise.all(steps.map(send));
        else for (const step of steps) await send(step);

        const [turn, writer] = [...steps].sort().at(-1);
        assert.deepEqual(await marksOf(ingrid), writer === 'clear' ? [] : [turn]);
        assert.equal((await lineOf(ingrid)).value, writer === 'clear' ? null : turn);
    });
    await fc.assert(property, { seed: 6, numRuns: 25 });
});

test("an athlete's mark that loses or ties is answered with the coach's", async () => {
    const { ingrid, coachTypes, athleteTypes } = await aMeet(server);
    const { resultId } = await coachTypes(ingrid, { value: 7.52, updatedAt: at(2) });
    for (const updatedAt of [at(1), at(2)]) {
        const answer = await athleteTypes(ingrid, { value: 7.4, updatedAt });
        assert.deepEqual([answer.id, answer.value], [resultId, 7.52]);
    }
});

test("a result that the athlete deleted isn't brought back by the coach's older mark", async () => {
    const { ingrid, coachTypes, athleteTypes } = await aMeet(server);
    const { id } = await athleteTypes(ingrid, { value: 7.4, updatedAt: at(1) });
    await ingrid.erase('results', id);
    assert.equal((await coachTypes(ingrid, { value: 7.52, updatedAt: at(2) })).value, null);
    assert.deepEqual(await marksOf(ingrid), []);
});

test("an entry that is another's, unknown, in another unit or still to come links nothing", async () => {
    const { ingrid, tom, entryId, coachTypes, athleteTypes, lineOf } = await aMeet(server);
    await coachTypes(tom, { value: 7.1, updatedAt: at(1) });
    for (const fields of [{ entryId: entryId(tom) }, { entryId: randomUUID() }, { unit: 'm' }]) {
        const result = await athleteTypes(ingrid, { event: 'Mine', value: 9, ...fields });
        assert.deepEqual([result.entryId, result.event, result.value], [null, 'Mine', 9]);
    }
    assert.deepEqual([(await lineOf(ingrid)).value, (await lineOf(tom)).value], [null, 7.1]);

    const coming = await aMeet(server, { date: addDays(TODAY, 5) });
    assert.equal((await coming.athleteTypes(coming.ingrid, { value: 9 })).entryId, null);
    await assertRefused(attempt(coming, coming.coach), 'invalid', 'value');
});

test("a coach's mark leaves the direction of the athlete's event alone", async () => {
    const { ingrid, coachTypes } = await aMeet(server);
    await ingrid.write('results', {
        ...SPRINT,
        betterIs: 'higher',
        date: TODAY,
        value: 9,
        updatedAt: at(1),
    });
    assert.equal((await coachTypes(ingrid, { value: 7 })).isPr, false);
});

test('only its own paying coach writes an entry, and only a whole mark in its unit', async () => {
    const meet = await aMeet(server);
    const rival = await server.newCoach({ tier: 'elite' });
    await meet.ingrid.join(await rival.createTeam());
    await assertRefused(attempt(meet, rival), 'not_found');
    await assertRefused(attempt(meet, meet.tom), 'forbidden');
    await assertRefused(attempt(meet, meet.coach, { status: 'DNF' }), 'invalid', 'value');
    await assertRefused(attempt(meet, meet.coach, { unit: 'm' }), 'invalid', 'unit');
    await assertRefused(
        attempt(meet, meet.coach, { updatedAt: `${TODAY}T23:00:00Z` }),
        'clock_ahead',
    );
    await server.setTier(meet.coach, 'free');
    await assertRefused(attempt(meet, meet.coach), 'plan_required');
    assert.deepEqual(await marksOf(meet.ingrid), []);
    assert.ok((await meet.athleteTypes(meet.ingrid, { value: 7.5 })).entryId);
});

test("a former member's result can't be read, written or moved by the coach", async () => {
    const meet = await aMeet(server);
    const { coach, team, ingrid, path, details } = meet;
    await meet.coachTypes(ingrid, { value: 7.52 });
    const kept = await onServer(ingrid, 'results');
    await ingrid.put(`/teams/${team.id}/members/${ingrid.id}`, { status: 'removed' });

    await assertRefused(attempt(meet, coach), 'not_found');
    await assertRefused(
        coach.call('delete', `/entry-results/${meet.entryId(ingrid)}?updatedAt=${coach.stamp()}`),
        'not_found',
    );
    await assertRefused(coach.call('put', meet.eventPath, meet.event), 'not_found');
    const sheet = await coach.put(path, { ...details, date: addDays(TODAY, -1) });
    assert.ok(!JSON.stringify(sheet).includes(ingrid.id));
    const [{ entryCount, resultCount }] = (await coach.get('/competitions')).items;
    assert.deepEqual([entryCount, resultCount], [1, 0]);
    assert.deepEqual(await onServer(ingrid, 'results'), kept);
    assert.deepEqual((await ingrid.get('/entries')).items, []);
});
