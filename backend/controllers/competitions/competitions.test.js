import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@plimsoll/core';
import { assertRefused } from '../../../test/support/assertRefused.js';
import { aMeet, SPRINT } from '../../../test/support/meets.js';
import { serverForTests, TODAY } from '../../../test/support/testServer.js';
import { onServer } from '../../../test/sync/samples.js';

const server = await serverForTests();

const standings = (results) =>
    results.map(({ event, date, value, isPr }) => [event, date, value, isPr]).sort();

test('competitions are listed latest first with their counts, and athletes see their own entries', async () => {
    const { coach, team, ingrid, tom, details, coachTypes } = await aMeet(server);
    await coachTypes(ingrid, { value: 7.52 });
    await coachTypes(tom, { status: 'DNS' });
    await coach.put(`/competitions/${randomUUID()}`, {
        ...details,
        name: 'Nationals',
        date: '2027-03-01',
        location: ' ',
    });

    const { items } = await coach.get(`/competitions?teamId=${team.id}`);
    assert.deepEqual(
        items.map((one) => [
            one.name,
            one.location,
            one.athleteCount,
            one.resultCount,
            one.prCount,
        ]),
        [
            ['Nationals', null, 0, 0, 0],
            ['Winter Open', 'Bergen', 2, 2, 1],
        ],
    );
    assert.deepEqual(await coach.get('/competitions?limit=1'), { items: [items[0]], more: true });
    assert.deepEqual(await coach.get(`/competitions?to=${TODAY}`), {
        items: [items[1]],
        more: false,
    });
    assert.deepEqual(
        (await ingrid.get('/entries')).items.map((one) => [
            one.athleteId,
            one.competitionName,
            one.event,
            one.date,
        ]),
        [[ingrid.id, 'Winter Open', '60 m', TODAY]],
    );
});

test('an entry from over a year ago is listed only when it is asked for', async () => {
    const { coach, ingrid, path, details } = await aMeet(server);
    const date = addDays(TODAY, -366);
    await coach.put(path, { ...details, date });
    assert.deepEqual(await ingrid.get('/entries'), { from: addDays(date, 1), items: [] });
    assert.equal((await ingrid.get(`/entries?from=${date}`)).items[0].date, date);
});

test('a new date moves the results and settles a tied PR, and phones hear of it', async () => {
    const { coach, ingrid, path, details, coachTypes } = await aMeet(server);
    await ingrid.write('results', { ...SPRINT, date: '2027-01-10', value: 7.52 });
    const { updatedAt } = await coachTypes(ingrid, { value: 7.52 });
    const { cursor } = await ingrid.get('/results');

    const { entries } = await coach.put(path, { ...details, date: '2027-01-09' });
    assert.deepEqual(standings((await ingrid.get(`/results?cursor=${cursor}`)).items), [
        ['60 m', '2027-01-09', 7.52, true],
        ['60 m', '2027-01-10', 7.52, false],
    ]);
    assert.equal(entries[0].updatedAt, updatedAt);
    await assertRefused(
        coach.call('put', path, { ...details, date: addDays(TODAY, 7) }),
        'invalid',
        'date',
    );
});

test('a renamed event takes its results along, also one typed offline under the old name', async () => {
    const { coach, ingrid, tom, eventPath, event, coachTypes, athleteTypes } = await aMeet(server);
    await ingrid.write('results', { ...SPRINT, date: TODAY, value: 7.6 });
    await coachTypes(ingrid, { value: 6.5 });
    await coach.put(eventPath, { ...event, event: '50 m' });
    assert.deepEqual(standings(await onServer(ingrid, 'results')), [
        ['50 m', TODAY, 6.5, true],
        ['60 m', TODAY, 7.6, true],
    ]);
    assert.equal((await athleteTypes(tom, { value: 6.2 })).event, '50 m');
});

test("an event's new direction reaches only athletes with no other result in it", async () => {
    const { coach, ingrid, tom, eventPath, event, coachTypes } = await aMeet(server);
    await ingrid.write('results', { ...SPRINT, date: TODAY, value: 7.6 });
    for (const athlete of [ingrid, tom]) await coachTypes(athlete, { value: 7.5 });
    const { entries } = await coach.put(eventPath, { ...event, betterIs: 'higher' });
    assert.deepEqual(
        entries.map(({ record }) => record.betterIs),
        ['lower', 'higher'],
    );
});

test('an event keeps its unit while it has marks, and repeats only as another round', async () => {
    const { coach, ingrid, path, eventPath, event, coachTypes } = await aMeet(server);
    await coachTypes(ingrid, { value: 7.52 });
    await assertRefused(coach.call('put', eventPath, { ...event, unit: 'm' }), 'invalid', 'unit');
    const final = `${path}/events/${randomUUID()}`;
    await assertRefused(coach.call('put', final, { ...event, event: '60M' }), 'invalid', 'event');
    const { events } = await coach.put(final, { ...event, round: 'Final', unit: 'Seconds' });
    assert.deepEqual(
        events.map(({ round, unit }) => [round, unit]),
        [
            [null, 's'],
            ['Final', 's'],
        ],
    );
});

test('an athlete who is entered again gets their mark back, unless the unit has changed', async () => {
    const { coach, ingrid, eventPath, event, coachTypes, lineOf } = await aMeet(server);
    await coachTypes(ingrid, { value: 7.52 });
    for (const [unit, value] of [
        ['s', 7.52],
        ['m', null],
    ]) {
        await coach.put(eventPath, { ...event, athleteIds: [] });
        await coach.put(eventPath, { ...event, unit });
        assert.equal((await lineOf(ingrid)).value, value);
    }
    assert.deepEqual(
        (await onServer(ingrid, 'results')).map(({ value, unit }) => [value, unit]),
        [[7.52, 's']],
    );
});

const ENDINGS = {
    entry: ({ coach, eventPath, event }) => coach.put(eventPath, { ...event, athleteIds: [] }),
    event: ({ coach, eventPath }) => coach.delete(eventPath),
    competition: ({ coach, path }) => coach.delete(path),
    team: ({ coach, team }) => coach.delete(`/teams/${team.id}`),
    coach: ({ coach }) => coach.delete('/me').then(server.settle),
};

for (const [thing, end] of Object.entries(ENDINGS)) {
    test(`athletes keep their results when the ${thing} goes, and can still edit them`, async () => {
        const meet = await aMeet(server);
        const { ingrid } = meet;
        await meet.coachTypes(ingrid, { value: 7.52, updatedAt: `${TODAY}T08:00:00Z` });
        await end(meet);
        const results = await onServer(ingrid, 'results');
        assert.deepEqual(standings(results), [['60 m', TODAY, 7.52, true]]);
        assert.deepEqual((await ingrid.get('/entries')).items, []);
        const edited = await ingrid.write('results', {
            ...results[0],
            event: '50 m',
            updatedAt: ingrid.stamp(),
        });
        assert.deepEqual([edited.event, edited.entryId], ['50 m', null]);
    });
}

test("another coach can't read, take over or add to a competition", async () => {
    const { coach, team, path, eventPath, details, event } = await aMeet(server);
    const before = await coach.get(path);
    const other = await aMeet(server);
    const attempts = [
        ['get', path],
        ['get', `/competitions?teamId=${team.id}`],
        ['put', path, details],
        ['put', path, other.details],
        ['put', eventPath, other.event],
        ['put', eventPath.replace(path, other.path), { ...other.event, event: '200 m' }],
        ['put', other.eventPath, event],
        ['delete', eventPath],
        ['delete', path],
    ];
    for (const attempt of attempts) await assertRefused(other.coach.call(...attempt), 'not_found');
    await other.coach.delete(eventPath.replace(path, other.path));
    assert.deepEqual(await coach.get(path), before);
});

test('Free has no competitions, and a team beyond the plan keeps its own read-only', async () => {
    const coach = await server.newCoach({ tier: 'elite' });
    let team;
    for (let count = 0; count < 6; count += 1) team = await coach.createTeam();
    const path = `/competitions/${randomUUID()}`;
    const details = { teamId: team.id, name: 'Winter Open', date: TODAY };
    await coach.put(path, details);

    await server.setTier(coach, 'free');
    await assertRefused(coach.call('get', path), 'plan_required');
    await server.setTier(coach, 'pro');
    await assertRefused(coach.call('put', path, details), 'plan_limit');
    await assertRefused(
        coach.call('put', `${path}/events/${randomUUID()}`, { ...SPRINT, athleteIds: [] }),
        'plan_limit',
    );
    assert.equal((await coach.get(path)).name, 'Winter Open');
    await coach.delete(path);
});
