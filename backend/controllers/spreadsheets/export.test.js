import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '@plimsoll/test/support/assertRefused.js';
import { aMeet } from '@plimsoll/test/support/meets.js';
import { SAMPLES } from '@plimsoll/test/support/samples.js';
import { exportPath, rowsOf } from '@plimsoll/test/support/spreadsheets.js';
import { serverForTests, TODAY } from '@plimsoll/test/support/testServer.js';
import { newSquad } from '@plimsoll/test/support/training.js';
import { waitUntil } from '@plimsoll/test/support/waitUntil.js';
import { exportTeam } from './export.js';

const server = await serverForTests();

test('an empty range is a byte-order mark and the header', async () => {
    const { coach, team, athlete } = await newSquad(server);
    await athlete.log();
    const { headers, body } = await coach.call(
        'get',
        exportPath(team, 'load', '2020-01-01', '2020-01-31'),
    );

    assert.equal(body, '\uFEFFAthlete,Date,Type,Minutes,RPE,Load\r\n');
    assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
});

test('a log keeps the date that it had in Los Angeles, and both ends of the range count', async () => {
    const { coach, team, athlete } = await newSquad(server, { timeZone: 'America/Los_Angeles' });
    for (const day of [14, 13, 12, 11]) await athlete.log({ date: `2026-06-${day}` });
    await athlete.erase('logs', (await athlete.log({ date: '2026-06-12' })).id);
    const csv = await coach.get(exportPath(team, 'load', '2026-06-12', '2026-06-13'));

    assert.deepEqual(csv.split('\r\n').slice(1), [
        'Ingrid Dahl,2026-06-12,training,60,5,300',
        'Ingrid Dahl,2026-06-13,training,60,5,300',
        '',
    ]);
    assert.equal(rowsOf(await coach.get(`/teams/${team.id}/export?kind=load`)).length, 4);
});

test('a note with a comma, quotes and a line break is one cell, and a formula stays text', async () => {
    const { coach, team, athlete } = await newSquad(server, { displayName: 'Zoë Müller' });
    await athlete.checkIn({ notes: 'Tight, "not bad"\nleft side', hoursSlept: 7.5 });
    await (await server.newAthlete({ team, displayName: '=1+1' })).checkIn({ notes: '@SUM(A1)' });
    const rows = rowsOf(await coach.get(exportPath(team, 'wellness')));

    assert.deepEqual(
        rows.map((row) => [row.Athlete, row['Hours slept'], row.Readiness, row.Notes]),
        [
            ["'=1+1", '', '75', "'@SUM(A1)"],
            ['Zoë Müller', '7.5', '75', 'Tight, "not bad"\nleft side'],
        ],
    );
});

test("results have the mark and its number, and name only this team's competitions", async () => {
    const { coach, team, ingrid, tom, coachTypes, eventPath, event } = await aMeet(server);
    await coach.put(eventPath, { ...event, round: 'Final' });
    await coachTypes(ingrid, { value: 245.32 });
    await coachTypes(tom, { status: 'DNF' });
    await tom.write('results', { ...SAMPLES.results, date: '2027-01-02', unit: 'cm', value: -4 });
    const other = await newSquad(server);
    await ingrid.join(other.team);
    const linesFor = async (who, group) =>
        (await who.get(exportPath(group, 'results'))).split('\r\n').slice(1, -1);

    assert.deepEqual(await linesFor(coach, team), [
        `Ingrid Dahl,${TODAY},60 m,4:05.32,245.32,s,,lower,yes,Winter Open,Final`,
        "Tom Berg,2027-01-02,100m,'-4 cm,-4,cm,,lower,yes,,",
        `Tom Berg,${TODAY},60 m,DNF,,s,DNF,lower,no,Winter Open,Final`,
    ]);
    assert.match((await linesFor(other.coach, other.team))[0], /,yes,,$/);
});

test("only the team's own coach exports, on a paid plan, with a kind and a forward range", async () => {
    const { coach, team, athlete } = await newSquad(server);
    const path = exportPath(team, 'load');
    await assertRefused(athlete.call('get', path), 'forbidden');
    await assertRefused((await server.newCoach({ tier: 'pro' })).call('get', path), 'not_found');
    await assertRefused(coach.call('get', exportPath(team, 'journal')), 'invalid', 'kind');
    await assertRefused(coach.call('get', exportPath(team, 'load', '2027-02-01')), 'invalid', 'to');
    await server.setTier(coach, 'free');
    await assertRefused(coach.call('get', path), 'plan_required');
});

const squadWithLongHistory = async () => {
    const squad = await newSquad(server);
    await server.query(
        `insert into logs (owner_id, id, change_number, updated_at, date, minutes, rpe, load, type)
         select $1, gen_random_uuid(), 0, '2020-01-01', $2::date - n / 700, 60, 5, n, 'training'
         from generate_series(1, 6000) n`,
        [squad.athlete.id, TODAY],
    );
    return squad;
};

test('rows of one date and time that span pages each come once', async () => {
    const { coach, team } = await squadWithLongHistory();
    const loads = rowsOf(await coach.get(exportPath(team, 'load'))).map((row) => row.Load);

    assert.deepEqual([loads.length, new Set(loads).size], [6000, 6000]);
});

test('a slow reader holds no connection, and gets no more of an athlete who leaves meanwhile', async () => {
    const { coach, team, athlete } = await squadWithLongHistory();
    const query = { kind: 'load', from: '2020-01-01', to: TODAY };
    const { stream } = await exportTeam(server.context, { user: coach, params: team, query });
    const pool = server.context.db.$client;
    const isWaiting = () => stream.readableLength > 0 && pool.idleCount === pool.totalCount;
    stream.read(0);
    await waitUntil(isWaiting);
    const header = stream.read();
    await waitUntil(isWaiting);
    await athlete.put(`/teams/${team.id}/members/${athlete.id}`, { status: 'removed' });
    const { length } = rowsOf([header, ...(await stream.toArray())].join(''));

    assert.ok(length > 0 && length <= 1000, `${length} rows`);
});
